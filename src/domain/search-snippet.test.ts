import { createSnippet } from './search-snippet'

function createAnswerSnippet(text: string, normalizedQuery: string) {
  return createSnippet({ text, isMarkdown: true }, normalizedQuery)
}

test.each([
  ['Try the Crème Brûlée today', 'creme brulee', 'Crème Brûlée'],
  ['A cafe\u0301 nearby', 'cafe', 'cafe\u0301'],
  ['The ﬁrst 🪐 is Saturn', 'saturn', 'Saturn'],
  ['One\n\n\ntwo three', 'one two', 'One two'],
])('emphasises the original characters of %j', (text, query, expectedMatch) => {
  expect(createAnswerSnippet(text, query)?.match).toBe(expectedMatch)
})

test('starts a long prefix at a word, after an ellipsis', () => {
  const snippet = createAnswerSnippet(`${'planet '.repeat(200)}Europa`, 'europa')

  expect(snippet?.prefix).toMatch(/^…(planet )+$/)
})

test('ends a long suffix with an ellipsis and no broken character', () => {
  const snippet = createAnswerSnippet(`Europa ${'🪐'.repeat(300)}`, 'europa')

  expect(snippet?.suffix).toMatch(/^ 🪐+…$/u)
})

test('shows the source if the match is inside Markdown syntax', () => {
  const snippet = createAnswerSnippet('See [this](https://nasa.example/io)', 'nasa')

  expect(snippet).toMatchObject({ prefix: 'See [this](https://', match: 'nasa' })
})

test('keeps the Markdown marks of a prompt', () => {
  const snippet = createSnippet({ text: 'Is **this** bold?', isMarkdown: false }, 'bold')

  expect(snippet?.prefix).toBe('Is **this** ')
})

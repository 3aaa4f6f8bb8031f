import { parseMarkdown } from './parse-markdown'
import { containsPassage, locatePassage } from './passage'

const ANSWER = `**Yes, it is safe.** The café’s “smart”
charger stops at [full](https://example.com), if $x > 5$.

- Use \`snake_case\`
- Keep it cool

| Habit | Effect |
|---|---|
| Limit to 80% | Longest life |`

function listMarkedTexts(text: string, passage: string): string[] {
  const ranges = locatePassage(parseMarkdown(text), passage) ?? []
  return [...ranges].map(([leaf, { start, end }]) => leaf.text.slice(start, end))
}

test.each([
  ['case', 'YES, IT IS SAFE'],
  ['whitespace', 'charger   stops\nat'],
  ['accents and quotation marks', `the cafe's "smart" charger`],
  ['marks that the passage omits', 'is safe. The café'],
  ['marks that the passage repeats', 'stops at [full](https://example.com), if $x > 5$'],
  ['a mark that the passage cuts', 'is safe.** The café'],
  ['list markers', '- Use `snake_case`\n- Keep it cool'],
  ['table pipes', 'Limit to 80% | Longest life'],
])('ignores %s', (_difference, passage) => {
  expect(containsPassage(ANSWER, passage)).toBe(true)
})

test.each(['it is unsafe', 'x < 5', 'Limit to 90%', 'example.com', '', ' ** '])(
  'does not find "%s"',
  (passage) => {
    expect(containsPassage(ANSWER, passage)).toBe(false)
  },
)

test('locates a passage that spans runs and blocks', () => {
  expect(listMarkedTexts('One **two** three\n\nfour five', 'wo three four')).toEqual([
    'wo',
    ' three',
    'four',
  ])
})

test('keeps combining accents and emoji whole in a located range', () => {
  expect(listMarkedTexts('a 🪐 cafe\u0301 b', '🪐 cafe')).toEqual(['🪐 cafe\u0301'])
})

import { highlightCode } from './highlighter'

test('splits a token of several lines into one token a line', () => {
  expect(highlightCode('/* a\nb */', 'js')).toEqual([
    [{ text: '/* a', kind: 'comment' }],
    [{ text: 'b */', kind: 'comment' }],
  ])
})

test.each(['klingon', 'constructor', 'extend'])('returns null for the language %s', (language) => {
  expect(highlightCode('a', language)).toBeNull()
})

test('returns null for a minified line', () => {
  expect(highlightCode('a;'.repeat(1000), 'js')).toBeNull()
})

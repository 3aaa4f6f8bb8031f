import fc from 'fast-check'

import { createIncrementalParser } from './incremental-parser'
import { parseMarkdown } from './parse-markdown'
import type { Block } from './tree'

const SEED = 20270110

// prettier-ignore
const LINE_STARTS = [
  '', '', '', '', ' ', '  ', '   ', '    ', '\t', '- ', '- ', '* ', '1. ', '2. ', '10) ', '> ', '  - ',
]
// prettier-ignore
const LINE_CONTENTS = [
  '', '', '', 'text', '**bold', 'a *b* `c`', '# Title', '===', '---', '-', '- -', '```', '```js',
  '````', '~~~', '| a | b |', '|---|:-:|', 'a | b', '-|-', '-|-x', '| 1 |', '$$', '$$x$$', 'y$$ z',
  '\\[', '\\]', '$5 $x$', '[ ] task', '[a]', '"title"', '2', '🪐',
]
const REFERENCE_LINES = ['[a]: https://example.com', '[a]:']

function createDocumentArbitrary(lineContents: string[]): fc.Arbitrary<string> {
  const line = fc.tuple(
    fc.constantFrom(...LINE_STARTS),
    fc.constantFrom(...lineContents),
    fc.constantFrom('\n', '\n', '\n', '\n', '\r\n', '\r', ''),
  )
  return fc.array(line, { maxLength: 24, size: 'max' }).map((lines) => lines.flat().join(''))
}

/** Returns the blocks after each chunk, then the final blocks. `chunkLengths` repeats. */
function streamText(text: string, chunkLengths = [1]): Block[][] {
  const parse = createIncrementalParser()
  const results: Block[][] = []
  for (let end = 0; end < text.length;) {
    end += chunkLengths[results.length % chunkLengths.length] ?? 1
    results.push(parse(text.slice(0, end), true))
  }
  return [...results, parse(text, false)]
}

function listTexts(node: unknown): string[] {
  if (typeof node !== 'object' || node === null) return []
  if ('type' in node && node.type === 'math') return []
  return 'text' in node ? [String(node.text)] : Object.values(node).flatMap(listTexts)
}

function parseUnfinished(text: string): Block[] {
  return createIncrementalParser()(text, true)
}

describe('the result equals one full parse', () => {
  test.each([
    ['a loose ordered list', '1. a\n\n2. b'],
    ['a list that holds a code fence', '- a\n  ```js\n  b\n\n  c\n  ```\n- d\n- e\n'],
    ['a setext heading', 'a\n\nb\nc\n===\nd'],
    ['a late reference definition', '[a]\n\nb\n\nc\n\n[a]: https://example.com\n'],
    ['CRLF', '```\r\na\r\nb\r\n```\r\n\r\n|a|\r\n|-|\r\n|1|\r\n|2|\r\n'],
  ])('for %s, a character at a time', (_name, text) => {
    expect(streamText(text).at(-1)).toEqual(parseMarkdown(text))
  })

  test.each([
    ['block syntax', createDocumentArbitrary(LINE_CONTENTS)],
    ['reference definitions', createDocumentArbitrary([...LINE_CONTENTS, ...REFERENCE_LINES])],
    [
      'random markers',
      fc.string({ unit: fc.constantFrom(...'*_~`[]()!<>|-#$\\1.:a \n\n\t\r'), size: 'medium' }),
    ],
    ['random Unicode', fc.string({ unit: 'binary' })],
  ])('for any chunking of %s', (_name, documents) => {
    const chunkLengths = fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 1 })
    fc.assert(
      fc.property(documents, chunkLengths, (text, lengths) => {
        expect(streamText(text, lengths).at(-1)).toEqual(parseMarkdown(text))
      }),
      { seed: SEED, numRuns: 1000 },
    )
  })

  test('after the text is replaced', () => {
    const parse = createIncrementalParser()
    parse('a\n\nb\n\nc', true)

    expect(parse('# d', false)).toEqual(parseMarkdown('# d'))
  })
})

describe('identity', () => {
  function getFirstChild([block]: Block[]): unknown {
    if (block?.type === 'list') return block.items[0]
    if (block?.type === 'table') return block.rows[0]
    return block?.type === 'code' ? block.lines[0] : block
  }

  test.each([
    ['block', 'a\n\nb\n', '\nc'],
    ['block above a growing paragraph', '- a\n\nb', ' c'],
    ['list item', '- a\n- b\n', '- c\n\nd\n'],
    ['table row', '|h|\n|-|\n|a|\n|b|\n', '|c|\n\nd\n'],
    ['code line', '```\na\n', 'b\n```\nd\n'],
  ])('a finished %s is not parsed again', (_name, start, appendedText) => {
    const parse = createIncrementalParser()
    const finishedNode = getFirstChild(parse(start, true))

    expect(finishedNode).toBeDefined()
    expect(getFirstChild(parse(start + appendedText, false))).toBe(finishedNode)
  })
})

describe('unfinished syntax', () => {
  test.each([
    'A **bold** and *italic* and ***both*** and ~~gone~~ and `code` end',
    '**Bold with *italic* inside** and __this__ and _that_ end',
    'See [the docs](https://example.com/a) and ![a chart](https://example.com/b) end',
    'Title\n\n## Section\n\n- [x] **done**\n- [ ] open\n  - nested\n\n> quote\n\n---\n\nend',
    'Intro\n| a | b |\n|---|--:|\n| **c** | d<br>e |\n\nend',
    'Intro\n\n```python\ncode\n```\n\nend',
    String.raw`So \(a_1 + b\) and **$x^2 + \frac{1}{y}$** end`,
    'Intro\n\n$$\n\\frac{a}{b}\n$$\n\n\\[ x^2 \\]\n\nend',
    '这是**「要点」**之一。',
  ])('never shows a marker of %j', (text) => {
    const visibleTexts = streamText(text).map((blocks) => listTexts(blocks).join(''))

    expect(visibleTexts.filter((visible) => /[*_~`[\]()|#$\\<>-]/.test(visible))).toEqual([])
  })

  test('formats bold before its closing marker arrives, after a price too', () => {
    expect(parseUnfinished('For $8, **a good')).toMatchObject([
      { inlines: [{ text: 'For $8, ' }, { text: 'a good', isBold: true }] },
    ])
  })

  test.each(['It costs $8', 'Set $HOME to your directory', '2 * 3 is six', 'a snake_case name'])(
    'shows %j as it is',
    (text) => {
      expect(listTexts(parseUnfinished(text)).join('')).toBe(text)
    },
  )

  test('adds no marker to code', () => {
    expect(listTexts(parseUnfinished('```\na **b'))).toEqual(['a **b'])
  })
})

test.each(['a', '*a ', '[a](', '$a ', '\\(', '`a', '> ', '|a'])(
  'parses a line of 200,000 characters that repeats "%s"',
  (unit) => {
    const text = `${unit.repeat(200_000 / unit.length)} end`

    expect(listTexts(parseUnfinished(text)).at(-1)).toMatch(/end$/)
  },
)

import { parseMarkdown } from './parse-markdown'
import { convertToPlainText } from './plain-text'
import { isRightToLeft } from './text-direction'
import { type Inline, listRuns } from './tree'

function parseInlines(text: string): Inline[] {
  const [block] = parseMarkdown(text)
  if (block?.type !== 'paragraph') throw new TypeError(`text starts with a ${block?.type} block`)
  return block.inlines
}

function listFormulas(text: string): string[] {
  return listRuns(parseInlines(text))
    .filter((run) => run.type === 'math')
    .map((run) => run.text)
}

describe('math', () => {
  test('reads two prices and one formula', () => {
    expect(parseInlines('Plans cost $8 or $25; area is $r^2$.')).toMatchObject([
      { type: 'text', text: 'Plans cost $8 or $25; area is ' },
      { type: 'math', text: 'r^2' },
      { type: 'text', text: '.' },
    ])
  })

  test.each([
    'from $5-$10 a month',
    'between **$5** and **$10**',
    'US$5 or ($6)',
    'set $HOME/$USER or $A:${B}',
    'it costs 5$ or 6$ here',
    String.raw`an escaped \$x\$`,
    String.raw`see \[1\]`,
    'rated $$$ and $$',
  ])('finds no formula in %s', (text) => {
    expect(listFormulas(text)).toEqual([])
  })

  test.each([
    [String.raw`so \( a_1 * b_2 \) holds`, 'a_1 * b_2'],
    ['so $$x^2$$ holds', 'x^2'],
    ['so $2 + 2$ holds', '2 + 2'],
    ['the $n$th term', 'n'],
    ['the optimum $x^*$ exists', 'x^*'],
    [String.raw`so $ \alpha $ holds`, String.raw`\alpha`],
  ])('finds the formula in %s', (text, tex) => {
    expect(listFormulas(text)).toEqual([tex])
  })

  test('keeps the backslashes of a display formula', () => {
    const tex = String.raw`\begin{pmatrix}2&0\\0&5\end{pmatrix}`

    expect(parseMarkdown(`\\[${tex}\\]`)).toEqual([{ type: 'math', text: tex }])
  })

  test('reads a display formula between lines of text', () => {
    expect(parseMarkdown('So\n$$\na\n=\n- b\n$$ holds')).toMatchObject([
      { type: 'paragraph' },
      { type: 'math', text: 'a\n=\n- b' },
      { type: 'paragraph', inlines: [{ text: 'holds' }] },
    ])
  })

  test('leaves math delimiters in a code span unchanged', () => {
    expect(parseInlines('`\\(k\\)`')).toMatchObject([{ type: 'code', text: '\\(k\\)' }])
  })
})

describe('scripts', () => {
  test('reads bold next to CJK punctuation', () => {
    expect(parseInlines('这是**「要点」**之一。')).toMatchObject([
      { text: '这是', isBold: false },
      { text: '「要点」', isBold: true },
      { text: '之一。', isBold: false },
    ])
  })

  test.each([
    ['**1.** مرحبا world', true],
    ['שלום', true],
    ['Hello مرحبا', false],
    ['木星', false],
  ])('takes the direction of %s from its first letter', (text, expected) => {
    expect(isRightToLeft(parseInlines(text))).toBe(expected)
  })
})

describe('text stays text', () => {
  test('shows raw HTML as text', () => {
    expect(convertToPlainText('<b>a</b><br>b')).toBe('<b>a</b><br>b')
  })

  test('breaks the line at <br> in a table cell', () => {
    expect(parseMarkdown('| a |\n|--:|\n| red<br>blue |')).toMatchObject([
      { alignments: ['right'], rows: [[[{ text: 'red\nblue' }]]] },
    ])
  })

  test('turns an image into a link', () => {
    expect(parseInlines('![](https://example.com/a.png)')).toMatchObject([
      { type: 'link', href: 'https://example.com/a.png', runs: [{ text: 'Image' }] },
    ])
  })

  test.each(['https://example.com', 'mailto:a@example.com', '#B'])('keeps a link to %s', (href) => {
    expect(parseInlines(`[a](${href})`)).toMatchObject([{ type: 'link', href }])
  })

  test.each(['javascript:alert(1)', 'tel:123', 'juxta://settings'])(
    'keeps only the label of a link to %s',
    (href) => {
      expect(parseInlines(`[a](${href})`)).toMatchObject([{ type: 'text', text: 'a' }])
    },
  )

  test('links a bare URL but not a file name', () => {
    expect(parseInlines('main.py is at https://example.com/a.')).toMatchObject([
      { type: 'text', text: 'main.py is at ' },
      { type: 'link', href: 'https://example.com/a' },
      { type: 'text', text: '.' },
    ])
  })
})

test('reads task items', () => {
  expect(parseMarkdown('- [x] a\n- [ ] b\n- c')).toMatchObject([
    { items: [{ isChecked: true }, { isChecked: false }, { isChecked: null }] },
  ])
})

test('converts every block to lines of plain text', () => {
  const text = '# A\n\n- **b**\n  > [c](#B)\n\n---\n\n|d|e|\n|-|-|\n|f|g|\n\n```\nh\n```\n$$i$$'

  expect(convertToPlainText(text)).toBe('A\nb\nc\nd e\nf g\nh\ni')
})

test.each(['> ', '- '])('keeps the text under 5,000 levels of "%s"', (marker) => {
  expect(convertToPlainText(`${marker.repeat(5000)}deep`)).toMatch(/deep$/)
})

import { typesetFormula } from './typesetter'

test('places the denominator of a fraction below the baseline', () => {
  expect(typesetFormula(String.raw`\frac{1}{2}`, true)?.depth).toBeGreaterThan(500)
})

test('draws a box as a stroke', () => {
  expect(typesetFormula(String.raw`\boxed{1}`, true)?.strokePath).toMatch(/^M.*Z$/)
})

test('crops a stretched glyph to the formula', () => {
  const formula = typesetFormula(String.raw`\overline{abcdefgh}`, true)
  const xValues = [...(formula?.fillPath.matchAll(/[MH](-?\d+)/g) ?? [])].map(([, x]) => Number(x))

  expect(Math.max(...xValues)).toBe(Math.round(formula?.width ?? NaN))
})

test('returns characters outside the math font as labels', () => {
  expect(typesetFormula(String.raw`\text{木}`, false)?.labels).toMatchObject([{ text: '木' }])
})

test.each([
  String.raw`E = mc^2 \tag{1}`,
  String.raw`\begin{align} a &= b \\ &= c \end{align}`,
  String.raw`\begin{equation} a \label{a} \end{equation}`,
  String.raw`f = \begin{cases} 1 & \text{if } x \\ 0 \end{cases}`,
  String.raw`\textcolor{red}{\bm{x}} \in \mathbb{R}, \text{50\%}`,
])('typesets %s', (tex) => {
  expect(typesetFormula(tex, true)?.fillPath).toMatch(/^M[\d\sA-Z-]+$/)
})

test.each([
  String.raw`\frac{1`,
  String.raw`\require{html}`,
  String.raw`\href{https://example.com}{a}`,
  String.raw`\def\a{\a}\a`,
  String.raw`\rule{9999em}{9999em}`,
  '{'.repeat(1900),
])('returns null for refused or invalid TeX %#', (tex) => {
  expect(typesetFormula(tex, true)).toBeNull()
})

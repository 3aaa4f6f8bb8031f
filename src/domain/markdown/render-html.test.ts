import { renderMarkdownHtml } from './render-html'

test('highlights code with token classes', async () => {
  expect(await renderMarkdownHtml('```sql\nSELECT 1 < 2\n```')).toBe(
    '<pre><code><span class="token keyword">SELECT</span> <span class="token number">1</span>' +
      ' &lt; <span class="token number">2</span></code></pre>',
  )
})

test('draws a matrix as inline SVG', async () => {
  const html = await renderMarkdownHtml(String.raw`\[\begin{pmatrix}2&0\\0&5\end{pmatrix}\]`)

  expect(html).toMatch(/^<div class="math-display"><svg class="math" .*<path d="M\d/)
})

test('shows invalid TeX as its source', async () => {
  expect(await renderMarkdownHtml(String.raw`See $\frac{a<b$.`)).toBe(
    String.raw`<p>See <code class="math-source">\frac{a&lt;b</code>.</p>`,
  )
})

test('escapes raw HTML', async () => {
  expect(await renderMarkdownHtml('<script>alert("x")</script>')).toBe(
    '<p>&lt;script&gt;alert(&quot;x&quot;)&lt;/script&gt;</p>',
  )
})

test('links to a remote image without loading it', async () => {
  expect(await renderMarkdownHtml('![chart](https://example.com/a.png)')).toBe(
    '<p><a href="https://example.com/a.png">chart</a></p>',
  )
})

test.each(['javascript:alert(1)', 'file:///notes.txt', '#B'])(
  'keeps only the label of a link to %s',
  async (href) => {
    expect(await renderMarkdownHtml(`[label](${href})`)).toBe('<p>label</p>')
  },
)

test('keeps all 8 columns of a table and the line break in a cell', async () => {
  const html = await renderMarkdownHtml(`${'|h'.repeat(8)}|\n${'|-'.repeat(8)}|\n|red<br>blue|`)

  expect(html.match(/<td/g)).toHaveLength(8)
  expect(html).toContain('>red<br>blue</td>')
})

test('sets an Arabic paragraph right to left', async () => {
  expect(await renderMarkdownHtml('مرحبا بالعالم')).toBe('<p dir="rtl">مرحبا بالعالم</p>')
})

test('shows the state of a task', async () => {
  expect(await renderMarkdownHtml('- [x] Pack')).toBe(
    '<ul><li class="task checked"><span class="task-marker">☑</span><p>Pack</p></li></ul>',
  )
})

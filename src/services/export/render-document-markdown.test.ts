import { parseMarkdown } from '@/domain/markdown/parse-markdown'
import { convertToPlainText } from '@/domain/markdown/plain-text'

import { startExportTest } from '../../../test/support/test-export'

test.each([
  'a/b: <script>"x"?',
  '# Not a heading',
  '1. Not a list',
  '- first\n- second\n===',
  '![chart](chart.png) **bold** `code` $x$ &amp; \\',
])('the prompt %j renders as typed', async (prompt) => {
  const { readExport } = await startExportTest({ turns: [{ prompt, replies: [{}] }] })

  expect(convertToPlainText(await readExport('markdown'))).toContain(`Prompt\n${prompt}\n`)
})

test("keeps an answer's source", async () => {
  const text = '## Moons\n\n| Io | $r^2$ |\n|---|---|\n\n```js\nconst a = 1\n```'
  const { readExport } = await startExportTest({ turns: [{ replies: [{ text }] }] })

  expect(await readExport('markdown')).toContain(text)
})

test('closes the code fence of a stopped answer', async () => {
  const { readExport } = await startExportTest({
    turns: [{ replies: [{ text: '````js\nconst a =', status: 'stopped' }] }],
  })

  const blocks = parseMarkdown(await readExport('markdown'))

  expect(blocks.slice(-2).map((block) => block.type)).toEqual(['code', 'paragraph'])
})

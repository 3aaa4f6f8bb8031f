import { createAttachment } from '../../../test/support/export-conversations'
import { startExportTest } from '../../../test/support/test-export'

const MARKUP = '<script>"x"</script>'

test('escapes the text of every field', async () => {
  const attachments = [
    createAttachment({ fileName: MARKUP }),
    createAttachment({ fileName: `${MARKUP}.txt`, kind: 'document' }),
    createAttachment({ fileName: `${MARKUP}.missing` }),
  ]
  const { device, readExport } = await startExportTest({
    title: MARKUP,
    instructions: MARKUP,
    turns: [
      {
        prompt: MARKUP,
        attachments,
        replies: [
          { text: MARKUP, modelId: MARKUP },
          { status: 'error', errorMessage: MARKUP },
        ],
        synthesis: { consensus: `- ${MARKUP} [${MARKUP}](#A)`, questionable: MARKUP },
      },
    ],
  })
  device.files.set(createAttachment({ fileName: MARKUP }).localPath, Buffer.from('photo'))

  expect(await readExport('pdf')).not.toContain('<script')
})

test('shows a prompt as typed, not as Markdown', async () => {
  const { readExport } = await startExportTest({ turns: [{ prompt: '**2*3**', replies: [{}] }] })

  expect(await readExport('pdf')).toContain('>**2*3**</p>')
})

test('turns a remote image into a link', async () => {
  const { readExport } = await startExportTest({
    turns: [{ replies: [{ text: '![chart](https://example.com/chart.png)' }] }],
  })

  expect(await readExport('pdf')).not.toContain('<img')
})

test('grows linearly with the number of turns', async () => {
  async function measureLength(turnCount: number) {
    const turns = Array.from({ length: turnCount }, () => ({ replies: [{}, {}] }))
    const { readExport } = await startExportTest({ turns })
    return (await readExport('pdf')).length
  }

  expect(await measureLength(200)).toBeLessThan(10 * (await measureLength(20)))
})

import type { Message } from '@/domain/message'
import { deriveTitle } from '@/domain/title'

import { createAttachment } from '../../../test/support/export-conversations'
import { createManualStreams } from '../../../test/support/manual-streams'
import { createMemoryDocuments } from '../../../test/support/memory-documents'
import { advanceUntilSettled } from '../../../test/support/test-clock'
import { createTestDevice } from '../../../test/support/test-device'
import { startExportTest } from '../../../test/support/test-export'
import { sendPrompt, startServices } from '../../../test/support/test-services'
import { exportDocument } from './export-document'

const COMPARISON = { turns: [{ replies: [{ text: 'teal' }, { text: 'ochre' }] }] }

describe.each(['pdf', 'markdown'] as const)('as %s', (format) => {
  test('a comparison has its prompt once and every answer in column order', async () => {
    const { readExport } = await startExportTest(COMPARISON)

    const content = await readExport(format)

    expect(content.match(/Name a moon|teal|ochre/g)).toEqual(['Name a moon', 'teal', 'ochre'])
  })

  test("a thread has only its own provider's answers", async () => {
    const { readExport } = await startExportTest(COMPARISON)

    const content = await readExport(format, { kind: 'thread', threadId: 'thread-1' })

    expect(content.match(/teal|ochre/g)).toEqual(['ochre'])
  })

  test('includes the instructions', async () => {
    const { readExport } = await startExportTest({ ...COMPARISON, instructions: 'Be brief' })

    expect(await readExport(format)).toMatch(/Instructions[^]*Be brief/)
  })

  test('marks the best answer', async () => {
    const { readExport } = await startExportTest({
      turns: [{ replies: [{ text: 'teal' }, { text: 'ochre' }], preferredIndex: 1 }],
    })

    const content = await readExport(format)

    expect(content.match(/teal|Picked as best|ochre/g)).toEqual(['teal', 'Picked as best', 'ochre'])
  })

  test('marks a model change once', async () => {
    const changedTurn = { replies: [{ modelId: 'other-model' }] }
    const { readExport } = await startExportTest({
      turns: [{ replies: [{}] }, changedTurn, changedTurn],
    })

    expect((await readExport(format)).match(/Model changed to other-model/g)).toHaveLength(1)
  })

  test.each<[Partial<Message>, string]>([
    [{ status: 'stopped' }, 'Stopped before the answer was complete.'],
    [{ status: 'stopped', text: '' }, 'Stopped before the answer began.'],
    [{ status: 'error', errorKind: 'network' }, 'Incomplete answer. Connection lost.'],
    [{ status: 'error', errorKind: 'rate_limited', text: '' }, 'No answer. Rate limited.'],
    [{ finishReason: 'length' }, 'This answer was cut off'],
  ])('explains the reply %j', async (reply, expected) => {
    const { readExport } = await startExportTest({ turns: [{ replies: [reply] }] })

    expect(await readExport(format)).toContain(expected)
  })

  test("embeds a Compare prompt's photo once", async () => {
    const photo = createAttachment()
    const { device, readExport } = await startExportTest({
      turns: [{ attachments: [photo], replies: [{}, {}] }],
    })
    device.files.set(photo.localPath, Buffer.from('photo'))

    expect((await readExport(format)).match(/data:image\/jpeg;base64,cGhvdG8=/g)).toHaveLength(1)
  })

  test('embeds a generated image', async () => {
    const image = createAttachment({ kind: 'generatedImage', mimeType: 'image/png' })
    const { device, readExport } = await startExportTest({
      turns: [{ replies: [{ text: '', attachments: [image] }] }],
    })
    device.files.set(image.localPath, Buffer.from('photo'))

    expect(await readExport(format)).toContain('data:image/png;base64,cGhvdG8=')
  })

  test('names an attached document', async () => {
    const attachments = [createAttachment({ kind: 'document', fileName: 'notes.txt' })]
    const { readExport } = await startExportTest({ turns: [{ attachments, replies: [{}] }] })

    expect(await readExport(format)).toContain('Attached: notes.txt')
  })

  test('replaces a missing image with a note', async () => {
    const attachments = [createAttachment()]
    const { readExport } = await startExportTest({ turns: [{ attachments, replies: [{}] }] })

    expect(await readExport(format)).toContain(
      '“photo.jpg” is left out: its file could not be read',
    )
  })
})

test.each([
  ['the whole of a short prompt', 'word '.repeat(14).trim(), 'word '.repeat(14).trim()],
  ['the start of a long prompt', 'word '.repeat(40), `${'word '.repeat(12).trim()}…`],
])('a default title shows %s', async (_description, prompt, expected) => {
  const { readExport } = await startExportTest({
    title: deriveTitle(prompt, []),
    turns: [{ prompt, replies: [{}] }],
  })

  expect((await readExport('markdown')).split('\n')[0]).toBe(`# ${expected}`)
})

test('replaces the images past the size limit with a note', async () => {
  const attachments = ['first.jpg', 'second.jpg'].map((fileName) =>
    createAttachment({ fileName, bytes: 15 * 1024 * 1024 }),
  )
  const { device, readExport } = await startExportTest({ turns: [{ attachments, replies: [{}] }] })
  for (const { localPath } of attachments) device.files.set(localPath, Buffer.from('photo'))

  expect((await readExport('pdf')).match(/“\w+\.jpg” is left out: [^<]*/g)).toEqual([
    '“second.jpg” is left out: an export holds up to 20 MB of images.',
  ])
})

test('includes the text of a streaming reply that no checkpoint holds yet', async () => {
  const { createChatProvider, getStream } = createManualStreams()
  const { services, device } = await startServices({
    device: createTestDevice({ createChatProvider }),
  })
  const conversationId = await sendPrompt(services, 'Name two moons', { mode: 'single' })
  const stream = await getStream()
  await stream.emitText('Io')
  await stream.emitText(' and Europa')
  await jest.advanceTimersByTimeAsync(50)

  await exportDocument(services, { kind: 'conversation', conversationId }, 'markdown')

  expect(device.sharedItems[0]?.content).toContain('Io and Europa\n\n*This answer was still being')
})

test('omits the answer that a queued regeneration replaces', async () => {
  const { readExport } = await startExportTest({
    turns: [{ replies: [{ status: 'queued', text: 'Replaced answer' }] }],
  })

  expect(await readExport('pdf')).not.toContain('Replaced answer')
})

test('sums the tokens, time and cost of each model and of all', async () => {
  const turn = { replies: [{ modelId: 'first' }, { modelId: 'second', costNanoUsd: null }] }
  const { readExport } = await startExportTest({ turns: [turn, turn] })

  expect((await readExport('markdown')).replace(/[\\*]/g, '')).toContain(
    [
      '| first (OpenAI) | 2,000 | 4,000 | 3.0 s | $0.0140 |',
      '| second (Anthropic) | 2,000 | 4,000 | 3.0 s | — |',
      '| Total | 4,000 | 8,000 | 6.0 s | $0.0140 |',
    ].join('\n'),
  )
})

test.each([
  ['pdf', 'Moons - OpenAI 2027-01-10.pdf', 'application/pdf'],
  ['markdown', 'Moons - OpenAI 2027-01-10.md', 'text/markdown'],
] as const)('shares %s as %s', async (format, fileName, mimeType) => {
  const { device, readExport } = await startExportTest(COMPARISON)

  await readExport(format, { kind: 'thread', threadId: 'thread-0' })

  expect(device.sharedItems).toMatchObject([{ uri: `file:///cache/${fileName}`, mimeType }])
})

test('keeps only the latest export in the cache', async () => {
  const { documents, documentWriter } = createMemoryDocuments()
  const { readExport } = await startExportTest(COMPARISON, createTestDevice({ documentWriter }))
  await readExport('pdf')

  await readExport('markdown')

  expect([...documents.keys()]).toEqual(['file:///cache/Moons 2027-01-10.md'])
})

test('lets timers run during a slow export', async () => {
  let time = 0
  const device = createTestDevice({ getTime: () => (time += 100) })
  const { readExport } = await startExportTest(COMPARISON, device)
  let sharedCountAtTimer: number | undefined
  setTimeout(() => (sharedCountAtTimer = device.sharedItems.length), 0)

  await advanceUntilSettled(readExport('pdf'))

  expect(sharedCountAtTimer).toBe(0)
})

test('refuses a conversation that no longer exists', async () => {
  const { readExport } = await startExportTest(COMPARISON)

  await expect(
    readExport('pdf', { kind: 'conversation', conversationId: 'deleted' }),
  ).rejects.toMatchObject({ userMessage: 'There is nothing to export. It may have been deleted.' })
})

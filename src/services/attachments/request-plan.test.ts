import {
  createPdf,
  createPhoto,
  decodeTestImage,
  type TestFile,
} from '../../../test/support/memory-pickers'
import { startDraft, TEST_MODELS } from '../../../test/support/test-attachments'
import { changeThreadModel } from '../conversations'

const MEGABYTE = 1_000_000
const TEXT = 'Größe 木\nsecond line'

function createPhotos(...widths: number[]) {
  return widths.map((width) => createPhoto(`${width}.heic`, { width, height: 10 }))
}

describe('a text file', () => {
  const utf16le = Buffer.from(`\uFEFF${TEXT}`, 'utf16le')

  test.each<[string, Partial<TestFile>]>([
    ['UTF-8', {}],
    ['UTF-8 with a byte order mark', { content: `\uFEFF${TEXT}` }],
    ['UTF-16 LE', { content: utf16le }],
    ['UTF-16 BE', { content: Buffer.from(utf16le).swap16() }],
    ['CRLF', { content: TEXT.replaceAll('\n', '\r\n') }],
    ['CR', { content: TEXT.replaceAll('\n', '\r') }],
    ['trailing blank lines', { content: `${TEXT}\n \n` }],
    ['no MIME type', { mimeType: undefined }],
    ['a generic MIME type', { mimeType: 'application/octet-stream' }],
  ])('gives the same request with %s', async (_, changes) => {
    const { send, getLastParts } = await startDraft([TEST_MODELS.textOnly])
    const cleanFile = { fileName: 'NOTES.MD', mimeType: 'text/markdown', content: TEXT }

    await send('Summarise', { ...cleanFile, ...changes })

    expect(getLastParts()).toEqual([
      { type: 'text', text: `<file name="NOTES.MD">\n${TEXT}\n</file>` },
      { type: 'text', text: 'Summarise' },
    ])
  })
})

test('a prompt can be only an attachment', async () => {
  const { send, getLastParts } = await startDraft()

  await send('', createPdf())

  expect(getLastParts()).toMatchObject([{ type: 'pdf', fileName: 'report.pdf' }])
})

test('a follow-up carries the earlier image and PDF', async () => {
  const { send, getLastParts } = await startDraft()
  await send('Compare them', createPhoto(), createPdf())

  await send('And the total?')

  expect(getLastParts().map(({ type }) => type)).toEqual(['image', 'pdf', 'text', 'text', 'text'])
})

test('a stored path is relative, so the document directory can move', async () => {
  const { send, device } = await startDraft()

  await send('What is it?', createPhoto())

  expect(await device.connection.query('SELECT local_path FROM attachments', [])).toEqual([
    [expect.stringMatching(/^conversations\/conversation\/[\w-]+\.jpg$/)],
  ])
})

test('a Compare turn stores and reads a file once for all columns', async () => {
  const { vision, anthropic, google } = TEST_MODELS
  const { send, device } = await startDraft([vision, anthropic, google])
  const readSpy = jest.spyOn(device.dependencies.fileStorage, 'readBase64')

  await send('What is it?', createPhoto())

  expect(device.requests).toHaveLength(3)
  expect(device.files.size).toBe(1)
  expect(readSpy).toHaveBeenCalledTimes(1)
})

test.each([
  ['an image', TEST_MODELS.textOnly, [createPhoto()], 'images_unsupported'],
  ['a PDF', TEST_MODELS.noPdf, [createPdf()], 'document_unsupported'],
  ['a fourth image', TEST_MODELS.groqVision, createPhotos(1, 2, 3, 4), 'request_too_large'],
  [
    'an image over its size limit',
    TEST_MODELS.groqVision,
    [createPhoto('a.heic', { jpegBytes: 3.1 * MEGABYTE })],
    'request_too_large',
  ],
  [
    'a request over its size limit',
    TEST_MODELS.google,
    [createPdf('a.pdf', 8 * MEGABYTE), createPdf('b.pdf', 8 * MEGABYTE)],
    'request_too_large',
  ],
])('a column that cannot take %s sends nothing', async (_, model, files, errorKind) => {
  const { send, device } = await startDraft([TEST_MODELS.vision, model])

  const replies = await send('What is it?', ...files)

  expect(replies).toMatchObject([{ status: 'done' }, { status: 'error', errorKind }])
  expect(device.requests.map((request) => request.model.providerId)).toEqual(['openai'])
})

test('a follow-up in a skipped column tells the model that it lacks the file', async () => {
  const { send, getLastParts } = await startDraft([TEST_MODELS.vision, TEST_MODELS.noPdf])
  await send('Summarise', createPdf())

  await send('And the total?')

  expect(getLastParts()).toMatchObject([
    { type: 'text', text: expect.stringMatching(/"report.pdf".*you did not receive it/) },
    { text: 'Summarise' },
    { text: 'And the total?' },
  ])
})

test('an earlier image becomes a placeholder for a model that cannot read it', async () => {
  const { services, send, getLastParts, getFirstThread } = await startDraft()
  await send('What is it?', createPhoto())
  await changeThreadModel(services, await getFirstThread(), TEST_MODELS.textOnly)

  const [reply] = await send('Are you sure?')

  expect(getLastParts()[0]).toMatchObject({ text: expect.stringContaining('"photo.heic"') })
  expect(reply).toMatchObject({ status: 'done', omittedFileCount: 1 })
})

describe("past a provider's limits", () => {
  test('the oldest images are dropped to fit the image count', async () => {
    const { send, getLastParts } = await startDraft([TEST_MODELS.groqVision])
    await send('First', ...createPhotos(1, 2, 3))

    const [reply] = await send('Second', ...createPhotos(4, 5))

    const sentWidths = getLastParts().flatMap((part) =>
      part.type === 'image' ? decodeTestImage(Buffer.from(part.base64, 'base64')).width : [],
    )
    expect(sentWidths).toEqual([3, 4, 5])
    expect(reply?.omittedFileCount).toBe(2)
  })

  test('an earlier image is dropped to fit the request size', async () => {
    const { send } = await startDraft([TEST_MODELS.groqVision])
    const photo = createPhoto('a.heic', { jpegBytes: 2 * MEGABYTE })
    await send('First', photo)

    const [reply] = await send('Second', photo)

    expect(reply).toMatchObject({ status: 'done', omittedFileCount: 1 })
  })

  test('a newer image is dropped before an older PDF', async () => {
    const { send, getLastParts } = await startDraft([TEST_MODELS.google])
    await send('First', createPdf('a.pdf', 7 * MEGABYTE))
    await send('Second', createPhoto('a.heic', { jpegBytes: 2 * MEGABYTE }))

    await send('Third', createPdf('b.pdf', 7 * MEGABYTE))

    expect(getLastParts().filter(({ type }) => type !== 'text')).toMatchObject([
      { fileName: 'a.pdf' },
      { fileName: 'b.pdf' },
    ])
  })

  test('a prompt that was too large does not block the next one', async () => {
    const { send } = await startDraft([TEST_MODELS.google])
    await send('First', createPdf('a.pdf', 8 * MEGABYTE), createPdf('b.pdf', 8 * MEGABYTE))

    const [reply] = await send('Second')

    expect(reply?.status).toBe('done')
  })
})

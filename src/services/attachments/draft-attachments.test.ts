import { MAX_DOCUMENT_BYTES, MAX_SOURCE_IMAGE_BYTES, MAX_STORED_IMAGE_BYTES } from '@/domain/limits'

import { launchServices } from '../../../test/support/app-launch'
import { createPdf, createPhoto, type TestFile } from '../../../test/support/memory-pickers'
import { startDraft, TEST_MODELS } from '../../../test/support/test-attachments'
import { deleteConversation } from '../conversations'
import { editDraft } from '../drafts'
import { submitPrompt } from '../generation/submit-prompt'
import { attachPhotos, cancelImport, removeAttachment } from './draft-attachments'

const MEGABYTE = 1024 * 1024
const JPEG_START = Buffer.from('ffd8ffe000104a464946', 'hex')

const REFUSED_FILES: [string, TestFile, string][] = [
  ['an empty file', { fileName: 'a.txt', content: '' }, 'This file is empty.'],
  ['an empty image', { fileName: 'a.png', content: '' }, 'This file is empty.'],
  ['only a byte order mark', { fileName: 'a.md', content: '\uFEFF\r\n' }, 'This file is empty.'],
  ['a JPEG named .pdf', { fileName: 'a.pdf', content: JPEG_START }, "This isn't a real PDF."],
  ['a JPEG named .txt', { fileName: 'a.txt', content: JPEG_START }, 'text encoding'],
  ['Latin-1 text', { fileName: 'a.txt', content: Buffer.from('Größe', 'latin1') }, 'text encoding'],
  [
    'UTF-16 without a byte order mark',
    { fileName: 'a.txt', content: Buffer.from('size', 'utf16le') },
    'text encoding',
  ],
  ['a Word file', { fileName: 'a.docx', content: 'PK' }, 'images and PDF, TXT or MD files'],
  ['a damaged image', { fileName: 'a.heic', content: 'x' }, "This image couldn't be opened."],
  [
    'a PDF of 11 MB',
    { ...createPdf(), size: 11 * MEGABYTE },
    'A document can be up to 10 MB. This one is 11 MB.',
  ],
  [
    'a text file one byte over 10 MB',
    { fileName: 'a.txt', content: 'x', size: MAX_DOCUMENT_BYTES + 1 },
    'A document can be up to 10 MB. This one is 10.1 MB.',
  ],
  [
    'an image over 100 MB',
    { ...createPhoto(), size: MAX_SOURCE_IMAGE_BYTES + 1 },
    'An image can be up to 100 MB.',
  ],
  [
    'an image over 5 MB after conversion',
    createPhoto('a.heic', { jpegBytes: MAX_STORED_IMAGE_BYTES + 1 }),
    'After resizing, an image can be up to 5 MB.',
  ],
]

test.each(REFUSED_FILES)(
  'refuses %s by name and cause, and keeps the draft',
  async (_, file, cause) => {
    const { services, target, attachTestFiles, getDraft, listFailures } = await startDraft()
    editDraft(services, target, { text: 'Summarise' })

    await attachTestFiles(file, createPdf('good.pdf'))

    expect(listFailures()).toEqual([expect.stringContaining(cause)])
    expect(listFailures()[0]).toContain(file.fileName)
    expect(getDraft()).toMatchObject({ text: 'Summarise', attachments: [{ fileName: 'good.pdf' }] })
  },
)

test.each<[string, TestFile]>([
  ['a PDF of exactly 10 MB', createPdf('a.pdf', MAX_DOCUMENT_BYTES)],
  ['an image of exactly 100 MB', { ...createPhoto(), size: MAX_SOURCE_IMAGE_BYTES }],
  ['a JPEG of exactly 5 MB', createPhoto('a.heic', { jpegBytes: MAX_STORED_IMAGE_BYTES })],
  ['a PDF with bytes before its signature', { fileName: 'a.pdf', content: '\uFEFF\n%PDF-1.4' }],
  ['a PDF without an extension', createPdf('statement')],
])('accepts %s', async (_, file) => {
  const { attachTestFiles, listFileNames } = await startDraft()

  await attachTestFiles(file)

  expect(listFileNames()).toEqual([file.fileName])
})

test('refuses an oversized document without reading it', async () => {
  const { attachTestFiles, device } = await startDraft()
  const readSpy = jest.spyOn(device.dependencies.sourceFiles, 'readBytes')

  await attachTestFiles({ ...createPdf(), size: 11 * MEGABYTE })

  expect(readSpy).not.toHaveBeenCalled()
})

test('refuses a sixth attachment and keeps the first five in order', async () => {
  const { attachTestFiles, listFileNames, listFailures } = await startDraft()

  await attachTestFiles(...[1, 2, 3, 4, 5, 6].map((number) => createPdf(`${number}.pdf`)))

  expect(listFileNames()).toEqual(['1.pdf', '2.pdf', '3.pdf', '4.pdf', '5.pdf'])
  expect(listFailures()).toEqual(["“6.pdf” wasn't attached. You can attach up to 5 files."])
})

test('limits the photo picker to the free slots', async () => {
  const { services, target, attachTestFiles, device } = await startDraft()
  const pickerSpy = jest.spyOn(device.dependencies.filePicker, 'pickPhotos')
  await attachTestFiles(createPdf(), createPdf())

  await attachPhotos(services, target)

  expect(pickerSpy).toHaveBeenCalledWith(3)
})

test('deletes the temporary copies of accepted and refused files', async () => {
  const { attachTestFiles, device } = await startDraft()

  await attachTestFiles(createPhoto(), { fileName: 'empty.txt', content: '' })

  expect(device.temporaryFiles.size).toBe(0)
})

test('names a full disk as the cause and leaves no partial file', async () => {
  const { attachTestFiles, device, listFailures } = await startDraft()
  jest.spyOn(device.dependencies.fileStorage, 'writeBytes').mockImplementation(async (path) => {
    device.files.set(path, Buffer.from('%PD'))
    throw new Error('ENOSPC')
  })

  await attachTestFiles(createPdf())

  expect(listFailures()).toEqual([expect.stringContaining('storage is full')])
  expect(device.files.size).toBe(0)
})

test('keeps an attachment across a restart', async () => {
  const { attachTestFiles, device, terminateApp, conversationId } = await startDraft()
  await attachTestFiles(createPdf())

  await terminateApp()
  const { services } = await launchServices(device)

  expect(services.drafts.getState()[conversationId]?.attachments).toHaveLength(1)
})

test('deletes the file of a removed attachment', async () => {
  const { services, target, attachTestFiles, getDraft, device } = await startDraft()
  await attachTestFiles(createPhoto())

  await removeAttachment(services, target, getDraft().attachments[0]!)

  expect(device.files.size).toBe(0)
})

describe('while a photo is being converted', () => {
  async function startConversion(draft: Awaited<ReturnType<typeof startDraft>>) {
    let finishConversion = () => {}
    jest.spyOn(draft.device.dependencies.imageConverter, 'convertToJpeg').mockReturnValue(
      new Promise((resolve) => {
        finishConversion = () => resolve({ base64: '/9j/', width: 1, height: 1 })
      }),
    )
    void draft.attachTestFiles(createPhoto())
    await jest.advanceTimersByTimeAsync(0)
    return finishConversion
  }

  test('sending is refused', async () => {
    const draft = await startDraft()
    await startConversion(draft)

    const submission = submitPrompt(draft.services, { ...draft.getDraft(), text: 'What is it?' }, [
      TEST_MODELS.vision,
    ])

    await expect(submission).rejects.toThrow('import in progress')
  })

  test('cancelling leaves no attachment and no file', async () => {
    const draft = await startDraft()
    const finishConversion = await startConversion(draft)

    const [fileImport] = draft.services.attachments.imports.getState()
    const cancellation = cancelImport(draft.services, fileImport!.id)
    finishConversion()
    await cancellation

    expect(draft.listFileNames()).toEqual([])
    expect(draft.device.files.size).toBe(0)
  })

  test('deleting the conversation leaves no draft and no file', async () => {
    const draft = await startDraft()
    await draft.send('Read this', createPdf())
    const finishConversion = await startConversion(draft)

    const deletion = deleteConversation(draft.services, draft.conversationId)
    finishConversion()
    await deletion

    expect(await draft.device.countRows('drafts')).toBe(0)
    expect(draft.device.files.size).toBe(0)
  })
})

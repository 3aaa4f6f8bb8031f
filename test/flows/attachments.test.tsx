import { act, fireEvent, screen } from '@testing-library/react-native'
import { DragDropContentView } from 'expo-drag-drop-content-view'
import { Dimensions } from 'react-native'

import type { ModelRef } from '@/domain/model'
import { updateSettings } from '@/services/settings'

import { TEST_KEYS } from '../../dev/fake-provider/test-keys'
import { createPdf, createPhoto, decodeTestImage, type TestFile } from '../support/memory-pickers'
import { advanceTime, pressButton, renderApp, typeText } from '../support/render-app'
import { getColumn, REPLY_DURATION_MS, submitText } from '../support/render-conversation'
import { ALL_KEYS, TEST_MODELS } from '../support/test-attachments'
import type { TestDevice } from '../support/test-device'

function renderChat(lastSingleModel: ModelRef = TEST_MODELS.vision) {
  return renderApp({
    keys: ALL_KEYS,
    location: '/chat/new-conversation',
    prepare: (services) => updateSettings(services, { lastSingleModel }),
  })
}

function renderComparison() {
  const keys = { openai: TEST_KEYS.ok, xai: TEST_KEYS.ok, groq: TEST_KEYS.ok }
  return renderApp({ keys, location: '/compare/new-conversation' })
}

async function pickFiles(device: TestDevice, picker: 'Photos' | 'Documents', ...files: TestFile[]) {
  device.selectFiles(...files)
  await pressButton('Attach')
  await pressButton(new RegExp(`^${picker},`))
}

async function completePrompt(text: string) {
  await submitText(text)
  await advanceTime(REPLY_DURATION_MS)
}

function getButton(name: string) {
  return screen.getByRole('button', { name })
}

test('acceptance 7: a 12 MP HEIC photo is stored as a JPEG of 2048 px and the reply refers to it', async () => {
  const { device } = await renderChat()

  await pickFiles(device, 'Photos', createPhoto('IMG_0042.HEIC', { width: 4032, height: 3024 }))
  await completePrompt('What is in this photo?')

  const storedImages = [...device.files.values()].map(decodeTestImage)
  expect(storedImages).toEqual([{ format: 'jpeg', width: 2048, height: 1536 }])
  expect(getButton('View IMG_0042.HEIC')).toBeOnTheScreen()
  expect(screen.getByText('I received your image.')).toBeOnTheScreen()
})

test('Send waits for a conversion, which shows its progress', async () => {
  const { device } = await renderChat()
  jest
    .spyOn(device.dependencies.imageConverter, 'convertToJpeg')
    .mockReturnValue(new Promise(() => {}))
  await typeText('Prompt', 'What is it?')

  await pickFiles(device, 'Photos', createPhoto())

  expect(screen.getByRole('progressbar', { name: 'Attaching photo.heic' })).toBeOnTheScreen()
  expect(getButton('Send')).toBeDisabled()
})

test('a refused file is named until its message is dismissed', async () => {
  const { device } = await renderChat()
  await pickFiles(device, 'Documents', { fileName: 'notes.txt', content: '' })
  const message = screen.getByText("“notes.txt” wasn't attached. This file is empty.")

  await pressButton('Dismiss')

  expect(message).not.toBeOnTheScreen()
})

test('with five files, Attach names the limit', async () => {
  const { device } = await renderChat()
  await pickFiles(device, 'Documents', ...Array.from({ length: 5 }, () => createPdf()))

  await pressButton('Attach')

  expect(screen.getByText('You can attach up to 5 files.')).toBeOnTheScreen()
})

test('a dropped image is attached', async () => {
  const { device } = await renderChat()
  const { uri, fileName } = device.createSourceFile(createPhoto('dropped.png'))

  const assets = [{ uri, fileName, type: 'image/png' }]
  await act(async () => fireEvent(screen.UNSAFE_getByType(DragDropContentView), 'drop', { assets }))
  await advanceTime()

  expect(getButton('View dropped.png')).toBeOnTheScreen()
})

describe("on a phone's screen", () => {
  const defaultDimensions = { window: Dimensions.get('window'), screen: Dimensions.get('screen') }
  const phoneSize = { ...defaultDimensions.screen, width: 390, height: 844 }
  beforeAll(() => Dimensions.set({ window: phoneSize, screen: phoneSize }))
  afterAll(() => Dimensions.set(defaultDimensions))

  test('a conversation has no native drop view', async () => {
    await renderChat()

    expect(getButton('Attach')).toBeOnTheScreen()
    expect(screen.UNSAFE_queryByType(DragDropContentView)).toBeNull()
  })
})

test("the viewer's Share hands the stored file to the share sheet", async () => {
  const { device } = await renderChat()
  await pickFiles(device, 'Photos', createPhoto())

  await pressButton('View photo.heic')
  await pressButton('Share')

  expect(device.sharedItems).toMatchObject([
    { uri: `file:///documents/${[...device.files.keys()][0]}`, mimeType: 'image/jpeg' },
  ])
})

test('a file that a crash left behind is deleted after startup', async () => {
  const { device } = await renderChat()
  device.files.set('conversations/deleted/orphan.jpg', Buffer.from('content'))

  await advanceTime(10_000)

  expect(device.files.size).toBe(0)
})

describe('with the photo permission denied', () => {
  async function requestPhotos() {
    const { device } = await renderChat()
    jest.spyOn(device.dependencies.filePicker, 'requestPhotoPermission').mockResolvedValue(false)
    await pickFiles(device, 'Photos', createPhoto())
    return device
  }

  test('an explanation links to the system settings', async () => {
    const device = await requestPhotos()
    const openSpy = jest.spyOn(device.dependencies.systemSettings, 'openAppPage')

    await pressButton('Open phone settings')

    expect(openSpy).toHaveBeenCalled()
  })

  test('documents still work', async () => {
    const device = await requestPhotos()
    await pressButton('Cancel')

    await pickFiles(device, 'Documents', createPdf())

    expect(screen.getByText('report.pdf')).toBeOnTheScreen()
  })
})

describe('in a Single chat', () => {
  test.each([
    ['an image', createPhoto(), /^GPT OSS 120B can't read images/],
    ['a PDF', createPdf(), /^This file type isn't supported by the selected model/],
  ])('%s that the model cannot read blocks Send', async (_, file, explanation) => {
    const { device } = await renderChat(TEST_MODELS.textOnly)

    await pickFiles(device, 'Documents', file)

    expect(screen.getByText(explanation)).toBeOnTheScreen()
    expect(getButton('Send')).toBeDisabled()
  })

  test('removing the unreadable file enables Send', async () => {
    const { device } = await renderChat(TEST_MODELS.textOnly)
    await typeText('Prompt', 'What is it?')
    await pickFiles(device, 'Photos', createPhoto())

    await pressButton('Remove photo.heic')

    expect(getButton('Send')).toBeEnabled()
  })
})

describe('in Compare', () => {
  test('the composer names the columns that cannot take a file', async () => {
    const { device } = await renderComparison()

    await pickFiles(device, 'Documents', createPdf())

    expect(
      screen.getByText("Grok 4.7 and GPT OSS 120B can't read PDFs. Those columns will be skipped."),
    ).toBeOnTheScreen()
    expect(getButton('Send')).toBeEnabled()
  })

  test('a follow-up in a skipped column says that it lacks the PDF', async () => {
    const { device } = await renderComparison()
    await pickFiles(device, 'Documents', createPdf())
    await completePrompt('Summarise')

    await completePrompt('And the total?')

    expect(getColumn('xai').getByText(/answered without the one attached/)).toBeOnTheScreen()
    expect(getColumn('openai').queryByText(/answered without/)).toBeNull()
  })
})

describe('an image model', () => {
  test('shows a placeholder until its image arrives', async () => {
    await renderChat(TEST_MODELS.openAiImage)
    await submitText('A mountain')
    const placeholder = screen.getByRole('progressbar', { name: 'Making the image' })

    await advanceTime(REPLY_DURATION_MS)

    expect(placeholder).not.toBeOnTheScreen()
    expect(getButton('View Generated image.png')).toBeOnTheScreen()
  })

  test('shows an image that a full disk keeps from being saved', async () => {
    const { device } = await renderChat(TEST_MODELS.openAiImage)
    jest
      .spyOn(device.dependencies.fileStorage, 'writeBase64')
      .mockRejectedValue(new Error('ENOSPC'))

    await completePrompt('A mountain')

    expect(screen.getByText('This answer is not saved yet')).toBeOnTheScreen()
    expect(getButton('View Generated image.png')).toBeOnTheScreen()
  })
})

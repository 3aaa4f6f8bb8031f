import { RequestError } from '@/domain/request-error'
import type { StreamEvent } from '@/providers/chat-provider'

import { createFakeProvider } from '../../../dev/fake-provider/fake-provider'
import { startDraft, TEST_MODELS } from '../../../test/support/test-attachments'
import { createTestDevice } from '../../../test/support/test-device'
import { startTestGeneration } from '../../../test/support/test-generation'
import { changeThreadModel } from '../conversations'
import { retryReply } from '../generation/retry-reply'

function createImageEvent(content: string): StreamEvent {
  const base64 = Buffer.from(content).toString('base64')
  return { type: 'image', image: { type: 'image', mimeType: 'image/png', base64 } }
}

test.each([TEST_MODELS.openAiImage, TEST_MODELS.googleImage, TEST_MODELS.xaiImage])(
  'the image of $modelId is stored as a file and priced',
  async (model) => {
    const { send, device } = await startDraft([model])

    const [reply] = await send('A mountain')

    const [image] = reply!.attachments
    expect(image).toMatchObject({ kind: 'generatedImage', mimeType: 'image/png' })
    expect(device.files.get(image!.localPath)?.length).toBe(image!.bytes)
    expect(reply!.costNanoUsd).toBeGreaterThan(0)
  },
)

test("a follow-up replays Gemini's image with its signature", async () => {
  const { send, getLastParts } = await startDraft([TEST_MODELS.googleImage])
  const [reply] = await send('A mountain')

  await send('Make it blue')

  expect(getLastParts()[1]).toMatchObject({
    type: 'image',
    signature: reply!.attachments[0]!.signature,
  })
})

test("a follow-up to an image API carries only the prompt and the previous reply's image", async () => {
  const generateImage = jest.fn(createFakeProvider('openai', 'test-ok').generateImage)
  const device = createTestDevice({
    createChatProvider: (...parameters) => ({
      ...createFakeProvider(...parameters),
      generateImage,
    }),
  })
  const { send } = await startDraft([TEST_MODELS.openAiImage], device)
  await send('A mountain')

  await send('Make it blue')

  expect(generateImage.mock.lastCall?.[0].messages).toMatchObject([
    { role: 'user', parts: [{ type: 'image' }, { text: 'Make it blue' }] },
  ])
})

test('a chat model of another provider gets a placeholder for a generated image', async () => {
  const { services, send, getLastParts, getFirstThread } = await startDraft([TEST_MODELS.xaiImage])
  await send('A mountain')
  await changeThreadModel(services, await getFirstThread(), TEST_MODELS.vision)

  await send('Write a caption')

  expect(getLastParts()[1]).toEqual({ type: 'text', text: '[Generated image]' })
})

describe.each([
  ['Regenerate', null],
  ['Retry', new RequestError('network')],
])('%s of a reply with an image', (_, firstError) => {
  async function startSecondAttempt() {
    const generation = await startTestGeneration()
    await generation.stream.emit(createImageEvent('old'))
    await (firstError ? generation.stream.fail(firstError) : generation.stream.finish())
    return { ...generation, stream: await generation.startRetry() }
  }

  test('replaces the file', async () => {
    const { stream, device, readReply } = await startSecondAttempt()

    await stream.emit(createImageEvent('new'))
    await stream.finish()

    expect([...device.files.values()].map(String)).toEqual(['new'])
    expect((await readReply()).attachments).toMatchObject([
      { localPath: [...device.files.keys()][0] },
    ])
  })

  test('deletes the file if the new answer is text', async () => {
    const { stream, device, readReply } = await startSecondAttempt()

    await stream.emitText('No image this time')
    await stream.finish()

    expect(device.files.size).toBe(0)
    expect((await readReply()).attachments).toEqual([])
  })

  test('keeps the image if the new attempt gives nothing', async () => {
    const { stream, device, readReply } = await startSecondAttempt()

    await stream.fail(new RequestError('overloaded'))

    expect([...device.files.values()].map(String)).toEqual(['old'])
    expect((await readReply()).attachments).toHaveLength(1)
  })
})

test('an image that meets a full disk is saved by Retry, without a new request', async () => {
  const { services, conversationId, stream, device, readReply } = await startTestGeneration()
  jest
    .spyOn(device.dependencies.fileStorage, 'writeBase64')
    .mockRejectedValueOnce(new Error('ENOSPC'))
  await stream.emit(createImageEvent('paid'))
  await stream.finish()

  await retryReply(services, conversationId, (await readReply()).id)

  expect(await readReply()).toMatchObject({ status: 'done', attachments: [{ bytes: 4 }] })
  expect([...device.files.values()].map(String)).toEqual(['paid'])
  expect(device.requests).toHaveLength(1)
})

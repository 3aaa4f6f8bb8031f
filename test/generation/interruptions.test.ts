import type { ProviderId } from '@/domain/provider'
import { RequestError } from '@/domain/request-error'
import { retryReply } from '@/services/generation/retry-reply'

import { createFakeProvider } from '../../dev/fake-provider/fake-provider'
import { startDraft, TEST_MODELS } from '../support/test-attachments'
import { createTestDevice } from '../support/test-device'
import { startTestGeneration } from '../support/test-generation'
import { completeTurn, readReplies, sendPrompt, startServices } from '../support/test-services'

describe('the timeout', () => {
  test('ends a reply after 60 s without a chunk', async () => {
    const { readReply } = await startTestGeneration()

    await jest.advanceTimersByTimeAsync(60_000)

    expect(await readReply()).toMatchObject({ status: 'error', errorKind: 'timeout' })
  })

  test('restarts on a keep-alive', async () => {
    const { stream, readReply } = await startTestGeneration()
    await jest.advanceTimersByTimeAsync(59_000)

    await stream.emit()
    await jest.advanceTimersByTimeAsync(59_000)

    expect(await readReply()).toMatchObject({ status: 'queued' })
  })

  test('gives an image request 180 s', async () => {
    const createChatProvider = (providerId: ProviderId, apiKey: string) => ({
      ...createFakeProvider(providerId, apiKey),
      generateImage: () => new Promise<never>(() => undefined),
    })
    const { send } = await startDraft(
      [TEST_MODELS.openAiImage],
      createTestDevice({ createChatProvider }),
    )
    const startedAt = Date.now()

    const [reply] = await send('A moon')

    expect([reply?.errorKind, Math.round((Date.now() - startedAt) / 1000)]).toEqual([
      'timeout',
      180,
    ])
  })

  test('pauses in the background and restarts on return', async () => {
    const { device, readReply } = await startTestGeneration()
    device.setForeground(false)
    await jest.advanceTimersByTimeAsync(170_000)

    device.setForeground(true)
    await jest.advanceTimersByTimeAsync(59_000)

    expect(await readReply()).toMatchObject({ status: 'queued' })
  })

  test('discards late text of the timed-out attempt, and labels the retry with its model', async () => {
    const { stream, switchModel, startRetry, readReply } = await startTestGeneration()
    await jest.advanceTimersByTimeAsync(60_000)
    await switchModel('gpt-6-luna')
    const retry = await startRetry()

    await retry.emitText('NEW')
    await stream.emitText('OLD')
    await retry.finish()

    expect(await readReply()).toMatchObject({ text: 'NEW', modelId: 'gpt-6-luna' })
  })
})

describe('the background', () => {
  test('causes a checkpoint', async () => {
    const { stream, device, readReply } = await startTestGeneration()
    await stream.emitText('Io')
    await stream.emitText(', Europa')

    device.setForeground(false)

    expect(await readReply()).toMatchObject({ text: 'Io, Europa' })
  })

  test('makes a stream that was lost meanwhile interrupted', async () => {
    const { stream, device, readReply } = await startTestGeneration()
    await stream.emitText('Io')
    device.setForeground(false)
    device.setForeground(true)

    await stream.fail(new RequestError('network'))

    expect(await readReply()).toMatchObject({ errorKind: 'interrupted', text: 'Io' })
  })
})

describe('an app that is killed after 3 of 10 deltas', () => {
  async function killAfterThreeDeltas() {
    const generation = await startTestGeneration()
    for (const delta of ['one ', 'two ', 'three']) await generation.stream.emitText(delta)
    await jest.advanceTimersByTimeAsync(1000)
    return { ...generation, reply: await generation.restartAndReadReply() }
  }

  test('shows the checkpointed text as interrupted', async () => {
    const { reply } = await killAfterThreeDeltas()

    expect(reply).toMatchObject({
      status: 'error',
      errorKind: 'interrupted',
      text: 'one two three',
    })
  })

  test('has one usage record, however often it launches', async () => {
    const { device, restartAndReadReply } = await killAfterThreeDeltas()

    await restartAndReadReply()

    expect(await device.countRows('usage_records')).toBe(1)
  })
})

test('the screen stays awake exactly while something streams', async () => {
  const setHeld = jest.fn()
  const { services } = await startServices({ device: createTestDevice({ wakeLock: { setHeld } }) })

  await completeTurn(services, 'Moons?')

  expect(setHeld.mock.calls).toEqual([[true], [false]])
})

test('a locked keychain fails the reply and leaves the provider configured', async () => {
  const { services, device } = await startServices()
  jest.spyOn(device.dependencies.keychain, 'getItem').mockRejectedValue(new Error('locked'))

  const conversationId = await completeTurn(services, 'Moons?', { mode: 'single' })

  expect(await readReplies(services, conversationId)).toMatchObject([
    { errorKind: 'keychain_unavailable' },
  ])
  expect(services.settings.getState().providers.openai.keyStatus).toBe('configured')
})

describe('a full disk', () => {
  const LONG_TEXT = 'word '.repeat(20_000)

  async function finishOnFullDisk() {
    const generation = await startTestGeneration()
    await generation.device.connection.execute('PRAGMA max_page_count = 1')
    await generation.stream.emitText(LONG_TEXT)
    await generation.stream.finish()
    return { ...generation, messageId: (await generation.readReply()).id }
  }

  test('keeps the unsaved answer on screen', async () => {
    const { services, messageId } = await finishOnFullDisk()

    expect(services.liveReplies.getState()[messageId]).toMatchObject({
      content: { text: LONG_TEXT },
      state: { status: 'error', errorKind: 'storage_failed' },
    })
  })

  test('lets Retry save the answer without another request', async () => {
    const { services, device, conversationId, messageId, readReply } = await finishOnFullDisk()
    await device.connection.execute('PRAGMA max_page_count = 100000')

    await retryReply(services, conversationId, messageId)

    expect(await readReply()).toMatchObject({ status: 'done', text: LONG_TEXT })
    expect(device.requests).toHaveLength(1)
  })

  test('refuses a prompt whole', async () => {
    const { services, device } = await startServices()
    await device.connection.execute('PRAGMA max_page_count = 1')

    await expect(sendPrompt(services, LONG_TEXT)).rejects.toThrow()

    expect(await device.countRows('conversations')).toBe(0)
  })
})

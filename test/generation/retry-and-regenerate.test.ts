import { RequestError } from '@/domain/request-error'
import { retryReply } from '@/services/generation/retry-reply'

import { startTestGeneration } from '../support/test-generation'

describe('Retry', () => {
  test('queues a failed reply again', async () => {
    const { stream, startRetry, readReply } = await startTestGeneration()
    await stream.fail(new RequestError('overloaded'))

    await startRetry()

    expect(await readReply()).toMatchObject({ status: 'queued', errorKind: null })
  })

  test('that fails before any text keeps the earlier partial text, with the new failure', async () => {
    const { stream, startRetry, readReply } = await startTestGeneration()
    await stream.emitText('Io')
    await stream.fail(new RequestError('network'))

    await (await startRetry()).fail(new RequestError('rate_limited'))

    expect(await readReply()).toMatchObject({ text: 'Io', errorKind: 'rate_limited' })
  })

  test("need not wait for another model's rate limit", async () => {
    const { stream, switchModel, readReply } = await startTestGeneration()
    await stream.fail(new RequestError('rate_limited', '', 3600))

    await switchModel('gpt-6-luna')

    expect((await readReply()).retryAt).toBeNull()
  })

  test('tapped twice sends one request', async () => {
    const { stream, startRetry, device } = await startTestGeneration()
    await stream.fail(new RequestError('overloaded'))

    await Promise.all([startRetry(), startRetry()])

    expect(device.requests).toHaveLength(2)
  })

  test('is refused while offline', async () => {
    const { stream, device, services, conversationId, readReply } = await startTestGeneration()
    await stream.fail(new RequestError('network'))
    device.setOnline(false)

    const retry = retryReply(services, conversationId, (await readReply()).id)

    await expect(retry).rejects.toThrow('offline')
  })
})

describe('Regenerate', () => {
  async function startRegeneration() {
    const generation = await startTestGeneration()
    await generation.stream.emitText('First')
    await generation.stream.finish()
    await generation.markAsBest()
    return { ...generation, stream: await generation.startRetry() }
  }

  test('replaces the reply', async () => {
    const { stream, readReply } = await startRegeneration()

    await stream.emitText('Second')
    await stream.finish()

    expect(await readReply()).toMatchObject({ status: 'done', text: 'Second' })
  })

  test('restores the earlier reply if the app is killed while the model still reasons', async () => {
    const { stream, restartAndReadReply } = await startRegeneration()

    await stream.emit({ type: 'reasoning', text: 'Let me think.' })

    expect(await restartAndReadReply()).toMatchObject({ status: 'done', text: 'First' })
  })

  test('removes the best-answer mark once a new answer replaces the marked one', async () => {
    const { stream, readTurn } = await startRegeneration()

    await stream.emitText('Second')
    await stream.finish()

    expect((await readTurn()).preferredMessageId).toBeNull()
  })

  test('keeps the best-answer mark if it fails before any text', async () => {
    const { stream, readTurn, readReply } = await startRegeneration()

    await stream.fail(new RequestError('overloaded'))

    expect((await readTurn()).preferredMessageId).toBe((await readReply()).id)
  })

  test('records each attempt', async () => {
    const { stream, device } = await startRegeneration()

    await stream.emitText('Second')
    await stream.finish()

    expect(await device.countRows('usage_records')).toBe(2)
  })

  test('restores the earlier reply if it fails before any text', async () => {
    const { stream, readReply } = await startRegeneration()

    await stream.fail(new RequestError('overloaded'))

    expect(await readReply()).toMatchObject({ status: 'done', text: 'First' })
  })
})

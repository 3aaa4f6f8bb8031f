import { PROVIDER_IDS } from '@/domain/provider'

import { API_KEY, collectReply, createChatRequest } from '../../test/support/provider-harness'
import { SERVED_MODEL_IDS } from '../../test/support/provider-model-lists'
import { type ProviderServer, startProviderServer } from '../../test/support/provider-server'
import { encodeStream } from '../../test/support/wire-formats'
import { createChatProvider } from './create-chat-provider'

const AUTHENTICATION_HEADERS = {
  openai: { authorization: `Bearer ${API_KEY}` },
  anthropic: { 'x-api-key': API_KEY, 'anthropic-version': '2023-06-01' },
  google: { 'x-goog-api-key': API_KEY },
  xai: { authorization: `Bearer ${API_KEY}` },
  groq: { authorization: `Bearer ${API_KEY}` },
}

let server: ProviderServer

beforeEach(async () => {
  server = await startProviderServer()
})

afterEach(() => server.close())

describe.each(PROVIDER_IDS)('%s over HTTP', (providerId) => {
  const createProvider = () => createChatProvider(providerId, API_KEY, server.fetch)
  const startStream = (signal = new AbortController().signal) =>
    createProvider().stream(createChatRequest(providerId, { signal }))

  function enqueueFirstDelta(ending: 'end' | 'hang' | 'destroy') {
    const events = encodeStream(providerId, server.replies[providerId])
    const deltaIndex = events.findIndex((event) => event.includes('Io, '))
    server.enqueueResponse(providerId, { chunks: events.slice(0, deltaIndex + 1), ending })
  }

  test('lists the served model', async () => {
    const models = await createProvider().listModels(new AbortController().signal)

    expect(models).toMatchObject([{ providerId, modelId: SERVED_MODEL_IDS[providerId] }])
  })

  test('streams a complete reply', async () => {
    expect(await collectReply(startStream())).toMatchObject({
      text: 'Io, Europa and Ganymede.',
      usage: { inputTokens: 1000, outputTokens: 2000 },
      finishReason: 'stop',
      error: null,
    })
  })

  test('sends the key only in its header', async () => {
    await createProvider().listModels(new AbortController().signal)
    await collectReply(startStream())

    for (const { headers, path, body } of server.requests) {
      expect(headers).toMatchObject(AUTHENTICATION_HEADERS[providerId])
      expect(JSON.stringify([path, body])).not.toContain(API_KEY)
    }
  })

  test('keeps the text and fails if the body ends after one delta', async () => {
    enqueueFirstDelta('end')

    expect(await collectReply(startStream())).toMatchObject({
      text: 'Io, ',
      error: { kind: 'provider_error' },
    })
  })

  test('reports a dropped connection as a network error', async () => {
    enqueueFirstDelta('destroy')

    expect((await collectReply(startStream())).error).toMatchObject({ kind: 'network' })
  })

  test('closes the connection when iteration ends early', async () => {
    enqueueFirstDelta('hang')
    const iterator = startStream()[Symbol.asyncIterator]()
    await iterator.next()

    await iterator.return?.()

    await expect(server.requests[0]?.closed).resolves.toEqual([])
  })

  test('rejects without a classification when the signal aborts', async () => {
    enqueueFirstDelta('hang')
    const controller = new AbortController()
    const stream = startStream(controller.signal)
    await stream[Symbol.asyncIterator]().next()

    controller.abort()

    const { error } = await collectReply(stream)
    expect(error).toMatchObject({ name: 'Error' })
  })
})

test('lets the signal end a 500 whose body never ends', async () => {
  server.enqueueResponse('openai', { status: 500, chunks: ['{"error":'], ending: 'hang' })
  const controller = new AbortController()
  const provider = createChatProvider('openai', API_KEY, async (url, options) => {
    const response = await server.fetch(url, options)
    setImmediate(() => controller.abort())
    return response
  })

  const request = createChatRequest('openai', { signal: controller.signal })

  expect((await collectReply(provider.stream(request))).error).toMatchObject({ name: 'Error' })
})

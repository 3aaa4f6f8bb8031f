import type { ModelInfo } from '@/domain/model'
import type { ProviderId } from '@/domain/provider'
import type { ReportedUsage } from '@/domain/token-usage'
import type { ChatRequest, ContentPart, StreamEvent } from '@/providers/chat-provider'
import { createChatProvider } from '@/providers/create-chat-provider'
import type { Fetch, FetchOptions } from '@/providers/http/fetch'
import { createModelInfo } from '@/providers/models/model-list'

import { encodeEvent } from './wire-formats'

export const API_KEY = 'sk-test-0123456789abcdefwxyz'

interface StubResponse {
  status?: number
  headers?: Record<string, string>
  chunks: (string | Uint8Array)[]
}

export function createJsonResponse(body: unknown, status = 200): StubResponse {
  return { status, chunks: [JSON.stringify(body)] }
}

/** Creates a real adapter whose `fetch` serves `responses` in order, with exact chunk boundaries. */
export function createStubbedProvider(providerId: ProviderId, ...responses: StubResponse[]) {
  const requests: { url: string; options: FetchOptions; body: unknown }[] = []
  const fetch: Fetch = async (url, options) => {
    const {
      status = 200,
      headers,
      chunks,
    } = responses[requests.length] ?? { status: 404, chunks: [] }
    requests.push({ url, options, body: options.body && JSON.parse(options.body) })
    const iterator = chunks.map((chunk) => Buffer.from(chunk)).values()
    const read = async () => ({ done: false, ...iterator.next() })
    return { status, headers: new Headers(headers), body: { getReader: () => ({ read }) } }
  }
  return { provider: createChatProvider(providerId, API_KEY, fetch), requests }
}

export interface RequestOverrides extends Partial<Omit<ChatRequest, 'model'>> {
  model?: Partial<ModelInfo>
  /** The parts of the only message, unless `messages` is given. */
  parts?: ContentPart[]
}

export function createChatRequest(
  providerId: ProviderId,
  { model, parts = [{ type: 'text', text: 'Hello' }], ...fields }: RequestOverrides = {},
): ChatRequest {
  return {
    model: createModelInfo({ providerId, modelId: 'test-model', ...model }),
    instructions: '',
    messages: [{ role: 'user', parts }],
    signal: new AbortController().signal,
    ...fields,
  }
}

/** Consumes `stream` and folds its events; `error` is what it threw, or null. */
export async function collectReply(stream: AsyncIterable<StreamEvent[]>) {
  const events: StreamEvent[] = []
  let error: unknown = null
  try {
    for await (const batch of stream) events.push(...batch)
  } catch (caughtError) {
    error = caughtError
  }
  return {
    events,
    error,
    text: events.map((event) => (event.type === 'text' ? event.text : '')).join(''),
    reasoning: events.map((event) => (event.type === 'reasoning' ? event.text : '')).join(''),
    images: events.flatMap((event) => (event.type === 'image' ? event.image : [])),
    usage: events.reduce<ReportedUsage>(
      (usage, event) => (event.type === 'usage' ? { ...usage, ...event.usage } : usage),
      {},
    ),
    finishReason: events.find((event) => event.type === 'finish')?.finishReason ?? null,
  }
}

export function decodeResponse(providerId: ProviderId, response: StubResponse) {
  const { provider } = createStubbedProvider(providerId, response)
  return collectReply(provider.stream(createChatRequest(providerId)))
}

export function decodePayloads(providerId: ProviderId, payloads: Record<string, unknown>[]) {
  return decodeResponse(providerId, { chunks: payloads.map((payload) => encodeEvent(payload)) })
}

/** Resolves to the JSON body that the adapter sends for a stream request. */
export async function captureRequestBody(providerId: ProviderId, overrides?: RequestOverrides) {
  const { provider, requests } = createStubbedProvider(providerId)
  await collectReply(provider.stream(createChatRequest(providerId, overrides)))
  return requests[0]?.body
}

export function listStubbedModels(providerId: ProviderId, ...bodies: unknown[]) {
  const responses = bodies.map((body) => createJsonResponse(body))
  return createStubbedProvider(providerId, ...responses).provider.listModels(
    new AbortController().signal,
  )
}

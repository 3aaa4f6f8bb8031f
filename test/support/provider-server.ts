import { once } from 'node:events'
import { createServer, type IncomingHttpHeaders, type IncomingMessage, request } from 'node:http'
import type { AddressInfo } from 'node:net'
import { text as readText } from 'node:stream/consumers'
import { URL } from 'node:url'

import { mapProviders, PROVIDER_IDS, type ProviderId } from '@/domain/provider'
import type { Fetch, FetchResponse } from '@/providers/http/fetch'

import { MODEL_LIST_BODIES } from './provider-model-lists'
import { encodeStream, type ScriptedReply } from './wire-formats'

const LOOPBACK_ADDRESS = '127.0.0.1'

export const PROVIDER_APIS: Record<
  ProviderId,
  { host: string; listPath: string; streamPath: RegExp }
> = {
  openai: { host: 'api.openai.com', listPath: '/v1/models', streamPath: /^\/v1\/responses$/ },
  anthropic: { host: 'api.anthropic.com', listPath: '/v1/models', streamPath: /^\/v1\/messages$/ },
  google: {
    host: 'generativelanguage.googleapis.com',
    listPath: '/v1beta/models',
    streamPath: /^\/v1beta\/models\/[^/]+:streamGenerateContent\?alt=sse$/,
  },
  xai: { host: 'api.x.ai', listPath: '/v1/language-models', streamPath: /^\/v1\/responses$/ },
  groq: {
    host: 'api.groq.com',
    listPath: '/openai/v1/models',
    streamPath: /^\/openai\/v1\/chat\/completions$/,
  },
}

interface RecordedRequest {
  providerId: ProviderId
  method: string | undefined
  /** Includes the query string. */
  path: string
  headers: IncomingHttpHeaders
  /** The parsed JSON body; undefined for a GET. */
  body: unknown
  /** Resolves when the response has ended or the client has disconnected. */
  closed: Promise<unknown>
}

interface RawResponse {
  status?: number
  headers?: Record<string, string>
  chunks: string[]
  /** After `chunks`: end the body (the default), leave it open, or destroy the connection. */
  ending?: 'end' | 'hang' | 'destroy'
}

export interface ProviderServer {
  /** Sends requests for the five provider hosts to this server, and rejects for any other host. */
  fetch: Fetch
  requests: RecordedRequest[]
  /** What each provider streams; assign an entry to change it. */
  replies: Record<ProviderId, ScriptedReply>
  /** Answers the provider's next request, whatever its path, with `response`. */
  enqueueResponse(providerId: ProviderId, response: RawResponse): void
  close(): Promise<void>
}

function findProviderId(host: string | undefined): ProviderId {
  const providerId = PROVIDER_IDS.find((id) => PROVIDER_APIS[id].host === host)
  if (!providerId) throw new Error(`host ${host} is not a provider host`)
  return providerId
}

function adaptResponse(incoming: IncomingMessage): FetchResponse {
  const chunks = incoming[Symbol.asyncIterator]()
  return {
    status: incoming.statusCode ?? 0,
    headers: { get: (name) => incoming.headers[name]?.toString() ?? null },
    body: { getReader: () => ({ read: async () => ({ done: false, ...(await chunks.next()) }) }) },
  }
}

/** Built on node:http because the jest-expo presets replace the global `fetch`. */
function createLoopbackFetch(port: number): Fetch {
  return (url, { method, headers, body, signal }) =>
    new Promise((resolve, reject) => {
      const { host, pathname, search } = new URL(url)
      const providerHost = PROVIDER_APIS[findProviderId(host)].host
      const outgoing = request({
        host: LOOPBACK_ADDRESS,
        port,
        method,
        path: pathname + search,
        headers: { ...headers, host: providerHost },
        agent: false,
      })
      const abortRequest = () => outgoing.destroy(new Error('The request was aborted'))
      outgoing.on('response', (incoming) => resolve(adaptResponse(incoming))).on('error', reject)
      signal.addEventListener('abort', abortRequest)
      if (signal.aborted) abortRequest()
      else outgoing.end(body)
    })
}

function routeRequest(
  { providerId, method, path }: RecordedRequest,
  reply: ScriptedReply,
): RawResponse {
  const { listPath, streamPath } = PROVIDER_APIS[providerId]
  if (method === 'GET' && path.split('?')[0] === listPath) {
    return { chunks: [JSON.stringify(MODEL_LIST_BODIES[providerId])] }
  }
  if (method === 'POST' && streamPath.test(path)) {
    const headers = { 'content-type': 'text/event-stream' }
    return { headers, chunks: encodeStream(providerId, reply) }
  }
  return { status: 404, chunks: [] }
}

/** Starts a loopback server with the model list and the stream of all five provider APIs. */
export async function startProviderServer(): Promise<ProviderServer> {
  const requests: RecordedRequest[] = []
  const queuedResponses = mapProviders((): RawResponse[] => [])
  const replies = mapProviders(() => ({
    deltas: ['Io, ', 'Europa ', 'and Ganymede.'],
    inputTokens: 1000,
    outputTokens: 2000,
  }))

  const server = createServer(async (incoming, outgoing) => {
    const { method, url: path = '', headers } = incoming
    const closed = once(outgoing, 'close')
    const bodyText = await readText(incoming).catch(() => '')
    const providerId = findProviderId(headers.host)
    const body: unknown = bodyText ? JSON.parse(bodyText) : undefined
    const recorded = { providerId, method, path, headers, body, closed }
    requests.push(recorded)

    const response =
      queuedResponses[providerId].shift() ?? routeRequest(recorded, replies[providerId])
    outgoing.writeHead(response.status ?? 200, response.headers).flushHeaders()
    for (const chunk of response.chunks) outgoing.write(chunk)
    if (response.ending === 'destroy') outgoing.socket?.end()
    else if (response.ending !== 'hang') outgoing.end()
  })
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening')

  return {
    fetch: createLoopbackFetch((server.address() as AddressInfo).port),
    requests,
    replies,
    enqueueResponse: (providerId, response) => void queuedResponses[providerId].push(response),
    async close() {
      const closed = once(server.close(), 'close')
      server.closeAllConnections()
      await closed
    },
  }
}

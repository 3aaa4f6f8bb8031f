import type { z } from 'zod'

import { RequestError } from '@/domain/request-error'

import type { StreamEvent } from '../chat-provider'
import { classifyError } from '../errors/classify-error'
import { redactKey } from '../errors/redact-key'
import { type JsonObject, parseJson, parseWireData } from '../wire-data'
import { type CreateStreamDecoder, EventStream } from './event-stream'
import type { Fetch, FetchResponse } from './fetch'
import { getBodyReader, readBodyText } from './response-body'

const MAX_ERROR_MESSAGE_LENGTH = 600

interface ApiClientOptions {
  baseUrl: string
  /** Sent with every request; the only location of the key. */
  headers: Record<string, string>
  /** Redacted from every error message. */
  apiKey: string
  fetch: Fetch
}

interface ApiRequest {
  path: string
  /** Sent as JSON with POST, without its undefined fields. A request without it is a GET. */
  body?: JsonObject
  signal: AbortSignal
}

/** Both methods reject with a redacted `RequestError`, unless `request.signal` was aborted. */
export interface ApiClient {
  requestJson<Value>(request: ApiRequest, schema: z.ZodType<Value>): Promise<Value>
  streamEvents(
    request: ApiRequest,
    createDecoder: CreateStreamDecoder,
  ): AsyncIterable<StreamEvent[]>
}

/** Returns a signal that aborts with `parentSignal` or on `releaseRequest`, whichever is first. */
function linkSignal(parentSignal: AbortSignal): {
  signal: AbortSignal
  releaseRequest: () => void
} {
  const controller = new AbortController()
  function releaseRequest(): void {
    parentSignal.removeEventListener('abort', releaseRequest)
    controller.abort()
  }
  parentSignal.addEventListener('abort', releaseRequest)
  if (parentSignal.aborted) releaseRequest()
  return { signal: controller.signal, releaseRequest }
}

export function createApiClient({ baseUrl, headers, apiKey, fetch }: ApiClientOptions): ApiClient {
  async function sendRequest({ path, body, signal }: ApiRequest): Promise<FetchResponse> {
    const response = await fetch(baseUrl + path, {
      method: body ? 'POST' : 'GET',
      headers: body ? { ...headers, 'content-type': 'application/json' } : headers,
      body: body && JSON.stringify(body),
      credentials: 'omit',
      // A redirect would forward the key header to another host.
      redirect: 'error',
      signal,
    })
    if (response.status >= 200 && response.status < 300) return response

    // The status alone still classifies a failure whose body cannot be read.
    const errorText = await readBodyText(response).catch((error: unknown) => {
      if (signal.aborted) throw error
      return ''
    })
    throw classifyError(parseJson(errorText), {
      status: response.status,
      retryAfterHeader: response.headers.get('retry-after'),
    })
  }

  /** Decoders throw only `RequestError`, so any other `error` comes from the transport. */
  function normalizeError(error: unknown, signal: AbortSignal): unknown {
    if (error instanceof RequestError) {
      const message = redactKey(error.message, apiKey).slice(0, MAX_ERROR_MESSAGE_LENGTH)
      return new RequestError(error.kind, message, error.retryAfterSeconds)
    }
    return signal.aborted ? error : new RequestError('network')
  }

  return {
    async requestJson(request, schema) {
      const { signal, releaseRequest } = linkSignal(request.signal)
      try {
        const response = await sendRequest({ ...request, signal })
        return parseWireData(schema, parseJson(await readBodyText(response)))
      } catch (error) {
        throw normalizeError(error, request.signal)
      } finally {
        releaseRequest()
      }
    },

    async *streamEvents(request, createDecoder) {
      const { signal, releaseRequest } = linkSignal(request.signal)
      const eventStream = new EventStream(createDecoder)
      try {
        const reader = getBodyReader(await sendRequest({ ...request, signal }))
        while (!eventStream.isFinished) {
          const { done, value } = await reader.read()
          if (done) eventStream.decodeBodyEnd()
          else eventStream.decodeChunk(value)
          yield eventStream.takeEvents()
        }
      } catch (error) {
        const eventsBeforeError = eventStream.takeEvents()
        if (eventsBeforeError.length > 0) yield eventsBeforeError
        throw normalizeError(error, request.signal)
      } finally {
        // On iOS, cancelling the reader leaves the request running; only an abort ends it.
        releaseRequest()
      }
    },
  }
}

import type { ChatProvider } from '../chat-provider'
import { createApiClient } from '../http/api-client'
import type { Fetch } from '../http/fetch'
import { createGoogleDecoder } from './google-decoder'
import { listGoogleModels } from './google-models'
import { buildGoogleBody } from './google-request'

export function createGoogleProvider(apiKey: string, fetch: Fetch): ChatProvider {
  const client = createApiClient({
    baseUrl: 'https://generativelanguage.googleapis.com/v1beta',
    headers: { 'x-goog-api-key': apiKey },
    apiKey,
    fetch,
  })
  return {
    listModels: (signal) => listGoogleModels(client, signal),
    stream: (request) =>
      client.streamEvents(
        {
          path: `/models/${encodeURIComponent(request.model.modelId)}:streamGenerateContent?alt=sse`,
          body: buildGoogleBody(request),
          signal: request.signal,
        },
        createGoogleDecoder,
      ),
  }
}

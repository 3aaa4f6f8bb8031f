import type { ChatProvider } from '../chat-provider'
import { createApiClient } from '../http/api-client'
import type { Fetch } from '../http/fetch'
import { createGroqDecoder } from './groq-decoder'
import { listGroqModels } from './groq-models'
import { buildGroqBody } from './groq-request'

export function createGroqProvider(apiKey: string, fetch: Fetch): ChatProvider {
  const client = createApiClient({
    baseUrl: 'https://api.groq.com/openai/v1',
    headers: { authorization: `Bearer ${apiKey}` },
    apiKey,
    fetch,
  })
  return {
    listModels: (signal) => listGroqModels(client, signal),
    stream: (request) =>
      client.streamEvents(
        { path: '/chat/completions', body: buildGroqBody(request), signal: request.signal },
        createGroqDecoder,
      ),
  }
}

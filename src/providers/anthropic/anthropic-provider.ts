import type { ChatProvider } from '../chat-provider'
import { createApiClient } from '../http/api-client'
import type { Fetch } from '../http/fetch'
import { createAnthropicDecoder } from './anthropic-decoder'
import { listAnthropicModels } from './anthropic-models'
import { buildAnthropicBody } from './anthropic-request'

export function createAnthropicProvider(apiKey: string, fetch: Fetch): ChatProvider {
  const client = createApiClient({
    baseUrl: 'https://api.anthropic.com/v1',
    headers: { 'x-api-key': apiKey, 'anthropic-version': '2023-06-01' },
    apiKey,
    fetch,
  })
  return {
    listModels: (signal) => listAnthropicModels(client, signal),
    stream: (request) =>
      client.streamEvents(
        { path: '/messages', body: buildAnthropicBody(request), signal: request.signal },
        createAnthropicDecoder,
      ),
  }
}

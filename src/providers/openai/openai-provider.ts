import type { ChatProvider } from '../chat-provider'
import { createApiClient } from '../http/api-client'
import type { Fetch } from '../http/fetch'
import { requestImage } from '../image-generation'
import { streamResponses } from '../responses/stream-responses'
import type { JsonObject } from '../wire-data'
import { listOpenAiModels } from './openai-models'

function buildImageFields(imageUrls: string[]): JsonObject {
  return imageUrls.length > 0 ? { images: imageUrls.map((url) => ({ image_url: url })) } : {}
}

export function createOpenAiProvider(apiKey: string, fetch: Fetch): ChatProvider {
  const client = createApiClient({
    baseUrl: 'https://api.openai.com/v1',
    headers: { authorization: `Bearer ${apiKey}` },
    apiKey,
    fetch,
  })
  return {
    listModels: (signal) => listOpenAiModels(client, signal),
    stream: (request) => streamResponses(client, request),
    generateImage: (request) => requestImage(client, request, buildImageFields),
  }
}

import type { ChatProvider } from '../chat-provider'
import { createApiClient } from '../http/api-client'
import type { Fetch } from '../http/fetch'
import { requestImage } from '../image-generation'
import { streamResponses } from '../responses/stream-responses'
import type { JsonObject } from '../wire-data'
import { listXaiModels } from './xai-models'

function buildImageFields(imageUrls: string[]): JsonObject {
  const images = imageUrls.map((url) => ({ type: 'image_url', url }))
  return {
    // The default is a temporary URL on another host.
    response_format: 'b64_json',
    ...(images.length > 1 ? { images } : { image: images[0] }),
  }
}

export function createXaiProvider(apiKey: string, fetch: Fetch): ChatProvider {
  const client = createApiClient({
    baseUrl: 'https://api.x.ai/v1',
    headers: { authorization: `Bearer ${apiKey}` },
    apiKey,
    fetch,
  })
  return {
    listModels: (signal) => listXaiModels(client, signal),
    stream: (request) => streamResponses(client, request),
    generateImage: (request) => requestImage(client, request, buildImageFields),
  }
}

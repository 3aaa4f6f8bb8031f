import type { ChatRequest, StreamEvent } from '../chat-provider'
import type { ApiClient } from '../http/api-client'
import { createResponsesDecoder } from './responses-decoder'
import { buildResponsesBody } from './responses-request'

export function streamResponses(
  client: ApiClient,
  request: ChatRequest,
): AsyncIterable<StreamEvent[]> {
  return client.streamEvents(
    { path: '/responses', body: buildResponsesBody(request), signal: request.signal },
    createResponsesDecoder,
  )
}

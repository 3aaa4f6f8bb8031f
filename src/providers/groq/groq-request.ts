import type { ChatMessage, ChatRequest, ContentPart } from '../chat-provider'
import {
  buildInstructions,
  buildStrictSchema,
  createPdfUnsupportedError,
  formatAssistantText,
  formatDataUrl,
  joinTextParts,
} from '../request-content'
import type { JsonObject } from '../wire-data'

function encodePart(part: ContentPart): JsonObject {
  switch (part.type) {
    case 'text':
      return { type: 'text', text: part.text }
    case 'image':
      return { type: 'image_url', image_url: { url: formatDataUrl(part) } }
    case 'pdf':
      throw createPdfUnsupportedError()
  }
}

function encodeMessage({ role, parts }: ChatMessage): JsonObject {
  if (role === 'assistant') return { role, content: formatAssistantText(parts) }
  // A text-only model rejects array content with 400.
  const isTextOnly = parts.every((part) => part.type === 'text')
  return { role, content: isTextOnly ? joinTextParts(parts) : parts.map(encodePart) }
}

function buildResponseFormat(request: ChatRequest): JsonObject | undefined {
  const strictSchema = buildStrictSchema(request)
  if (strictSchema) return { type: 'json_schema', json_schema: { strict: true, ...strictSchema } }
  const isObjectMode = request.jsonSchema && request.model.jsonMode === 'object'
  return isObjectMode ? { type: 'json_object' } : undefined
}

/**
 * Omits `max_completion_tokens`, which counts against the per-minute token limit, and `store` and
 * `reasoning_format`, which some or all models reject.
 */
export function buildGroqBody(request: ChatRequest): JsonObject {
  const instructions = buildInstructions(request)
  return {
    model: request.model.modelId,
    messages: [
      ...(instructions ? [{ role: 'system', content: instructions }] : []),
      ...request.messages.map(encodeMessage),
    ],
    response_format: buildResponseFormat(request),
    stream: true,
  }
}

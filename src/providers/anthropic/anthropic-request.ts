import type { ChatMessage, ChatRequest, ContentPart } from '../chat-provider'
import {
  buildInstructions,
  buildStrictSchema,
  formatAssistantText,
  PDF_MIME_TYPE,
} from '../request-content'
import type { JsonObject } from '../wire-data'

/** `max_tokens` is required; this applies if the model list gave no maximum. */
const FALLBACK_MAX_TOKENS = 8192

function encodePart(part: ContentPart): JsonObject {
  switch (part.type) {
    case 'text':
      return { type: 'text', text: part.text }
    case 'image':
      return {
        type: 'image',
        source: { type: 'base64', media_type: part.mimeType, data: part.base64 },
      }
    case 'pdf':
      return {
        type: 'document',
        title: part.fileName,
        source: { type: 'base64', media_type: PDF_MIME_TYPE, data: part.base64 },
      }
  }
}

function encodeMessage({ role, parts }: ChatMessage): JsonObject {
  // The API rejects a blank text block with 400.
  const filledParts = parts.filter((part) => part.type !== 'text' || part.text.trim() !== '')
  if (role === 'assistant') return { role, content: formatAssistantText(filledParts) }
  return { role, content: filledParts.map(encodePart) }
}

export function buildAnthropicBody(request: ChatRequest): JsonObject {
  const { model, messages } = request
  const strictSchema = buildStrictSchema(request)
  return {
    model: model.modelId,
    max_tokens: model.maxOutputTokens ?? FALLBACK_MAX_TOKENS,
    system: buildInstructions(request) || undefined,
    messages: messages.map(encodeMessage),
    thinking:
      model.reasoningMode === 'adaptive' ? { type: 'adaptive', display: 'summarized' } : undefined,
    output_config: strictSchema && { format: { type: 'json_schema', schema: strictSchema.schema } },
    stream: true,
  }
}

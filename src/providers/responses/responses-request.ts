import type { ChatMessage, ChatRequest, ContentPart } from '../chat-provider'
import {
  buildInstructions,
  buildStrictSchema,
  createPdfUnsupportedError,
  formatAssistantText,
  formatDataUrl,
} from '../request-content'
import type { JsonObject } from '../wire-data'

function encodePart(part: ContentPart, supportsPdfIn: boolean): JsonObject {
  switch (part.type) {
    case 'text':
      return { type: 'input_text', text: part.text }
    case 'image':
      return { type: 'input_image', image_url: formatDataUrl(part) }
    case 'pdf':
      if (!supportsPdfIn) throw createPdfUnsupportedError()
      return { type: 'input_file', filename: part.fileName, file_data: formatDataUrl(part) }
  }
}

function encodeMessage({ role, parts }: ChatMessage, supportsPdfIn: boolean): JsonObject {
  if (role === 'assistant') return { role, content: formatAssistantText(parts) }
  return { role, content: parts.map((part) => encodePart(part, supportsPdfIn)) }
}

/**
 * Builds the body of `POST /responses`. It has no `reasoning.summary`: OpenAI rejects that with
 * 400 for unverified organisations, and xAI streams summaries by default.
 */
export function buildResponsesBody(request: ChatRequest): JsonObject {
  const { model, messages } = request
  const instructions = buildInstructions(request)
  const strictSchema = buildStrictSchema(request)
  return {
    model: model.modelId,
    input: [
      ...(instructions ? [{ role: 'system', content: instructions }] : []),
      ...messages.map((message) => encodeMessage(message, model.supportsPdfIn)),
    ],
    text: strictSchema && { format: { type: 'json_schema', strict: true, ...strictSchema } },
    stream: true,
    store: false,
  }
}

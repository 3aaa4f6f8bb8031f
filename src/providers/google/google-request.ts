import type { ModelInfo } from '@/domain/model'

import type { ChatMessage, ChatRequest, ContentPart } from '../chat-provider'
import { buildInstructions, buildStrictSchema, PDF_MIME_TYPE } from '../request-content'
import type { JsonObject } from '../wire-data'

/** Google's substitute signature for history that another model wrote. */
const FOREIGN_PART_SIGNATURE = 'skip_thought_signature_validator'

function encodePart(part: ContentPart): JsonObject {
  if (part.type === 'text') return { text: part.text }
  const mimeType = part.type === 'pdf' ? PDF_MIME_TYPE : part.mimeType
  return { inlineData: { mimeType, data: part.base64 } }
}

/** A thinking image model rejects an unsigned model turn with 400; no other model needs one. */
function selectSignature(part: ContentPart, model: ModelInfo): string | undefined {
  if (!model.supportsImagesOut || part.type === 'pdf') return undefined
  return part.signature ?? (model.reasoningMode === 'none' ? undefined : FOREIGN_PART_SIGNATURE)
}

function encodeMessage({ role, parts }: ChatMessage, model: ModelInfo): JsonObject {
  const filledParts = parts.filter((part) => part.type !== 'text' || part.text !== '')
  if (role === 'user') return { role, parts: filledParts.map(encodePart) }
  return {
    role: 'model',
    parts: filledParts.map((part) => ({
      ...encodePart(part),
      thoughtSignature: selectSignature(part, model),
    })),
  }
}

export function buildGoogleBody(request: ChatRequest): JsonObject {
  const { model, messages } = request
  const instructions = buildInstructions(request)
  const strictSchema = buildStrictSchema(request)
  return {
    systemInstruction: instructions ? { parts: [{ text: instructions }] } : undefined,
    contents: messages.map((message) => encodeMessage(message, model)),
    generationConfig: {
      responseMimeType: strictSchema && 'application/json',
      responseJsonSchema: strictSchema?.schema,
      responseModalities: model.supportsImagesOut ? ['TEXT', 'IMAGE'] : undefined,
      thinkingConfig: model.reasoningMode === 'summary' ? { includeThoughts: true } : undefined,
    },
    store: false,
  }
}

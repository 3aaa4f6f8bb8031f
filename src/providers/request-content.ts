import { RequestError } from '@/domain/request-error'

import type { ChatRequest, ContentPart, ImagePart, PdfPart } from './chat-provider'

export const PDF_MIME_TYPE = 'application/pdf'

const GENERATED_IMAGE_PLACEHOLDER = '[Generated image]'

export function formatDataUrl(part: ImagePart | PdfPart): string {
  return `data:${part.type === 'pdf' ? PDF_MIME_TYPE : part.mimeType};base64,${part.base64}`
}

export function joinTextParts(parts: ContentPart[]): string {
  return parts.flatMap((part) => (part.type === 'text' ? part.text : [])).join('\n\n')
}

/** Flattens an assistant turn to text, since only Google accepts an image in that role. */
export function formatAssistantText(parts: ContentPart[]): string {
  return parts
    .map((part) => (part.type === 'text' ? part.text : GENERATED_IMAGE_PLACEHOLDER))
    .join('\n\n')
}

export function createPdfUnsupportedError(): RequestError {
  return new RequestError('document_unsupported')
}

/** Returns the system prompt, with `jsonSchema` appended if the model has no schema mode. */
export function buildInstructions({ instructions, jsonSchema, model }: ChatRequest): string {
  if (!jsonSchema || model.jsonMode === 'schema') return instructions
  const schemaText = JSON.stringify(jsonSchema.schema)
  return `${instructions}\n\nReply with only a JSON object that matches this schema: ${schemaText}`.trim()
}

/** Returns `jsonSchema` as the strict schema modes require it, or undefined if none applies. */
export function buildStrictSchema({ jsonSchema, model }: ChatRequest): ChatRequest['jsonSchema'] {
  if (!jsonSchema || model.jsonMode !== 'schema') return undefined
  const { $schema, ...schema } = jsonSchema.schema
  return { name: jsonSchema.name, schema: { ...schema, additionalProperties: false } }
}

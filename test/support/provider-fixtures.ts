import type { ChatMessage, ImagePart, PdfPart } from '@/providers/chat-provider'

export const IMAGE_PART: ImagePart = { type: 'image', mimeType: 'image/jpeg', base64: '/9j/AAAA' }
export const IMAGE_DATA_URL = 'data:image/jpeg;base64,/9j/AAAA'
export const PDF_PART: PdfPart = { type: 'pdf', fileName: 'moons.pdf', base64: 'JVBERi0x' }

export const HISTORY: ChatMessage[] = [
  { role: 'user', parts: [{ type: 'text', text: 'Name a moon' }] },
  { role: 'assistant', parts: [{ type: 'text', text: 'Io' }] },
  { role: 'user', parts: [{ type: 'text', text: 'Another' }] },
]

export const JSON_SCHEMA = {
  name: 'moon',
  schema: { type: 'object', properties: { name: { type: 'string' } }, required: ['name'] },
}
export const STRICT_SCHEMA = { ...JSON_SCHEMA.schema, additionalProperties: false }

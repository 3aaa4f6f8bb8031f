import type { ModelInfo } from './model'

const BYTES_PER_KILOBYTE = 1024

/** The directory, relative to the document directory, with one subdirectory a conversation. */
export const CONVERSATIONS_DIRECTORY = 'conversations'

export const MIME_TYPES = {
  jpeg: 'image/jpeg',
  pdf: 'application/pdf',
  text: 'text/plain',
} as const

export interface ImageSize {
  width: number
  height: number
}

export interface Attachment {
  id: string
  kind: 'image' | 'document' | 'generatedImage'
  fileName: string
  /** Relative to the document directory, whose absolute path changes between launches. */
  localPath: string
  mimeType: string
  bytes: number
  width: number | null
  height: number | null
  /** The provider's signature of a generated image, which a follow-up replays. */
  signature: string | null
}

/** Returns the directory, relative to the document directory, that holds a conversation's files. */
export function getConversationDirectory(conversationId: string): string {
  return `${CONVERSATIONS_DIRECTORY}/${conversationId}`
}

export function isImage(attachment: Attachment): boolean {
  return attachment.kind !== 'document'
}

export function isPdf(attachment: Attachment): boolean {
  return attachment.mimeType === MIME_TYPES.pdf
}

/** A text document goes as text, so every model reads it. */
export function canReadAttachment(model: ModelInfo, attachment: Attachment): boolean {
  if (isImage(attachment)) return model.supportsImagesIn
  return model.supportsPdfIn || !isPdf(attachment)
}

/** Rounds up, so that a file just over a limit does not show the limit's own size. */
export function formatFileSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / BYTES_PER_KILOBYTE)
  if (kilobytes < BYTES_PER_KILOBYTE) return `${kilobytes} KB`
  return `${Math.ceil((kilobytes / BYTES_PER_KILOBYTE) * 10) / 10} MB`
}

/** Returns width divided by height, or 1 if the size is unknown. */
export function getAspectRatio({ width, height }: Attachment): number {
  return width && height ? width / height : 1
}

/** Returns a caption such as "PDF · 1.2 MB" or "2048 × 1536 · 480 KB". */
export function describeAttachment(attachment: Attachment): string {
  const { width, height, bytes } = attachment
  const documentType = isPdf(attachment) ? 'PDF' : 'Text'
  const imageType = width && height ? `${width} × ${height}` : 'Image'
  return `${isImage(attachment) ? imageType : documentType} · ${formatFileSize(bytes)}`
}

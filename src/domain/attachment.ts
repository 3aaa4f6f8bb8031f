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
  return `conversations/${conversationId}`
}

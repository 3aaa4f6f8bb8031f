import { type Attachment, isImage, isPdf } from '@/domain/attachment'
import type { Message } from '@/domain/message'
import { isSameModel, type ModelInfo } from '@/domain/model'
import type { ChatMessage, ContentPart } from '@/providers/chat-provider'

import type { ContentReader } from '../attachments/content-reader'
import type { RequestPlan } from '../attachments/request-plan'

function formatPlaceholder({ kind, fileName }: Attachment): string {
  if (kind === 'generatedImage') return '[Generated image]'
  return `[The file ${JSON.stringify(fileName)} was attached here, but you did not receive it. If an answer depends on it, say so and do not guess its content.]`
}

function createFilePart(attachment: Attachment, content: string, isSigned: boolean): ContentPart {
  const { fileName, mimeType } = attachment
  if (isImage(attachment)) {
    const signature = isSigned ? (attachment.signature ?? undefined) : undefined
    return { type: 'image', mimeType, base64: content, signature }
  }
  if (isPdf(attachment)) return { type: 'pdf', fileName, base64: content }
  return { type: 'text', text: `<file name=${JSON.stringify(fileName)}>\n${content}\n</file>` }
}

async function createParts(
  message: Message,
  model: ModelInfo,
  omittedFiles: ReadonlySet<Attachment>,
  readContent: ContentReader,
): Promise<ContentPart[]> {
  // A signature is valid only for the model that made it.
  const isSigned = message.role === 'assistant' && isSameModel(message, model)
  const fileParts = await Promise.all(
    message.attachments.map(async (attachment): Promise<ContentPart> =>
      omittedFiles.has(attachment)
        ? { type: 'text', text: formatPlaceholder(attachment) }
        : createFilePart(attachment, await readContent(attachment), isSigned),
    ),
  )
  if (message.text.trim() === '') return fileParts
  const signature = isSigned ? (message.signature ?? undefined) : undefined
  const textPart: ContentPart = { type: 'text', text: message.text, signature }
  // Providers advise files before the question. A reply keeps the order in which it arrived.
  return message.role === 'user' ? [...fileParts, textPart] : [textPart, ...fileParts]
}

/** Converts a plan to a request's messages, merging consecutive ones of one role. */
export async function buildChatMessages(
  { messages, omittedFiles }: RequestPlan,
  model: ModelInfo,
  readContent: ContentReader,
): Promise<ChatMessage[]> {
  const chatMessages: ChatMessage[] = []
  for (const message of messages) {
    const parts = await createParts(message, model, omittedFiles, readContent)
    const previous = chatMessages.at(-1)
    if (previous?.role === message.role) previous.parts.push(...parts)
    else chatMessages.push({ role: message.role, parts })
  }
  return chatMessages
}

import type { Message } from '@/domain/message'
import { isSameModel, type ModelInfo } from '@/domain/model'
import type { ChatMessage, ContentPart } from '@/providers/chat-provider'

function createParts(message: Message, model: ModelInfo): ContentPart[] {
  // A signature is valid only for the model that made it.
  const signature = isSameModel(message, model) ? (message.signature ?? undefined) : undefined
  return [{ type: 'text', text: message.text, signature }]
}

/** Converts a thread's history to a request's messages, merging consecutive ones of one role. */
export function buildChatMessages(history: readonly Message[], model: ModelInfo): ChatMessage[] {
  const chatMessages: ChatMessage[] = []
  for (const message of history) {
    const parts = createParts(message, model)
    const previous = chatMessages.at(-1)
    if (previous?.role === message.role) previous.parts.push(...parts)
    else chatMessages.push({ role: message.role, parts })
  }
  return chatMessages
}

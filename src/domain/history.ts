import type { Exchange } from './conversation'
import type { Message } from './message'

export function hasContent(message: Pick<Message, 'text' | 'attachments'>): boolean {
  return message.text.trim() !== '' || message.attachments.length > 0
}

/** Returns what precedes the reply of the last exchange, without the replies that are empty. */
export function listHistoryMessages(exchanges: readonly Exchange[]): Message[] {
  return exchanges
    .flatMap(({ prompt, reply }) => [prompt, reply])
    .slice(0, -1)
    .filter(hasContent)
}

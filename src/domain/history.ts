import type { Exchange } from './conversation'
import type { Message } from './message'

export function hasContent(message: Pick<Message, 'text' | 'attachments'>): boolean {
  return message.text.trim() !== '' || message.attachments.length > 0
}

/** A prompt that the provider refused, such as one that is too long, would be refused again. */
function isRefused({ reply }: Exchange): boolean {
  return reply.errorKind === 'bad_request' && !hasContent(reply)
}

/** Returns what precedes the reply of the last exchange, without empty replies or refused prompts. */
export function listHistoryMessages(exchanges: readonly Exchange[]): Message[] {
  return exchanges
    .filter((exchange) => !isRefused(exchange))
    .flatMap(({ prompt, reply }) => [prompt, reply])
    .slice(0, -1)
    .filter(hasContent)
}

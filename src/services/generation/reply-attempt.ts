import type { Thread, Turn } from '@/domain/conversation'
import type { Message } from '@/domain/message'

/** One request for a reply whose row is already `queued`. */
export interface ReplyAttempt {
  attemptId: string
  messageId: string
  /** Carries the model to which the request goes. */
  thread: Omit<Thread, 'position'>
  turn: Turn
  /** For Regenerate: the earlier reply, which returns if this attempt produces no answer. */
  replacedReply?: Message
}

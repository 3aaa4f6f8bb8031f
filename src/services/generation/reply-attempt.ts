import type { Thread, Turn } from '@/domain/conversation'
import type { Message } from '@/domain/message'

import type { ContentReader } from '../attachments/content-reader'

/** One request for a reply whose row is already `queued`. */
export interface ReplyAttempt {
  attemptId: string
  messageId: string
  /** Carries the model to which the request goes. */
  thread: Omit<Thread, 'position'>
  turn: Turn
  /** The attempts of one turn share it. */
  readContent: ContentReader
  /** For Retry and Regenerate: the earlier reply, which returns if this attempt has no answer. */
  replacedReply: Message | null
}

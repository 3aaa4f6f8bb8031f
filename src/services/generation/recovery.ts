import { findReplacedReply, listPendingMessages } from '@/database/message-repository'

import type { Services } from '../services'
import { saveReply } from './save-reply'

/**
 * Turns each reply that an earlier launch left pending into an error with its checkpointed text.
 * A Retry or Regenerate that had no text yet gives way to the reply that it was replacing.
 */
export async function recoverInterruptedReplies(services: Services): Promise<void> {
  for (const { turn, message } of await services.database.read(listPendingMessages)) {
    const { threadId, providerId, modelId } = message
    const attempt = {
      attemptId: message.attemptId ?? message.id,
      messageId: message.id,
      thread: { id: threadId, conversationId: turn.conversationId, providerId, modelId },
    }
    const interruptedReply = {
      ...message,
      status: 'error' as const,
      errorKind: 'interrupted' as const,
    }
    const replacedReply =
      message.text === ''
        ? await services.database.read((session) => findReplacedReply(session, message.id))
        : null
    await saveReply(services, attempt, replacedReply ?? interruptedReply, message)
  }
}

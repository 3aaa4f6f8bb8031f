import { updateMessage } from '@/database/message-repository'
import type { Message, ReplyMetrics } from '@/domain/message'
import { normalizeSearchText } from '@/domain/search-text'

import { invalidateConversation } from '../query-keys'
import type { Services } from '../services'
import { forgetLiveReply, publishLiveReply } from './live-replies'
import type { ReplyAttempt } from './reply-attempt'
import { recordUsage } from './usage-recording'

export type ReplyResult = Partial<Message> & Pick<Message, 'text' | 'reasoningText'>

/**
 * Writes the final reply and the attempt's usage record in one transaction. If that fails, the
 * reply stays on screen with a `retrySave`, so that a paid answer is not lost to a full disk.
 */
export async function saveReply(
  services: Services,
  { attemptId, messageId, thread }: Pick<ReplyAttempt, 'attemptId' | 'messageId' | 'thread'>,
  result: ReplyResult,
  consumed: ReplyMetrics,
): Promise<void> {
  const { conversationId } = thread
  const at = services.dependencies.getTime()

  async function writeResult(): Promise<void> {
    await services.database.write(async (session) => {
      const searchText = normalizeSearchText(result.text)
      await updateMessage(session, messageId, { ...result, searchText })
      const attempt = { attemptId, conversationId, kind: 'chat' as const, model: thread, at }
      await recordUsage(session, attempt, consumed)
    })
    await invalidateConversation(services, conversationId, [thread.id])
    forgetLiveReply(services, messageId)
  }

  publishLiveReply(services, messageId, { content: result, state: result })
  try {
    await writeResult()
  } catch {
    publishLiveReply(services, messageId, {
      state: { ...result, threadId: thread.id, status: 'error', errorKind: 'storage_failed' },
      retrySave: writeResult,
    })
  }
}

/** Repeats each final write that failed. Rejects if the storage still refuses it. */
export async function saveUnsavedReplies(services: Services): Promise<void> {
  for (const liveReply of Object.values(services.liveReplies.getState())) {
    await liveReply.retrySave?.()
  }
}

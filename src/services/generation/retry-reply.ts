import { findThread } from '@/database/conversation-repository'
import type { Session } from '@/database/database'
import { findMessage, updateMessage } from '@/database/message-repository'
import { hasContent } from '@/domain/history'
import { EMPTY_METRICS } from '@/domain/message'

import { createContentReader } from '../attachments/content-reader'
import { assertOnline } from '../connectivity'
import { invalidateConversation } from '../query-keys'
import type { Services } from '../services'
import { runTask } from '../tasks'
import { generateReply } from './generate-reply'
import type { ReplyAttempt } from './reply-attempt'

/** Sets the reply to `queued` for the thread's current model. */
async function requeueReply(
  { dependencies }: Services,
  session: Session,
  messageId: string,
): Promise<ReplyAttempt | undefined> {
  const found = await findMessage(session, messageId)
  const thread = found && (await findThread(session, found.message.threadId))
  if (!found || !thread) return undefined

  const { turn, message } = found
  const attemptId = dependencies.createId()
  const replacedReply = message.status !== 'error' || hasContent(message) ? message : null
  await updateMessage(session, messageId, {
    ...EMPTY_METRICS,
    replacedReply,
    text: '',
    reasoningText: '',
    searchText: '',
    status: 'queued',
    attemptId,
    providerId: thread.providerId,
    modelId: thread.modelId,
    finishReason: null,
    errorKind: null,
    errorMessage: null,
    retryAt: null,
    omittedFileCount: 0,
  })
  return {
    attemptId,
    messageId,
    thread,
    turn,
    readContent: createContentReader(dependencies.fileStorage),
    replacedReply,
  }
}

/**
 * Retries a failed reply or regenerates a finished one, and resolves when the new attempt ends.
 * A reply that only failed to save is saved again instead.
 */
export async function retryReply(
  services: Services,
  conversationId: string,
  messageId: string,
): Promise<void> {
  const retrySave = services.liveReplies.getState()[messageId]?.retrySave
  if (retrySave) return retrySave()
  assertOnline(services)

  await runTask(services, { id: messageId, conversationId, kind: 'reply' }, async (stopSignal) => {
    const attempt = await services.database.write((session) =>
      requeueReply(services, session, messageId),
    )
    if (!attempt) return
    await invalidateConversation(services, conversationId, [attempt.thread.id])
    await generateReply(services, attempt, stopSignal)
  })
}

import { findThread, updatePreferredMessage } from '@/database/conversation-repository'
import type { Session } from '@/database/database'
import { findMessage, updateMessage } from '@/database/message-repository'
import { EMPTY_METRICS } from '@/domain/message'

import { createContentReader } from '../attachments/content-reader'
import { invalidateConversation } from '../query-keys'
import type { Services } from '../services'
import { runTask } from '../tasks'
import { generateReply } from './generate-reply'
import type { ReplyAttempt } from './reply-attempt'
import { assertOnline } from './usable-model'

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
  const isRegeneration = message.status !== 'error'
  await updateMessage(session, messageId, {
    ...EMPTY_METRICS,
    // A regenerated reply keeps its text in the row until new text replaces it.
    ...(isRegeneration ? {} : { text: '', reasoningText: '', searchText: '' }),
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
  if (turn.preferredMessageId === messageId) await updatePreferredMessage(session, turn.id, null)
  return {
    attemptId,
    messageId,
    thread,
    turn,
    readContent: createContentReader(dependencies.fileStorage),
    earlierImages: message.attachments,
    replacedReply: isRegeneration ? message : undefined,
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

import {
  findLatestTurn,
  insertConversation,
  insertTurn,
  listThreads,
  updateConversation,
} from '@/database/conversation-repository'
import type { Session } from '@/database/database'
import { deleteDraft } from '@/database/draft-repository'
import { insertMessages, replaceAttachments } from '@/database/message-repository'
import type { ConversationMode, Draft } from '@/domain/conversation'
import type { ModelRef } from '@/domain/model'
import { assertPromptSendable } from '@/domain/prompt-rules'
import { RefusalError } from '@/domain/refusal-error'
import { normalizeSearchText } from '@/domain/search-text'
import { deriveTitle } from '@/domain/title'

import { createContentReader } from '../attachments/content-reader'
import { dismissImportFailures, selectImports } from '../attachments/draft-attachments'
import { assertOnline } from '../connectivity'
import { forgetDraft } from '../drafts'
import { invalidateConversation } from '../query-keys'
import type { Services } from '../services'
import { isReplyTask, runTask, stopTasks } from '../tasks'
import { generateReply } from './generate-reply'
import type { ReplyAttempt } from './reply-attempt'
import { saveUnsavedReplies } from './save-reply'

async function createConversation(
  { dependencies }: Services,
  session: Session,
  { conversationId, text, attachments, instructions }: Draft,
  mode: ConversationMode,
  models: readonly ModelRef[],
): Promise<void> {
  const now = dependencies.getTime()
  const title = deriveTitle(text, attachments)
  await insertConversation(
    session,
    { id: conversationId, title, mode, instructions, createdAt: now, updatedAt: now },
    models.map(({ providerId, modelId }, position) => ({
      id: dependencies.createId(),
      conversationId,
      providerId,
      modelId,
      position,
    })),
  )
}

/** Writes a copy of the prompt and a `queued` reply to each thread. */
async function appendTurn(
  { dependencies: { createId, getTime, fileStorage } }: Services,
  session: Session,
  { conversationId, text, attachments }: Draft,
): Promise<ReplyAttempt[]> {
  const createdAt = getTime()
  const previousTurn = await findLatestTurn(session, conversationId)
  const position = previousTurn ? previousTurn.position + 1 : 0
  const turn = { id: createId(), conversationId, position, preferredMessageId: null }
  await insertTurn(session, turn)
  await updateConversation(session, conversationId, { updatedAt: createdAt })

  const readContent = createContentReader(fileStorage)
  const attempts: ReplyAttempt[] = []
  for (const thread of await listThreads(session, conversationId)) {
    const { id: threadId, providerId, modelId } = thread
    const shared = { threadId, providerId, modelId, promptGroupId: turn.id, createdAt }
    const searchText = thread.position === 0 ? normalizeSearchText(text) : ''
    const [promptId, messageId, attemptId] = [createId(), createId(), createId()]
    await insertMessages(session, [
      { ...shared, id: promptId, role: 'user', status: 'done', text, searchText },
      { ...shared, id: messageId, role: 'assistant', status: 'queued', attemptId },
    ])
    await replaceAttachments(session, promptId, attachments)
    attempts.push({ attemptId, messageId, thread, turn, readContent, replacedReply: null })
  }
  return attempts
}

function assertImportsFinished(services: Services, conversationId: string): void {
  if (selectImports(services.attachments.imports.getState(), conversationId).length === 0) return
  throw new RefusalError(
    `conversationId ${conversationId} has an import in progress`,
    'A file is still being attached. Send again in a moment.',
  )
}

/**
 * Sends the draft to every thread, and resolves once the prompt is stored; the replies continue as
 * tasks. `models` become the threads of a new conversation. On a rejection the draft is kept.
 */
export async function submitPrompt(
  services: Services,
  draft: Draft,
  models: readonly ModelRef[],
): Promise<void> {
  const { conversationId, newConversationMode } = draft
  if (services.tasks.getState().some((task) => isReplyTask(task, conversationId))) return
  assertImportsFinished(services, conversationId)
  assertPromptSendable(draft, models)
  assertOnline(services)

  const identity = { conversationId, kind: 'reply' as const }
  await runTask(services, { ...identity, id: conversationId }, async () => {
    await saveUnsavedReplies(services)
    const attempts = await services.database.write(async (session) => {
      if (newConversationMode) {
        await createConversation(services, session, draft, newConversationMode, models)
      }
      await deleteDraft(session, conversationId)
      return appendTurn(services, session, { ...draft, text: draft.text.trim() })
    })
    forgetDraft(services, conversationId)
    dismissImportFailures(services, conversationId)
    const threadIds = attempts.map((attempt) => attempt.thread.id)
    const invalidation = invalidateConversation(services, conversationId, threadIds)
    for (const attempt of attempts) {
      void runTask(services, { ...identity, id: attempt.messageId }, (stopSignal) =>
        generateReply(services, attempt, stopSignal),
      )
    }
    await invalidation
  })
}

export function stopReplies(services: Services, conversationId: string): Promise<void> {
  return stopTasks(services, (task) => isReplyTask(task, conversationId))
}

export function stopReply(services: Services, messageId: string): Promise<void> {
  return stopTasks(services, (task) => task.id === messageId)
}

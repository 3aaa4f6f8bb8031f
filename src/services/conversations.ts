import {
  deleteConversationRows,
  findConversation,
  findLatestTurn,
  listThreads,
  updateConversation,
  updatePreferredMessage,
  updateThreadModel,
} from '@/database/conversation-repository'
import { deleteDraft } from '@/database/draft-repository'
import { clearRetryDelays, listTurnExchanges } from '@/database/message-repository'
import { countUnpricedRequests, sumConversationCost } from '@/database/usage-repository'
import { getConversationDirectory } from '@/domain/attachment'
import type { Conversation, Exchange, Thread, Turn } from '@/domain/conversation'
import type { Cost } from '@/domain/cost'
import { isSameModel, type ModelRef } from '@/domain/model'
import { parseTitle } from '@/domain/title'

import { forgetDraft } from './drafts'
import { forgetLiveReplies } from './generation/live-replies'
import { invalidateConversation } from './query-keys'
import type { Services } from './services'
import { stopTasks } from './tasks'

export interface ConversationDetail {
  conversation: Conversation
  threads: Thread[]
  latestTurn: Turn
  /** The latest turn in each thread, in the order of `threads`. */
  latestExchanges: Exchange[]
  /** The sum of the usage records, so it includes retries, regenerations and syntheses. */
  totalCost: Cost
  /** The requests that count as 0 in `totalCost`. */
  unpricedRequestCount: number
}

/** Resolves to null until the conversation's first prompt is sent. */
export function loadConversation(
  services: Services,
  conversationId: string,
): Promise<ConversationDetail | null> {
  return services.database.read(async (session) => {
    const conversation = await findConversation(session, conversationId)
    const latestTurn = await findLatestTurn(session, conversationId)
    if (!conversation || !latestTurn) return null
    return {
      conversation,
      latestTurn,
      threads: await listThreads(session, conversationId),
      latestExchanges: await listTurnExchanges(session, latestTurn.id),
      totalCost: await sumConversationCost(session, conversationId),
      unpricedRequestCount: await countUnpricedRequests(session, conversationId),
    }
  })
}

export async function renameConversation(
  services: Services,
  conversationId: string,
  typedTitle: string,
): Promise<void> {
  const title = parseTitle(typedTitle)
  await services.database.write((session) => updateConversation(session, conversationId, { title }))
  await invalidateConversation(services, conversationId)
}

export async function saveInstructions(
  services: Services,
  conversationId: string,
  instructions: string,
): Promise<void> {
  await services.database.write((session) =>
    updateConversation(session, conversationId, { instructions }),
  )
  await invalidateConversation(services, conversationId)
}

export async function changeThreadModel(
  services: Services,
  thread: Thread,
  model: ModelRef,
): Promise<void> {
  if (isSameModel(thread, model)) return
  await services.database.write(async (session) => {
    await updateThreadModel(session, thread.id, model)
    // A rate limit's delay does not apply to a retry that goes to another model.
    await clearRetryDelays(session, thread.id)
  })
  await invalidateConversation(services, thread.conversationId, [thread.id])
}

/** Marks the reply as the best of its turn, or removes the mark if it has it. */
export async function togglePreferredReply(
  services: Services,
  { turn, reply }: Exchange,
): Promise<void> {
  const preferredMessageId = turn.preferredMessageId === reply.id ? null : reply.id
  const threads = await services.database.write(async (session) => {
    await updatePreferredMessage(session, turn.id, preferredMessageId)
    return listThreads(session, turn.conversationId)
  })
  const threadIds = threads.map((thread) => thread.id)
  await invalidateConversation(services, turn.conversationId, threadIds)
}

/** Stops the conversation's requests first, so that the tokens they consumed are recorded. */
export async function deleteConversation(
  services: Services,
  conversationId: string,
): Promise<void> {
  await stopTasks(services, (task) => task.conversationId === conversationId)
  const threads = await services.database.write(async (session) => {
    const deletedThreads = await listThreads(session, conversationId)
    await deleteDraft(session, conversationId)
    await deleteConversationRows(session, conversationId)
    return deletedThreads
  })
  forgetDraft(services, conversationId)
  forgetLiveReplies(services, threads)
  await invalidateConversation(services, conversationId)
  await services.dependencies.fileStorage.deleteDirectory(getConversationDirectory(conversationId))
  await services.dependencies.documentWriter.deleteDocuments()
}

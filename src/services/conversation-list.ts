import {
  buildOlderThanCondition,
  listConversationSummaries,
} from '@/database/conversation-list-repository'
import type { ConversationCursor, ConversationSummary } from '@/domain/conversation-summary'

import type { Services } from './services'

export const CONVERSATION_PAGE_SIZE = 40

interface ConversationPage {
  conversations: ConversationSummary[]
  /** Null on the last page. */
  nextCursor: ConversationCursor | null
}

/** Resolves to the conversations older than `cursor`, or to the newest ones if it is null. */
export async function loadConversationPage(
  services: Services,
  cursor: ConversationCursor | null,
): Promise<ConversationPage> {
  const condition = cursor ? buildOlderThanCondition(cursor) : undefined
  const conversations = await services.database.read((session) =>
    listConversationSummaries(session, condition, CONVERSATION_PAGE_SIZE),
  )
  const lastRow = conversations[CONVERSATION_PAGE_SIZE - 1]
  return {
    conversations,
    nextCursor: lastRow ? { updatedAt: lastRow.updatedAt, id: lastRow.id } : null,
  }
}

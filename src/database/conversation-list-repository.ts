import { desc, inArray, type SQL, sql } from 'drizzle-orm'

import type { ConversationCursor, ConversationSummary } from '@/domain/conversation-summary'
import { sumCosts } from '@/domain/cost'

import type { Session } from './database'
import { conversations, threads, usageRecords } from './schema'
import { COST_TOTAL_COLUMNS } from './usage-repository'

export const NEWEST_FIRST = [desc(conversations.updatedAt), desc(conversations.id)]

/** A row-value comparison, which SQLite answers with a seek in `conversations_by_update`. */
export function buildOlderThanCondition(cursor: ConversationCursor): SQL {
  return sql`(${conversations.updatedAt}, ${conversations.id}) < (${cursor.updatedAt}, ${cursor.id})`
}

/** Resolves to the newest `rowCount` conversations that satisfy `condition`, newest first. */
export async function listConversationSummaries(
  session: Session,
  condition: SQL | undefined,
  rowCount: number,
): Promise<ConversationSummary[]> {
  const { id, title, mode, updatedAt } = conversations
  const rows = await session
    .select({ id, title, mode, updatedAt })
    .from(conversations)
    .where(condition)
    .orderBy(...NEWEST_FIRST)
    .limit(rowCount)
  if (rows.length === 0) return []

  const ids = rows.map((row) => row.id)
  const threadRows = await session
    .select({ conversationId: threads.conversationId, providerId: threads.providerId })
    .from(threads)
    .where(inArray(threads.conversationId, ids))
    .orderBy(threads.position)
  const costRows = await session
    .select({ conversationId: usageRecords.conversationId, cost: COST_TOTAL_COLUMNS })
    .from(usageRecords)
    .where(inArray(usageRecords.conversationId, ids))
    .groupBy(usageRecords.conversationId)

  return rows.map((row) => ({
    ...row,
    providerIds: threadRows
      .filter((thread) => thread.conversationId === row.id)
      .map((thread) => thread.providerId),
    totalCost: costRows.find((total) => total.conversationId === row.id)?.cost ?? sumCosts([]),
  }))
}

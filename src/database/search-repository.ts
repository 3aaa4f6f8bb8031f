import { and, between, desc, eq, inArray, type SQL, sql } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'

import type { ConversationCursor, ConversationSummary } from '@/domain/conversation-summary'
import type { Message } from '@/domain/message'

import {
  buildOlderThanCondition,
  listConversationSummaries,
  NEWEST_FIRST,
} from './conversation-list-repository'
import type { Session } from './database'
import { conversations, messages, threads } from './schema'

/** The number of rows that one batch reads, which bounds the time that it holds the database. */
export const SEARCH_BATCH_SIZE = 1000

/** Ascends in the order of insertion. */
const MESSAGE_ROW_ID = sql<number>`${messages}.rowid`

export interface MessageHit {
  rowId: number
  messageId: string
  conversationId: string
}

/** Unlike LIKE, `instr` has no wildcard characters. */
function buildContainsCondition(column: SQLiteColumn, normalizedQuery: string): SQL {
  return sql`instr(${column}, ${normalizedQuery}) > 0`
}

function buildNotOlderThanCondition(cursor: ConversationCursor): SQL {
  return sql`(${conversations.updatedAt}, ${conversations.id}) >= (${cursor.updatedAt}, ${cursor.id})`
}

/** Reads one batch of titles older than `cursor`. `nextCursor` is null after the last batch. */
export async function scanTitles(
  session: Session,
  normalizedQuery: string,
  cursor: ConversationCursor | null,
  maxMatchCount: number,
): Promise<{ matches: ConversationSummary[]; nextCursor: ConversationCursor | null }> {
  const startCondition = cursor ? buildOlderThanCondition(cursor) : undefined
  const batchEnd = await session
    .select({ updatedAt: conversations.updatedAt, id: conversations.id })
    .from(conversations)
    .where(startCondition)
    .orderBy(...NEWEST_FIRST)
    .limit(1)
    .offset(SEARCH_BATCH_SIZE - 1)
    .get()
  const condition = and(
    startCondition,
    batchEnd && buildNotOlderThanCondition(batchEnd),
    buildContainsCondition(conversations.searchText, normalizedQuery),
  )
  const matches = await listConversationSummaries(session, condition, maxMatchCount)
  return { matches, nextCursor: matches[maxMatchCount - 1] ?? batchEnd ?? null }
}

/** Resolves to 0 if there is no message. */
export async function findLastMessageRowId(session: Session): Promise<number> {
  const row = await session
    .select({ rowId: sql<number | null>`max(${MESSAGE_ROW_ID})` })
    .from(messages)
    .get()
  return row?.rowId ?? 0
}

/** Resolves to the matches in the batch that ends at `lastRowId`, newest first. */
export function scanMessages(
  session: Session,
  normalizedQuery: string,
  lastRowId: number,
): Promise<MessageHit[]> {
  return session
    .select({
      rowId: MESSAGE_ROW_ID,
      messageId: messages.id,
      conversationId: threads.conversationId,
    })
    .from(messages)
    .innerJoin(threads, eq(threads.id, messages.threadId))
    .where(
      and(
        between(MESSAGE_ROW_ID, lastRowId - SEARCH_BATCH_SIZE + 1, lastRowId),
        buildContainsCondition(messages.searchText, normalizedQuery),
      ),
    )
    .orderBy(desc(MESSAGE_ROW_ID))
}

/** Resolves to the conversation of each hit, in the order of `hits`. */
export async function loadHitConversations(
  session: Session,
  hits: readonly MessageHit[],
): Promise<{ conversation: ConversationSummary; messageId: string }[]> {
  if (hits.length === 0) return []
  const conversationIds = hits.map((hit) => hit.conversationId)
  const summaries = await listConversationSummaries(
    session,
    inArray(conversations.id, conversationIds),
    hits.length,
  )
  return hits.flatMap(({ conversationId, messageId }) => {
    const conversation = summaries.find((summary) => summary.id === conversationId)
    return conversation ? [{ conversation, messageId }] : []
  })
}

export function findMessageText(
  session: Session,
  messageId: string,
): Promise<Pick<Message, 'role' | 'text'> | undefined> {
  return session
    .select({ role: messages.role, text: messages.text })
    .from(messages)
    .where(eq(messages.id, messageId))
    .get()
}

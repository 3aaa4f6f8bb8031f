import type { Session } from '@/database/database'
import {
  findLastMessageRowId,
  findMessageText,
  loadHitConversations,
  type MessageHit,
  scanMessages,
  scanTitles,
  SEARCH_BATCH_SIZE,
} from '@/database/search-repository'
import type { ConversationCursor, ConversationSummary } from '@/domain/conversation-summary'
import { createSnippet, type SearchSnippet } from '@/domain/search-snippet'
import { normalizeSearchText } from '@/domain/search-text'

import type { Services } from './services'

const MAX_PAGE_SIZE = 20

export interface SearchResult {
  conversation: ConversationSummary
  /** Absent if the title matches. */
  messageMatch?: { messageId: string; snippet: SearchSnippet }
}

type ScanPosition =
  | { phase: 'titles'; olderThan: ConversationCursor | null }
  | { phase: 'messages'; lastRowId: number }

export interface SearchCursor {
  position: ScanPosition
  /** The conversations on earlier pages. Each conversation is listed once. */
  listedIds: string[]
}

interface SearchMatch {
  conversation: ConversationSummary
  /** Absent if the title matches. */
  messageId?: string
}

interface SearchBatch {
  matches: SearchMatch[]
  nextPosition: ScanPosition | null
}

interface SearchPage {
  results: SearchResult[]
  /** Null once every title and message has been read. */
  nextCursor: SearchCursor | null
}

export const FIRST_SEARCH_CURSOR: SearchCursor = {
  position: { phase: 'titles', olderThan: null },
  listedIds: [],
}

/** Returns an empty string if `typedQuery` has nothing to search for. */
export function normalizeSearchQuery(typedQuery: string): string {
  return normalizeSearchText(typedQuery).trim()
}

async function searchTitleBatch(
  session: Session,
  query: string,
  olderThan: ConversationCursor | null,
): Promise<SearchBatch> {
  const { matches, nextCursor } = await scanTitles(session, query, olderThan, MAX_PAGE_SIZE)
  return {
    matches: matches.map((conversation) => ({ conversation })),
    nextPosition: nextCursor
      ? { phase: 'titles', olderThan: nextCursor }
      : { phase: 'messages', lastRowId: await findLastMessageRowId(session) },
  }
}

function selectFirstHitPerConversation(hits: MessageHit[], excludedIds: string[]): MessageHit[] {
  const seenIds = new Set(excludedIds)
  return hits.filter(({ conversationId }) => {
    const isFirst = !seenIds.has(conversationId)
    seenIds.add(conversationId)
    return isFirst
  })
}

async function searchMessageBatch(
  session: Session,
  query: string,
  lastRowId: number,
  listedIds: string[],
): Promise<SearchBatch> {
  const hits = selectFirstHitPerConversation(
    await scanMessages(session, query, lastRowId),
    listedIds,
  )
  const matches = await loadHitConversations(session, hits.slice(0, MAX_PAGE_SIZE))
  const nextRowId = hits[MAX_PAGE_SIZE]?.rowId ?? lastRowId - SEARCH_BATCH_SIZE
  return {
    matches,
    nextPosition: nextRowId > 0 ? { phase: 'messages', lastRowId: nextRowId } : null,
  }
}

/** One read for each message, so that the JavaScript thread takes input between two snippets. */
async function loadResults(
  services: Services,
  matches: SearchMatch[],
  query: string,
): Promise<SearchResult[]> {
  const results: SearchResult[] = []
  for (const { conversation, messageId } of matches) {
    if (!messageId) {
      results.push({ conversation })
      continue
    }
    const message = await services.database.read((session) => findMessageText(session, messageId))
    const snippet =
      message &&
      createSnippet({ text: message.text, isMarkdown: message.role === 'assistant' }, query)
    if (snippet) results.push({ conversation, messageMatch: { messageId, snippet } })
  }
  return results
}

/**
 * Searches titles and then messages, newest first, until a batch has results or `signal` aborts.
 * Each batch is a separate read, so other database work runs between two batches.
 */
export async function searchConversations(
  services: Services,
  normalizedQuery: string,
  cursor: SearchCursor,
  signal: AbortSignal,
): Promise<SearchPage> {
  const { position, listedIds } = cursor
  const { matches, nextPosition } = await services.database.read((session) =>
    position.phase === 'titles'
      ? searchTitleBatch(session, normalizedQuery, position.olderThan)
      : searchMessageBatch(session, normalizedQuery, position.lastRowId, listedIds),
  )
  const results = await loadResults(services, matches, normalizedQuery)
  const nextCursor = nextPosition && {
    position: nextPosition,
    listedIds: [...listedIds, ...results.map((result) => result.conversation.id)],
  }
  if (results.length > 0 || !nextCursor || signal.aborted) return { results, nextCursor }
  return searchConversations(services, normalizedQuery, nextCursor, signal)
}

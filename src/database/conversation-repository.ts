import { desc, eq, getTableColumns } from 'drizzle-orm'

import type { Conversation, Thread, Turn } from '@/domain/conversation'
import type { ModelRef } from '@/domain/model'
import { normalizeSearchText } from '@/domain/search-text'

import type { Session } from './database'
import { conversations, threads, turns } from './schema'

export function findConversation(session: Session, id: string): Promise<Conversation | undefined> {
  const { searchText, ...columns } = getTableColumns(conversations)
  return session.select(columns).from(conversations).where(eq(conversations.id, id)).get()
}

export async function insertConversation(
  session: Session,
  conversation: Conversation,
  conversationThreads: Thread[],
): Promise<void> {
  const searchText = normalizeSearchText(conversation.title)
  await session.insert(conversations).values({ ...conversation, searchText })
  await session.insert(threads).values(conversationThreads)
}

export async function updateConversation(
  session: Session,
  id: string,
  changes: Partial<Pick<Conversation, 'title' | 'instructions' | 'updatedAt'>>,
): Promise<void> {
  const searchText = changes.title && normalizeSearchText(changes.title)
  await session
    .update(conversations)
    .set({ ...changes, searchText })
    .where(eq(conversations.id, id))
}

/** Cascades to threads, turns, messages, attachments and syntheses. Usage records remain. */
export async function deleteConversationRows(session: Session, id: string): Promise<void> {
  await session.delete(conversations).where(eq(conversations.id, id))
}

export function listThreads(session: Session, conversationId: string): Promise<Thread[]> {
  return session
    .select()
    .from(threads)
    .where(eq(threads.conversationId, conversationId))
    .orderBy(threads.position)
}

export function findThread(session: Session, id: string): Promise<Thread | undefined> {
  return session.select().from(threads).where(eq(threads.id, id)).get()
}

export async function updateThreadModel(
  session: Session,
  id: string,
  { providerId, modelId }: ModelRef,
): Promise<void> {
  await session.update(threads).set({ providerId, modelId }).where(eq(threads.id, id))
}

export function findTurn(session: Session, id: string): Promise<Turn | undefined> {
  return session.select().from(turns).where(eq(turns.id, id)).get()
}

export function findLatestTurn(
  session: Session,
  conversationId: string,
): Promise<Turn | undefined> {
  return session
    .select()
    .from(turns)
    .where(eq(turns.conversationId, conversationId))
    .orderBy(desc(turns.position))
    .limit(1)
    .get()
}

export async function insertTurn(session: Session, turn: Turn): Promise<void> {
  await session.insert(turns).values(turn)
}

export async function updatePreferredMessage(
  session: Session,
  turnId: string,
  preferredMessageId: string | null,
): Promise<void> {
  await session.update(turns).set({ preferredMessageId }).where(eq(turns.id, turnId))
}

export async function clearPreference(session: Session, messageId: string): Promise<void> {
  await session
    .update(turns)
    .set({ preferredMessageId: null })
    .where(eq(turns.preferredMessageId, messageId))
}

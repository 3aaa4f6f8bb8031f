import { and, desc, eq, getTableColumns, gte, inArray, isNotNull, lte, type SQL } from 'drizzle-orm'

import type { Attachment } from '@/domain/attachment'
import type { Exchange, Thread, Turn } from '@/domain/conversation'
import type { Message } from '@/domain/message'
import type { TurnRange } from '@/domain/turn-window'

import type { Session } from './database'
import { attachments, messages, threads, turns } from './schema'

type MessageRow = typeof messages.$inferInsert

const { searchText, replacedReply, ...MESSAGE_COLUMNS } = getTableColumns(messages)

/** `condition` may refer to `messages` and `turns`. */
async function selectMessages(
  session: Session,
  condition: SQL | undefined,
): Promise<{ turn: Turn; message: Message }[]> {
  const rows = await session
    .select({ turn: turns, message: MESSAGE_COLUMNS })
    .from(turns)
    .innerJoin(messages, eq(messages.promptGroupId, turns.id))
    .innerJoin(threads, eq(threads.id, messages.threadId))
    .where(condition)
    .orderBy(turns.position, threads.position)
  const { messageId, position, ...attachmentColumns } = getTableColumns(attachments)
  const attachmentRows = await session
    .select({ messageId, attachment: attachmentColumns })
    .from(turns)
    .innerJoin(messages, eq(messages.promptGroupId, turns.id))
    .innerJoin(attachments, eq(messageId, messages.id))
    .where(condition)
    .orderBy(position)

  const attachmentsByMessage = new Map<string, Attachment[]>()
  for (const row of attachmentRows) {
    const siblings = attachmentsByMessage.get(row.messageId) ?? []
    attachmentsByMessage.set(row.messageId, [...siblings, row.attachment])
  }
  return rows.map(({ turn, message }) => ({
    turn,
    message: { ...message, attachments: attachmentsByMessage.get(message.id) ?? [] },
  }))
}

/** Resolves in the order of turn position, then thread position. */
async function selectExchanges(session: Session, condition: SQL | undefined): Promise<Exchange[]> {
  const rows = await selectMessages(session, condition)
  const prompts = rows.filter(({ message }) => message.role === 'user')
  const replies = rows.filter(({ message }) => message.role === 'assistant')
  // A turn has exactly one prompt and one reply in each thread, so the two lists align.
  return prompts.flatMap(({ turn, message: prompt }, index) => {
    const reply = replies[index]?.message
    return reply ? [{ turn, prompt, reply }] : []
  })
}

export function listThreadExchanges(
  session: Session,
  thread: Pick<Thread, 'id' | 'conversationId'>,
  range: TurnRange = { first: 0 },
): Promise<Exchange[]> {
  return selectExchanges(
    session,
    and(
      eq(turns.conversationId, thread.conversationId),
      gte(turns.position, range.first),
      range.last === undefined ? undefined : lte(turns.position, range.last),
      eq(messages.threadId, thread.id),
    ),
  )
}

export function listTurnExchanges(session: Session, turnId: string): Promise<Exchange[]> {
  return selectExchanges(session, eq(turns.id, turnId))
}

export async function findMessage(
  session: Session,
  id: string,
): Promise<{ turn: Turn; message: Message } | undefined> {
  const [row] = await selectMessages(session, eq(messages.id, id))
  return row
}

export function listPendingMessages(session: Session): Promise<{ turn: Turn; message: Message }[]> {
  return selectMessages(session, inArray(messages.status, ['queued', 'streaming']))
}

/** Resolves to the size of the thread's history, as its latest measured request reported it. */
export async function countHistoryTokens(session: Session, thread: Thread): Promise<number> {
  const { inputTokens, outputTokens, reasoningTokens } = messages
  const reply = await session
    .select({ inputTokens, outputTokens, reasoningTokens })
    .from(turns)
    .innerJoin(messages, eq(messages.promptGroupId, turns.id))
    .where(
      and(
        eq(turns.conversationId, thread.conversationId),
        eq(messages.threadId, thread.id),
        isNotNull(inputTokens),
      ),
    )
    .orderBy(desc(turns.position))
    .limit(1)
    .get()
  return (reply?.inputTokens ?? 0) + (reply?.outputTokens ?? 0) - (reply?.reasoningTokens ?? 0)
}

export async function findReplacedReply(session: Session, id: string): Promise<Message | null> {
  const row = await session
    .select({ replacedReply })
    .from(messages)
    .where(eq(messages.id, id))
    .get()
  return row?.replacedReply ?? null
}

export async function clearRetryDelays(session: Session, threadId: string): Promise<void> {
  await session
    .update(messages)
    .set({ retryAt: null })
    .where(and(eq(messages.threadId, threadId), isNotNull(messages.retryAt)))
}

export async function insertMessages(session: Session, rows: MessageRow[]): Promise<void> {
  await session.insert(messages).values(rows)
}

export async function updateMessage(
  session: Session,
  id: string,
  changes: Partial<MessageRow>,
): Promise<void> {
  await session.update(messages).set(changes).where(eq(messages.id, id))
}

export async function replaceAttachments(
  session: Session,
  messageId: string,
  messageAttachments: readonly Attachment[],
): Promise<void> {
  await session.delete(attachments).where(eq(attachments.messageId, messageId))
  if (messageAttachments.length === 0) return
  await session
    .insert(attachments)
    .values(messageAttachments.map((file, position) => ({ ...file, messageId, position })))
}

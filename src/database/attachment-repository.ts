import { and, eq, inArray, min } from 'drizzle-orm'

import { MIME_TYPES } from '@/domain/attachment'

import type { Session } from './database'
import { attachments, messages, turns } from './schema'

/** Resolves to the path of each file that a message of these conversations refers to. */
export async function listAttachmentPaths(
  session: Session,
  conversationIds: string[],
): Promise<string[]> {
  const rows = await session
    .selectDistinct({ localPath: attachments.localPath })
    .from(turns)
    .innerJoin(messages, eq(messages.promptGroupId, turns.id))
    .innerJoin(attachments, eq(attachments.messageId, messages.id))
    .where(inArray(turns.conversationId, conversationIds))
  return rows.map((row) => row.localPath)
}

/** Resolves to the position of the thread's first turn with a PDF, or null if it has none. */
export async function findFirstPdfPosition(
  session: Session,
  threadId: string,
): Promise<number | null> {
  const row = await session
    .select({ position: min(turns.position) })
    .from(messages)
    .innerJoin(attachments, eq(attachments.messageId, messages.id))
    .innerJoin(turns, eq(turns.id, messages.promptGroupId))
    .where(and(eq(messages.threadId, threadId), eq(attachments.mimeType, MIME_TYPES.pdf)))
    .get()
  return row?.position ?? null
}

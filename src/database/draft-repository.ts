import { eq } from 'drizzle-orm'

import type { Draft } from '@/domain/conversation'

import type { Session } from './database'
import { drafts } from './schema'

export function listDrafts(session: Session): Promise<Draft[]> {
  return session.select().from(drafts)
}

export async function upsertDraft(session: Session, draft: Draft): Promise<void> {
  await session
    .insert(drafts)
    .values(draft)
    .onConflictDoUpdate({ target: drafts.conversationId, set: draft })
}

export async function deleteDraft(session: Session, conversationId: string): Promise<void> {
  await session.delete(drafts).where(eq(drafts.conversationId, conversationId))
}

import { eq } from 'drizzle-orm'

import type { Synthesis } from '@/domain/synthesis'

import type { Session } from './database'
import { syntheses } from './schema'

export function findSynthesis(session: Session, turnId: string): Promise<Synthesis | undefined> {
  return session.select().from(syntheses).where(eq(syntheses.promptGroupId, turnId)).get()
}

export function listSyntheses(session: Session, conversationId: string): Promise<Synthesis[]> {
  return session
    .select()
    .from(syntheses)
    .where(eq(syntheses.conversationId, conversationId))
    .orderBy(syntheses.createdAt)
}

export async function listSynthesisedTurnIds(
  session: Session,
  conversationId: string,
): Promise<string[]> {
  const rows = await session
    .select({ turnId: syntheses.promptGroupId })
    .from(syntheses)
    .where(eq(syntheses.conversationId, conversationId))
  return rows.map((row) => row.turnId)
}

/** Replaces the earlier synthesis of the same turn, if there is one. */
export async function upsertSynthesis(session: Session, synthesis: Synthesis): Promise<void> {
  await session
    .insert(syntheses)
    .values(synthesis)
    .onConflictDoUpdate({ target: syntheses.promptGroupId, set: synthesis })
}

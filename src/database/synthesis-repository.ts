import { and, count, eq, sql } from 'drizzle-orm'

import type { Synthesis } from '@/domain/synthesis'

import type { Session } from './database'
import { messages, syntheses, turns } from './schema'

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

export interface SynthesisAvailability {
  turnId: string
  doneReplyCount: number
  hasSynthesis: boolean
}

/** Resolves to one entry for each turn of the conversation, without reading any text. */
export function listSynthesisAvailability(
  session: Session,
  conversationId: string,
): Promise<SynthesisAvailability[]> {
  return session
    .select({
      turnId: turns.id,
      doneReplyCount: sql<number>`sum(${messages.status} = 'done')`,
      hasSynthesis: count(syntheses.id).mapWith(Boolean),
    })
    .from(turns)
    .innerJoin(messages, eq(messages.promptGroupId, turns.id))
    .leftJoin(syntheses, eq(syntheses.promptGroupId, turns.id))
    .where(and(eq(turns.conversationId, conversationId), eq(messages.role, 'assistant')))
    .groupBy(turns.id)
}

/** Replaces the earlier synthesis of the same turn, if there is one. */
export async function upsertSynthesis(session: Session, synthesis: Synthesis): Promise<void> {
  await session
    .insert(syntheses)
    .values(synthesis)
    .onConflictDoUpdate({ target: syntheses.promptGroupId, set: synthesis })
}

import { and, desc, eq, gt, isNull, type SQL, sql } from 'drizzle-orm'

import type { Cost } from '@/domain/cost'
import type { ModelRef } from '@/domain/model'
import type { UsageRecord } from '@/domain/usage-record'

import type { Session } from './database'
import { usageRecords } from './schema'

/** The aggregate columns of a `Cost`, by the rules of `sumCosts`. */
export const COST_TOTAL_COLUMNS = {
  costNanoUsd: sql<
    number | null
  >`CASE WHEN count(${usageRecords.id}) = 0 THEN 0 ELSE sum(${usageRecords.costNanoUsd}) END`,
  isUsageEstimated:
    sql`coalesce(max(${usageRecords.isUsageEstimated} AND ${usageRecords.costNanoUsd} IS NOT NULL), 0)`.mapWith(
      Boolean,
    ),
}

/** Replaces the attempt's record if it already has one. */
export async function upsertUsageRecord(session: Session, record: UsageRecord): Promise<void> {
  await session
    .insert(usageRecords)
    .values(record)
    .onConflictDoUpdate({ target: usageRecords.attemptId, set: record })
}

async function sumCostWhere(session: Session, condition: SQL): Promise<Cost> {
  const total = await session.select(COST_TOTAL_COLUMNS).from(usageRecords).where(condition).get()
  return total ?? { costNanoUsd: 0, isUsageEstimated: false }
}

export function sumConversationCost(session: Session, conversationId: string): Promise<Cost> {
  return sumCostWhere(session, eq(usageRecords.conversationId, conversationId))
}

export function countUnpricedRequests(session: Session, conversationId: string): Promise<number> {
  return session.$count(
    usageRecords,
    and(eq(usageRecords.conversationId, conversationId), isNull(usageRecords.costNanoUsd)),
  )
}

export function sumCostAfter(session: Session, startAt: number): Promise<Cost> {
  return sumCostWhere(session, gt(usageRecords.at, startAt))
}

/** Resolves to the output token counts of the model's latest complete chat replies. */
export async function listRecentOutputTokens(
  session: Session,
  model: ModelRef,
  sampleSize: number,
): Promise<number[]> {
  const rows = await session
    .select({ outputTokens: usageRecords.outputTokens })
    .from(usageRecords)
    .where(
      and(
        eq(usageRecords.providerId, model.providerId),
        eq(usageRecords.modelId, model.modelId),
        eq(usageRecords.kind, 'chat'),
        eq(usageRecords.isUsageEstimated, false),
      ),
    )
    .orderBy(desc(usageRecords.id))
    .limit(sampleSize)
  return rows.map((row) => row.outputTokens)
}

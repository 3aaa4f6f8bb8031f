import { and, count, eq, gt, inArray, isNotNull, lte, or, sql, sum } from 'drizzle-orm'

import type { RatedReply } from '@/domain/model-ranking'
import type { ModelUsage } from '@/domain/usage-report'
import type { TimeInterval } from '@/domain/usage-window'

import type { Session } from './database'
import { messages, turns, usageRecords } from './schema'
import { COST_TOTAL_COLUMNS } from './usage-repository'

/** Resolves to one row for each model that has records in `interval`. */
export function sumUsageByModel(session: Session, interval: TimeInterval): Promise<ModelUsage[]> {
  return session
    .select({
      providerId: usageRecords.providerId,
      modelId: usageRecords.modelId,
      ...COST_TOTAL_COLUMNS,
      inputTokens: sum(usageRecords.inputTokens).mapWith(Number),
      outputTokens: sum(usageRecords.outputTokens).mapWith(Number),
      requestCount: count(),
      unpricedRequestCount: sql<number>`count(*) - count(${usageRecords.costNanoUsd})`,
      estimatedRequestCount: sum(usageRecords.isUsageEstimated).mapWith(Number),
    })
    .from(usageRecords)
    .where(and(gt(usageRecords.at, interval.startAt), lte(usageRecords.at, interval.endAt)))
    .groupBy(usageRecords.providerId, usageRecords.modelId)
}

/** Leaves out failed, skipped and pending replies: the user had no answer of theirs to judge. */
export function listRatedReplies(session: Session): Promise<RatedReply[]> {
  const isPreferred = eq(messages.id, turns.preferredMessageId)
  return (
    session
      .select({
        turnId: turns.id,
        providerId: messages.providerId,
        modelId: messages.modelId,
        costNanoUsd: messages.costNanoUsd,
        isUsageEstimated: messages.isUsageEstimated,
        durationMs: messages.durationMs,
        isPreferred: sql`${isPreferred}`.mapWith(Boolean),
      })
      .from(turns)
      // SQLite keeps the table order of a cross join, so it reads only the messages of marked turns.
      .crossJoin(messages)
      .where(
        and(
          isNotNull(turns.preferredMessageId),
          eq(messages.promptGroupId, turns.id),
          eq(messages.role, 'assistant'),
          or(isPreferred, inArray(messages.status, ['done', 'stopped'])),
        ),
      )
  )
}

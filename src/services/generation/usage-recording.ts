import type { Session } from '@/database/database'
import { upsertUsageRecord } from '@/database/usage-repository'
import type { ReplyMetrics } from '@/domain/message'
import type { ModelRef } from '@/domain/model'
import type { UsageRecord } from '@/domain/usage-record'

type Attempt = Pick<UsageRecord, 'attemptId' | 'conversationId' | 'kind' | 'at'> & {
  model: ModelRef
}

/** Writes the attempt's one usage record, unless it consumed no tokens. */
export async function recordUsage(
  session: Session,
  { model, ...attempt }: Attempt,
  { inputTokens, outputTokens, costNanoUsd, isUsageEstimated }: ReplyMetrics,
): Promise<void> {
  if (inputTokens === null || outputTokens === null) return
  await upsertUsageRecord(session, {
    ...attempt,
    providerId: model.providerId,
    modelId: model.modelId,
    inputTokens,
    outputTokens,
    costNanoUsd,
    isUsageEstimated,
  })
}

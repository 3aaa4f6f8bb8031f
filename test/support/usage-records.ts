import { randomUUID } from 'node:crypto'

import { upsertUsageRecord } from '@/database/usage-repository'
import type { UsageRecord } from '@/domain/usage-record'
import type { Services } from '@/services/services'

export const HOUR_MS = 3_600_000

/** Stores records that default to 100 tokens in, 200 out and $0.01 on GPT-6.2 Sol, dated now. */
export async function addUsageRecords(services: Services, records: Partial<UsageRecord>[]) {
  await services.database.write(async (session) => {
    for (const record of records) {
      await upsertUsageRecord(session, {
        attemptId: randomUUID(),
        conversationId: null,
        kind: 'chat',
        providerId: 'openai',
        modelId: 'gpt-6.2-sol',
        inputTokens: 100,
        outputTokens: 200,
        costNanoUsd: 10_000_000,
        isUsageEstimated: false,
        at: Date.now(),
        ...record,
      })
    }
  })
}

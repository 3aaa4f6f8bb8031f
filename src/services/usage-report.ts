import { listRatedReplies, sumUsageByModel } from '@/database/usage-report-repository'
import { type ModelRanking, rankModels } from '@/domain/model-ranking'
import {
  buildUsageReport,
  summarizeUsage,
  type UsageBar,
  type UsageReport,
} from '@/domain/usage-report'
import { listWindowIntervals, type UsageWindowId } from '@/domain/usage-window'

import type { Services } from './services'

export async function loadUsageReport(
  services: Services,
  windowId: UsageWindowId,
): Promise<UsageReport> {
  const bars: UsageBar[] = []
  // One read for each bar, so that a send or a checkpoint never waits for the whole window.
  for (const interval of listWindowIntervals(windowId, services.dependencies.getTime())) {
    const rows = await services.database.read((session) => sumUsageByModel(session, interval))
    bars.push({ ...interval, ...summarizeUsage(rows) })
  }
  return buildUsageReport(windowId, bars)
}

/** Covers the marked turns of every stored conversation, whatever their age. */
export async function loadModelRanking(services: Services): Promise<ModelRanking> {
  return rankModels(await services.database.read(listRatedReplies))
}

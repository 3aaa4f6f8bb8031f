import { type Cost, sumCosts } from './cost'
import { isSameModel, type ModelRef } from './model'
import { PROVIDER_IDS, type ProviderId } from './provider'
import type { TimeInterval, UsageWindowId } from './usage-window'

export interface UsageTotals extends Cost {
  inputTokens: number
  outputTokens: number
  requestCount: number
  /** Requests with no known price, which count as 0 in `costNanoUsd`. */
  unpricedRequestCount: number
  /** Requests with estimated tokens. Unlike `isUsageEstimated`, it includes unpriced ones. */
  estimatedRequestCount: number
}

export interface ModelUsage extends ModelRef, UsageTotals {}

export interface ProviderUsage extends UsageTotals {
  providerId: ProviderId
  /** Highest cost first. */
  models: ModelUsage[]
}

export interface UsageBreakdown extends UsageTotals {
  /** The providers that have usage, highest cost first. */
  providers: ProviderUsage[]
}

export interface UsageBar extends TimeInterval, UsageBreakdown {}

export interface UsageReport extends UsageBreakdown {
  windowId: UsageWindowId
  /** Oldest first. */
  bars: UsageBar[]
}

function sumUsage(parts: readonly UsageTotals[]): UsageTotals {
  const sumField = (field: Exclude<keyof UsageTotals, keyof Cost>): number =>
    parts.reduce((sum, part) => sum + part[field], 0)
  return {
    ...sumCosts(parts),
    inputTokens: sumField('inputTokens'),
    outputTokens: sumField('outputTokens'),
    requestCount: sumField('requestCount'),
    unpricedRequestCount: sumField('unpricedRequestCount'),
    estimatedRequestCount: sumField('estimatedRequestCount'),
  }
}

function compareUsage(first: UsageTotals, second: UsageTotals): number {
  const costDifference = (second.costNanoUsd ?? 0) - (first.costNanoUsd ?? 0)
  return costDifference || second.requestCount - first.requestCount
}

function summarizeProvider(providerId: ProviderId, rows: readonly ModelUsage[]): ProviderUsage {
  const modelIds = new Set(
    rows.filter((row) => row.providerId === providerId).map((row) => row.modelId),
  )
  const models = [...modelIds].map((modelId) => {
    const model = { providerId, modelId }
    return { ...model, ...sumUsage(rows.filter((row) => isSameModel(row, model))) }
  })
  return { providerId, ...sumUsage(models), models: models.sort(compareUsage) }
}

/** `rows` can hold a model more than once. */
export function summarizeUsage(rows: readonly ModelUsage[]): UsageBreakdown {
  const providers = PROVIDER_IDS.map((providerId) => summarizeProvider(providerId, rows))
    .filter((provider) => provider.requestCount > 0)
    .sort(compareUsage)
  return { ...sumUsage(providers), providers }
}

/** Derives the window's rows and totals from `bars`, so that they cannot disagree with the chart. */
export function buildUsageReport(windowId: UsageWindowId, bars: UsageBar[]): UsageReport {
  const rows = bars.flatMap((bar) => bar.providers).flatMap((provider) => provider.models)
  return { windowId, bars, ...summarizeUsage(rows) }
}

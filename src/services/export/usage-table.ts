import { type Cost, formatCost, sumCosts } from '@/domain/cost'
import type { ReplyMetrics } from '@/domain/message'
import { formatElapsedTime, formatTokenCount } from '@/domain/number-format'

import type { DocumentBlock } from './document-model'

export type RequestFigures = Cost &
  Pick<ReplyMetrics, 'inputTokens' | 'outputTokens' | 'durationMs'>

/** The figures of one request. Entries with the same `label` share a row. */
export interface UsageEntry extends RequestFigures {
  label: string
}

const HEADER = ['Model', 'Input tokens', 'Output tokens', 'Time', 'Cost']
const UNKNOWN_FIGURE = '—'

function listMeasuredEntries(entries: UsageEntry[]): UsageEntry[] {
  return entries.filter((entry) => entry.inputTokens !== null)
}

function buildRow(label: string, entries: UsageEntry[]): string[] {
  const measuredEntries = listMeasuredEntries(entries)
  if (measuredEntries.length === 0) return [label, ...HEADER.slice(1).map(() => UNKNOWN_FIGURE)]

  const sumField = (field: 'inputTokens' | 'outputTokens' | 'durationMs'): number =>
    measuredEntries.reduce((sum, entry) => sum + (entry[field] ?? 0), 0)
  const isEstimated = measuredEntries.some((entry) => entry.isUsageEstimated)
  const isTimed = measuredEntries.some((entry) => entry.durationMs !== null)
  return [
    label,
    formatTokenCount(sumField('inputTokens'), isEstimated),
    formatTokenCount(sumField('outputTokens'), isEstimated),
    isTimed ? formatElapsedTime(sumField('durationMs')) : UNKNOWN_FIGURE,
    formatCost(sumCosts(measuredEntries)),
  ]
}

function describeFigures(entries: UsageEntry[], recordedCost: Cost | null): string {
  const sentences = ['Costs are estimates in US dollars.']
  if (entries.some((entry) => entry.isUsageEstimated)) {
    sentences.push('“~” marks estimated token counts.')
  }
  if (entries.some((entry) => entry.costNanoUsd === null)) {
    sentences.push('A model without a known price counts as 0.')
  }
  if (recordedCost && (recordedCost.costNanoUsd ?? 0) > (sumCosts(entries).costNanoUsd ?? 0)) {
    sentences.push(`With replaced attempts, the conversation cost ${formatCost(recordedCost)}.`)
  }
  return sentences.join(' ')
}

/** `recordedCost` is null for a document that covers only a part of its conversation. */
export function buildUsageBlocks(
  entries: UsageEntry[],
  recordedCost: Cost | null,
): DocumentBlock[] {
  const labels = [...new Set(entries.map((entry) => entry.label))]
  const rows = labels.map((label) =>
    buildRow(
      label,
      entries.filter((entry) => entry.label === label),
    ),
  )
  const total = rows.length > 1 ? buildRow('Total', entries) : null
  const text = describeFigures(listMeasuredEntries(entries), recordedCost)
  return [
    { type: 'table', header: HEADER, rows, total },
    { type: 'note', tone: 'neutral', text },
  ]
}

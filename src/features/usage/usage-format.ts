import { format } from 'date-fns/format'

import { formatCount, formatQuantity } from '@/domain/number-format'
import type { UsageReport, UsageTotals } from '@/domain/usage-report'
import type { TimeInterval, UsageWindowId } from '@/domain/usage-window'

export function formatTokenTotal(
  totals: UsageTotals,
  field: 'inputTokens' | 'outputTokens',
): string {
  return `${totals.estimatedRequestCount > 0 ? '~' : ''}${formatCount(totals[field])}`
}

export function describeTotals(totals: UsageTotals): string {
  return [
    formatQuantity(totals.requestCount, 'request'),
    `${formatTokenTotal(totals, 'inputTokens')} in`,
    `${formatTokenTotal(totals, 'outputTokens')} out`,
  ].join(' · ')
}

export function formatInterval({ startAt, endAt }: TimeInterval, windowId: UsageWindowId): string {
  return windowId === '24h'
    ? `${format(startAt, 'EEE H:mm')} – ${format(endAt, 'H:mm')}`
    : `${format(startAt, 'd MMM H:mm')} – ${format(endAt, 'd MMM H:mm')}`
}

/** Names each bar of a week by the day on which it ends, and three points of any other window. */
export function listAxisLabels({ windowId, bars }: UsageReport): string[] {
  if (windowId === '7d') {
    return [...bars.slice(0, -1).map((bar) => format(bar.endAt, 'EEE')), 'Today']
  }
  const pattern = windowId === '24h' ? 'H:mm' : 'd MMM'
  const labelledBars = bars.filter((_, index) => index % (bars.length / 2) === 0)
  return [...labelledBars.map((bar) => format(bar.startAt, pattern)), 'Now']
}

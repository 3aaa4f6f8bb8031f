import { DAY_FORMAT, TIME_FORMAT, WEEKDAY_FORMAT } from '@/domain/date-formats'
import { formatQuantity, formatTokenCount, listTokenTexts } from '@/domain/number-format'
import type { UsageReport, UsageTotals } from '@/domain/usage-report'
import type { TimeInterval, UsageWindowId } from '@/domain/usage-window'

export function formatTokenTotal(
  totals: UsageTotals,
  field: 'inputTokens' | 'outputTokens',
): string {
  return formatTokenCount(totals[field], totals.estimatedRequestCount > 0)
}

export function describeTotals(totals: UsageTotals): string {
  return [
    formatQuantity(totals.requestCount, 'request'),
    ...listTokenTexts({ ...totals, isUsageEstimated: totals.estimatedRequestCount > 0 }),
  ].join(' · ')
}

export function formatInterval({ startAt, endAt }: TimeInterval, windowId: UsageWindowId): string {
  const [startTime, endTime] = [TIME_FORMAT.format(startAt), TIME_FORMAT.format(endAt)]
  return windowId === '24h'
    ? `${WEEKDAY_FORMAT.format(startAt)} ${startTime} – ${endTime}`
    : `${DAY_FORMAT.format(startAt)} – ${DAY_FORMAT.format(endAt)}, ${endTime}`
}

/** Names each bar of a week by the day on which it ends, and three points of any other window. */
export function listAxisLabels({ windowId, bars }: UsageReport): string[] {
  if (windowId === '7d') {
    return [...bars.slice(0, -1).map((bar) => WEEKDAY_FORMAT.format(bar.endAt)), 'Today']
  }
  const labelFormat = windowId === '24h' ? TIME_FORMAT : DAY_FORMAT
  const labelledBars = bars.filter((_, index) => index % (bars.length / 2) === 0)
  return [...labelledBars.map((bar) => labelFormat.format(bar.startAt)), 'Now']
}

import { millisecondsInHour } from 'date-fns/constants'

/** A day is always 24 hours here, so a change of daylight saving time moves no boundary. */
const DAY_MS = 24 * millisecondsInHour

export const USAGE_WINDOW_IDS = ['24h', '7d', '30d'] as const

export type UsageWindowId = (typeof USAGE_WINDOW_IDS)[number]

/** Excludes `startAt` and includes `endAt`. */
export interface TimeInterval {
  startAt: number
  endAt: number
}

const USAGE_WINDOWS: Record<UsageWindowId, { intervalCount: number; intervalMs: number }> = {
  '24h': { intervalCount: 24, intervalMs: millisecondsInHour },
  '7d': { intervalCount: 7, intervalMs: DAY_MS },
  '30d': { intervalCount: 30, intervalMs: DAY_MS },
}

export function getWindowStart(windowId: UsageWindowId, now: number): number {
  const { intervalCount, intervalMs } = USAGE_WINDOWS[windowId]
  return now - intervalCount * intervalMs
}

/** Divides the window that ends at `now` into equal intervals, oldest first. */
export function listWindowIntervals(windowId: UsageWindowId, now: number): TimeInterval[] {
  const { intervalCount, intervalMs } = USAGE_WINDOWS[windowId]
  return Array.from({ length: intervalCount }, (_, index) => {
    const startAt = getWindowStart(windowId, now) + index * intervalMs
    return { startAt, endAt: startAt + intervalMs }
  })
}

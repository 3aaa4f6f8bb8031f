import { execFileSync } from 'node:child_process'

import { listWindowIntervals, type TimeInterval } from './usage-window'

const HOUR_MS = 3_600_000

/** Jest cannot change the time zone of its own process. */
function listWeekIntervalsInZone(timeZone: string, now: number): TimeInterval[] {
  const modulePath = JSON.stringify(require.resolve('./usage-window'))
  const script = `console.log(JSON.stringify(require(${modulePath}).listWindowIntervals('7d', ${now})))`
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  })
  return JSON.parse(output)
}

test.each([
  ['24h', 24, 1],
  ['7d', 7, 24],
  ['30d', 30, 24],
] as const)('divides %s into %d intervals of %d hours that end now', (windowId, count, hours) => {
  const now = Date.parse('2027-01-10T09:41:07Z')

  const intervals = listWindowIntervals(windowId, now).reverse()

  expect(intervals).toEqual(
    Array.from({ length: count }, (_, index) => ({
      startAt: now - (index + 1) * hours * HOUR_MS,
      endAt: now - index * hours * HOUR_MS,
    })),
  )
})

test.each([
  ['starts', 'America/New_York', '2027-03-16T12:00:00Z'],
  ['ends', 'Europe/Berlin', '2027-11-02T12:00:00Z'],
])('keeps days of 24 hours when daylight saving time %s in %s', (_, timeZone, nowText) => {
  const intervals = listWeekIntervalsInZone(timeZone, Date.parse(nowText))

  const hourCounts = intervals.map(({ startAt, endAt }) => (endAt - startAt) / HOUR_MS)
  expect(hourCounts).toEqual(Array(7).fill(24))
  expect(intervals[0]?.startAt).toBe(Date.parse(nowText) - 168 * HOUR_MS)
})

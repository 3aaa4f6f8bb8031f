import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { isSameYear } from 'date-fns/isSameYear'

import { DAY_FORMAT, TIME_FORMAT, WEEKDAY_FORMAT } from '@/domain/date-formats'

/** Within this many days, the name of a weekday identifies one date. */
const DAYS_PER_WEEK = 7

const DATE_FORMAT = new Intl.DateTimeFormat('en-US', {
  month: 'short',
  day: 'numeric',
  year: 'numeric',
})
const MONTH_FORMAT = new Intl.DateTimeFormat('en-US', { month: 'long', year: 'numeric' })

export function formatDateGroup(timestamp: number, today: number): string {
  const ageDays = differenceInCalendarDays(today, timestamp)
  if (ageDays <= 0) return 'Today'
  return ageDays < DAYS_PER_WEEK ? 'This week' : MONTH_FORMAT.format(timestamp)
}

export function formatUpdateTime(timestamp: number, today: number): string {
  const ageDays = differenceInCalendarDays(today, timestamp)
  if (ageDays <= 0) return TIME_FORMAT.format(timestamp)
  if (ageDays < DAYS_PER_WEEK) return WEEKDAY_FORMAT.format(timestamp)
  return (isSameYear(timestamp, today) ? DAY_FORMAT : DATE_FORMAT).format(timestamp)
}

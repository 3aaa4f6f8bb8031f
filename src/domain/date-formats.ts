// The time follows the phone's 12-hour or 24-hour convention. Names stay in the app's language.
export const TIME_FORMAT = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
})
export const WEEKDAY_FORMAT = new Intl.DateTimeFormat('en-US', { weekday: 'short' })
export const DAY_FORMAT = new Intl.DateTimeFormat('en-US', { month: 'short', day: 'numeric' })
export const LONG_DATE_FORMAT = new Intl.DateTimeFormat('en-US', {
  month: 'long',
  day: 'numeric',
  year: 'numeric',
})

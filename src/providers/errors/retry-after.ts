/**
 * Returns the delay in whole seconds, or null if `value` is neither seconds ("12", or Google's
 * "39.2s") nor an HTTP date.
 */
export function parseRetryAfter(value: string, now: Date): number | null {
  const trimmedValue = value.trim()
  if (/^\d{1,9}(\.\d+)?s?$/.test(trimmedValue)) return Math.ceil(parseFloat(trimmedValue))
  const retryAt = trimmedValue.endsWith('GMT') ? Date.parse(trimmedValue) : NaN
  if (Number.isNaN(retryAt)) return null
  return Math.max(0, Math.ceil((retryAt - now.getTime()) / 1000))
}

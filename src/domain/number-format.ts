const COUNT_FORMAT = new Intl.NumberFormat('en-US')

export function formatCount(count: number): string {
  return COUNT_FORMAT.format(count)
}

/** Formats a count with its noun: "1 request", "2 requests". */
export function formatQuantity(count: number, singularNoun: string): string {
  return `${formatCount(count)} ${singularNoun}${count === 1 ? '' : 's'}`
}

export function formatElapsedTime(durationMs: number): string {
  const tenths = Math.round(durationMs / 100)
  if (tenths < 600) return `${(tenths / 10).toFixed(1)} s`
  const seconds = Math.round(durationMs / 1000)
  return `${Math.floor(seconds / 60)} min ${seconds % 60} s`
}

/** Formats USD for one million tokens with two to four decimal places. */
export function formatPrice(usdPerMTok: number): string {
  return `$${usdPerMTok.toFixed(4).replace(/0{1,2}$/, '')}`
}

export function formatCountdown(seconds: number): string {
  if (seconds < 120) return `${seconds} s`
  return seconds < 7200 ? `${Math.ceil(seconds / 60)} min` : `${Math.ceil(seconds / 3600)} h`
}

/** Returns ["1,204 in", "86 out"], each with "~" if the counts are estimates. */
export function listTokenTexts(usage: {
  inputTokens: number
  outputTokens: number
  isUsageEstimated: boolean
}): string[] {
  return [
    `${formatTokenCount(usage.inputTokens, usage.isUsageEstimated)} in`,
    `${formatTokenCount(usage.outputTokens, usage.isUsageEstimated)} out`,
  ]
}

/** Formats a token count, with "~" if it is an estimate. */
export function formatTokenCount(tokenCount: number, isEstimated: boolean): string {
  return `${isEstimated ? '~' : ''}${formatCount(tokenCount)}`
}

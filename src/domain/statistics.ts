/** Returns null if `values` is empty. */
export function calculateMedian(values: readonly number[]): number | null {
  const sorted = [...values].sort((first, second) => first - second)
  const lower = sorted[Math.floor((sorted.length - 1) / 2)]
  const upper = sorted[Math.ceil((sorted.length - 1) / 2)]
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2
}

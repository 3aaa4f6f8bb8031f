export const NANO_USD_PER_USD = 1_000_000_000

const TOKENS_PER_MTOK = 1_000_000

/** USD for one million tokens. */
export interface TokenPrice {
  inputPerMTok: number
  outputPerMTok: number
}

export interface PriceEntry extends TokenPrice {
  source: 'bundled' | 'user'
}

export interface Cost {
  /** Null if the price is unknown. */
  costNanoUsd: number | null
  isUsageEstimated: boolean
}

export function convertToNanoUsd(usd: number): number {
  return Math.round(usd * NANO_USD_PER_USD)
}

/** Returns the cost in nano-USD. */
export function calculateCost(
  tokens: { inputTokens: number; outputTokens: number },
  price: TokenPrice,
): number {
  const inputUsd = (tokens.inputTokens * price.inputPerMTok) / TOKENS_PER_MTOK
  const outputUsd = (tokens.outputTokens * price.outputPerMTok) / TOKENS_PER_MTOK
  return convertToNanoUsd(inputUsd + outputUsd)
}

/** Counts an unknown cost as 0. The sum is unknown only if every one of `costs` is. */
export function sumCosts(costs: readonly Cost[]): Cost {
  const knownCosts = costs.filter((cost) => cost.costNanoUsd !== null)
  const isUnknown = costs.length > 0 && knownCosts.length === 0
  return {
    costNanoUsd: isUnknown ? null : costs.reduce((sum, cost) => sum + (cost.costNanoUsd ?? 0), 0),
    isUsageEstimated: knownCosts.some((cost) => cost.isUsageEstimated),
  }
}

/** Formats to four decimal places, with "~" for estimated tokens and "—" for an unknown price. */
export function formatCost({ costNanoUsd, isUsageEstimated }: Cost): string {
  if (costNanoUsd === null) return '—'
  const tenThousandths = Math.round(costNanoUsd / (NANO_USD_PER_USD / 10_000))
  const amount =
    tenThousandths === 0 && costNanoUsd > 0
      ? '<$0.0001'
      : `$${(tenThousandths / 10_000).toFixed(4)}`
  return isUsageEstimated ? `~${amount}` : amount
}

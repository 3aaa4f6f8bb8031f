import { listUserPrices } from '@/database/price-repository'
import { calculateCost, type PriceEntry, type TokenPrice } from '@/domain/cost'
import { isSameModel, type ModelInfo } from '@/domain/model'
import type { TokenUsage } from '@/domain/token-usage'

import type { Services } from '../services'

export interface PriceList {
  /** Returns the user's price, else the bundled one, else the one in the provider's model list. */
  findPrice(model: ModelInfo): PriceEntry | null
  /** Returns nano-USD, or null if no price is known. */
  calculateUsageCost(model: ModelInfo, usage: TokenUsage): number | null
}

/** Resolves to a snapshot: a later edit of a price does not change it. */
export async function loadPriceList(services: Services): Promise<PriceList> {
  const { findBundledPrice, calculateBundledCost } = await import('./bundled-prices')
  const userPrices = await services.database.read(listUserPrices)

  // A streaming reply asks for its price every second, and the library searches all its data.
  const bundledPrices = new Map<ModelInfo, TokenPrice | null>()
  function getBundledPrice(model: ModelInfo): TokenPrice | null {
    if (!bundledPrices.has(model)) bundledPrices.set(model, findBundledPrice(model))
    return bundledPrices.get(model) ?? null
  }

  function findPrice(model: ModelInfo): PriceEntry | null {
    const userPrice = userPrices.find((entry) => isSameModel(entry, model))
    const price = userPrice ?? getBundledPrice(model) ?? model.listedPrice
    if (price === null) return null
    const { inputPerMTok, outputPerMTok } = price
    return { inputPerMTok, outputPerMTok, source: userPrice ? 'user' : 'bundled' }
  }

  function calculateUsageCost(model: ModelInfo, usage: TokenUsage): number | null {
    const price = findPrice(model)
    if (price?.source === 'user') return calculateCost(usage, price)
    if (model.isImageOnly && usage.billedNanoUsd !== undefined) return usage.billedNanoUsd
    if (price === null) return null
    return getBundledPrice(model) ? calculateBundledCost(model, usage) : calculateCost(usage, price)
  }

  return { findPrice, calculateUsageCost }
}

import { calcPrice, type ModelPrice, type PriceCalculationResult } from '@pydantic/genai-prices'

import { convertToNanoUsd, type TokenPrice } from '@/domain/cost'
import type { ModelRef } from '@/domain/model'
import type { ReportedUsage } from '@/domain/token-usage'

// This module evaluates a large data set. Only `loadPriceList` imports it, on first use.

function calculateBundledPrice(model: ModelRef, usage: ReportedUsage): PriceCalculationResult {
  const inputTokens = usage.inputTokens ?? 0
  const cacheReadTokens = Math.min(usage.cachedInputTokens ?? 0, inputTokens)
  const cacheWriteTokens = Math.min(usage.cacheWriteTokens ?? 0, inputTokens - cacheReadTokens)
  const uncachedTokens = inputTokens - cacheReadTokens - cacheWriteTokens
  // The library throws unless the parts of a total are disjoint and fit inside it.
  return calcPrice(
    {
      input_tokens: inputTokens,
      cache_read_tokens: cacheReadTokens,
      cache_write_tokens: cacheWriteTokens,
      input_image_tokens: Math.min(usage.imageInputTokens ?? 0, uncachedTokens),
      cache_image_read_tokens: 0,
      output_tokens: usage.outputTokens ?? 0,
      output_image_tokens: Math.min(usage.imageOutputTokens ?? 0, usage.outputTokens ?? 0),
    },
    model.modelId,
    { providerId: model.providerId === 'xai' ? 'x-ai' : model.providerId },
  )
}

function getBaseRate(rate: ModelPrice[string]): number | undefined {
  return typeof rate === 'object' ? rate.base : rate
}

/** Returns the rates for uncached text below any long-context threshold. */
export function findBundledPrice(model: ModelRef): TokenPrice | null {
  const rates = calculateBundledPrice(model, {})?.model_price
  const inputPerMTok = getBaseRate(rates?.input_mtok)
  const outputPerMTok = getBaseRate(rates?.output_mtok ?? rates?.output_image_mtok)
  if (inputPerMTok === undefined || outputPerMTok === undefined) return null
  return { inputPerMTok, outputPerMTok }
}

/** Returns nano-USD at the published rates for cached, long-context and image tokens. */
export function calculateBundledCost(model: ModelRef, usage: ReportedUsage): number | null {
  const totalUsd = calculateBundledPrice(model, usage)?.total_price
  return totalUsd === undefined ? null : convertToNanoUsd(totalUsd)
}

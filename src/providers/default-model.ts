import type { ModelInfo } from '@/domain/model'
import type { ProviderId } from '@/domain/provider'

/** The ids of each provider's mid-priced product lines, most preferred first. */
const MID_PRICED_ID_PATTERNS: Record<ProviderId, RegExp[]> = {
  openai: [/^gpt-[\d.]+-sol$/, /^gpt-[\d.]+-terra$/, /^gpt-[\d.]+-mini$/],
  anthropic: [/sonnet/],
  google: [/^gemini-[\d.]+-flash$/, /^gemini-flash-latest$/],
  xai: [/^grok-[\d.]+$/],
  groq: [/gpt-oss-120b$/],
}

const ATYPICAL_ID_PATTERN = /\b(pro|astra|opus|fable|nano|lite|preview|beta|exp|codex|safeguard)\b/

function findMedianPricedModel(models: ModelInfo[]): ModelInfo | undefined {
  const pricedModels = models
    .flatMap((model) =>
      model.listedPrice ? { model, price: model.listedPrice.outputPerMTok } : [],
    )
    .sort((first, second) => first.price - second.price)
  return pricedModels[Math.floor((pricedModels.length - 1) / 2)]?.model
}

/**
 * Selects the newest model of the provider's mid-priced line from `models`, which is one provider's
 * list, newest first. Without such a line it takes the median listed price, then the newest model
 * that is not premium, minimal or experimental. Returns undefined if no model is a chat model.
 */
export function selectDefaultModel(models: ModelInfo[]): ModelInfo | undefined {
  const chatModels = models.filter((model) => !model.supportsImagesOut)
  const [newestModel] = chatModels
  if (!newestModel) return undefined

  const [midPricedModel] = MID_PRICED_ID_PATTERNS[newestModel.providerId].flatMap((pattern) =>
    chatModels.filter((model) => pattern.test(model.modelId)),
  )
  const typicalModels = chatModels.filter((model) => !ATYPICAL_ID_PATTERN.test(model.modelId))
  return midPricedModel ?? findMedianPricedModel(typicalModels) ?? typicalModels[0] ?? newestModel
}

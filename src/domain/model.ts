import type { TokenPrice } from './cost'
import { PROVIDER_NAMES, type ProviderId } from './provider'
import { normalizeSearchText } from './search-text'

export interface ModelRef {
  providerId: ProviderId
  modelId: string
}

/** The mechanism by which a model's API constrains a reply to JSON. */
export type JsonMode = 'schema' | 'object' | 'none'

/** The request parameter that makes a model stream its reasoning; its meaning is the adapter's. */
export type ReasoningMode = 'none' | 'adaptive' | 'summary'

export interface ModelInfo extends ModelRef {
  displayName: string
  supportsImagesIn: boolean
  supportsImagesOut: boolean
  supportsPdfIn: boolean
  /** True if the model is served by `generateImage` instead of `stream`. */
  isImageOnly: boolean
  jsonMode: JsonMode
  reasoningMode: ReasoningMode
  maxOutputTokens: number | null
  /** The price in the provider's own model list, used if the bundled data lacks the model. */
  listedPrice: TokenPrice | null
}

export function isSameModel(first: ModelRef, second: ModelRef): boolean {
  return first.providerId === second.providerId && first.modelId === second.modelId
}

export function findModel(models: readonly ModelInfo[], ref: ModelRef): ModelInfo | undefined {
  return models.find((model) => isSameModel(model, ref))
}

/** Returns the display name, or the model id if `ref` is no longer in `models`. */
export function getModelName(models: readonly ModelInfo[], ref: ModelRef): string {
  return findModel(models, ref)?.displayName ?? ref.modelId
}

/** Keeps the models whose name, id or provider name contains every word of `query`. */
export function filterModels(models: readonly ModelInfo[], query: string): ModelInfo[] {
  const words = normalizeSearchText(query).split(' ')
  return models.filter(({ displayName, modelId, providerId }) => {
    const searchText = normalizeSearchText(
      `${displayName} ${modelId} ${PROVIDER_NAMES[providerId]}`,
    )
    return words.every((word) => searchText.includes(word))
  })
}

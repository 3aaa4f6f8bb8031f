import type { TokenPrice } from './cost'
import type { ProviderId } from './provider'

export interface ModelRef {
  providerId: ProviderId
  modelId: string
}

/** The mechanism by which a model's API constrains a reply to JSON. */
export type JsonMode = 'schema' | 'object' | 'none'

/** The request parameter that makes a model stream its reasoning; its meaning is the adapter's. */
export type ReasoningMode = 'none' | 'adaptive' | 'budget' | 'summary'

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

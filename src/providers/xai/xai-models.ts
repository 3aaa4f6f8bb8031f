import { z } from 'zod'

import type { TokenPrice } from '@/domain/cost'
import type { ModelInfo } from '@/domain/model'

import type { ApiClient } from '../http/api-client'
import { buildModelList, createModelInfo, type ListedModel } from '../models/model-list'
import { allowInvalid, parseValidEntries } from '../wire-data'

/** The list states prices in 1/10,000 USD for one million tokens. */
const PRICE_UNITS_PER_USD = 10_000

const listSchema = z.object({ models: z.array(z.unknown()) })

const entrySchema = z.object({
  id: z.string().min(1),
  created: allowInvalid(z.number()),
  input_modalities: allowInvalid(z.array(z.string())),
  prompt_text_token_price: allowInvalid(z.number().nonnegative()),
  completion_text_token_price: allowInvalid(z.number().nonnegative()),
})

type Entry = z.infer<typeof entrySchema>

function readListedPrice(entry: Entry): TokenPrice | null {
  const { prompt_text_token_price: inputPrice, completion_text_token_price: outputPrice } = entry
  if (typeof inputPrice !== 'number' || typeof outputPrice !== 'number') return null
  return {
    inputPerMTok: inputPrice / PRICE_UNITS_PER_USD,
    outputPerMTok: outputPrice / PRICE_UNITS_PER_USD,
  }
}

function describeModel(entry: Entry, isImageOnly: boolean): ListedModel {
  const model = createModelInfo({
    providerId: 'xai',
    modelId: entry.id,
    supportsImagesIn: entry.input_modalities?.includes('image') ?? false,
    supportsImagesOut: isImageOnly,
    isImageOnly,
    jsonMode: isImageOnly ? 'none' : 'schema',
    listedPrice: isImageOnly ? null : readListedPrice(entry),
  })
  return { model, recency: entry.created ?? 0 }
}

export async function listXaiModels(client: ApiClient, signal: AbortSignal): Promise<ModelInfo[]> {
  async function fetchEntries(path: string): Promise<Entry[]> {
    const { models } = await client.requestJson({ path, signal }, listSchema)
    return parseValidEntries(entrySchema, models)
  }

  const chatEntries = await fetchEntries('/language-models')
  // A key may lack access to image models, which must not cost it the chat models.
  const imageEntries = await fetchEntries('/image-generation-models').catch(() => [])
  return buildModelList([
    ...chatEntries.map((entry) => describeModel(entry, false)),
    ...imageEntries.map((entry) => describeModel(entry, true)),
  ])
}

import { z } from 'zod'

import type { JsonMode, ModelInfo } from '@/domain/model'

import type { ApiClient } from '../http/api-client'
import { buildModelList, createModelInfo, type ListedModel } from '../models/model-list'
import { allowInvalid, parseValidEntries } from '../wire-data'

/** Guard classifiers declare text in and text out, so the modalities do not exclude them. */
const UNSUPPORTED_ID_PATTERN = /whisper|orpheus|tts|-guard-/

const listSchema = z.object({ data: z.array(z.unknown()) })

/** Converts a decimal string in USD a token to USD for one million tokens, without float noise. */
const priceSchema = z
  .string()
  .min(1)
  .transform((usdPerToken) => Math.round(Number(usdPerToken) * 1e12) / 1e6)
  .pipe(z.number().nonnegative())

const entrySchema = z.object({
  id: z.string().min(1),
  created: allowInvalid(z.number()),
  active: allowInvalid(z.boolean()),
  max_completion_tokens: allowInvalid(z.int().positive()),
  input_modalities: allowInvalid(z.array(z.string())),
  output_modalities: allowInvalid(z.array(z.string())),
  supported_features: allowInvalid(z.array(z.string())),
  pricing: allowInvalid(z.object({ prompt: priceSchema, completion: priceSchema })),
})

type Entry = z.infer<typeof entrySchema>

function isSupported(entry: Entry): boolean {
  return (
    entry.active !== false &&
    (entry.output_modalities?.includes('text') ?? true) &&
    !UNSUPPORTED_ID_PATTERN.test(entry.id)
  )
}

function selectJsonMode({ supported_features: features }: Entry): JsonMode {
  if (features?.includes('structured_outputs')) return 'schema'
  return features?.includes('json_mode') ? 'object' : 'none'
}

function describeModel(entry: Entry): ListedModel {
  const { pricing } = entry
  // The list's `name` is often only the id again, so the name is derived from the id.
  const model = createModelInfo({
    providerId: 'groq',
    modelId: entry.id,
    supportsImagesIn: entry.input_modalities?.includes('image') ?? false,
    jsonMode: selectJsonMode(entry),
    maxOutputTokens: entry.max_completion_tokens ?? null,
    listedPrice: pricing
      ? { inputPerMTok: pricing.prompt, outputPerMTok: pricing.completion }
      : null,
  })
  return { model, recency: entry.created ?? 0 }
}

export async function listGroqModels(client: ApiClient, signal: AbortSignal): Promise<ModelInfo[]> {
  const { data } = await client.requestJson({ path: '/models', signal }, listSchema)
  return buildModelList(parseValidEntries(entrySchema, data).filter(isSupported).map(describeModel))
}

import { z } from 'zod'

import type { ModelInfo } from '@/domain/model'

import type { ApiClient } from '../http/api-client'
import {
  buildModelList,
  createModelInfo,
  fetchAllPages,
  isShutDown,
  type ListedModel,
} from '../models/model-list'
import { allowInvalid, parseValidEntries } from '../wire-data'

const pageSchema = z.object({
  data: z.array(z.unknown()),
  has_more: z.boolean().nullish(),
  last_id: z.string().nullish(),
})

const capabilitySchema = allowInvalid(z.object({ supported: z.boolean() }))

const entrySchema = z.object({
  id: z.string().min(1),
  display_name: allowInvalid(z.string()),
  created_at: allowInvalid(z.string()),
  max_tokens: allowInvalid(z.int().positive()),
  lifecycle: allowInvalid(z.string()),
  retires_at: allowInvalid(z.string()),
  capabilities: allowInvalid(
    z.object({
      image_input: capabilitySchema,
      pdf_input: capabilitySchema,
      structured_outputs: capabilitySchema,
      thinking: allowInvalid(z.object({ types: z.object({ adaptive: capabilitySchema }) })),
    }),
  ),
})

function describeModel(entry: z.infer<typeof entrySchema>): ListedModel {
  const { capabilities } = entry
  const model = createModelInfo({
    providerId: 'anthropic',
    modelId: entry.id,
    displayName: entry.display_name ?? undefined,
    supportsImagesIn: capabilities?.image_input?.supported ?? true,
    supportsPdfIn: capabilities?.pdf_input?.supported ?? true,
    jsonMode: capabilities?.structured_outputs?.supported ? 'schema' : 'none',
    // A model without adaptive thinking thinks only on request, so it is never silent.
    reasoningMode: capabilities?.thinking?.types.adaptive?.supported ? 'adaptive' : 'none',
    maxOutputTokens: entry.max_tokens ?? null,
  })
  return { model, recency: Date.parse(entry.created_at ?? '') || 0 }
}

export async function listAnthropicModels(
  client: ApiClient,
  signal: AbortSignal,
): Promise<ModelInfo[]> {
  const entries = await fetchAllPages(async (cursor) => {
    const path = `/models?limit=1000${cursor ? `&after_id=${encodeURIComponent(cursor)}` : ''}`
    const page = await client.requestJson({ path, signal }, pageSchema)
    return { entries: page.data, nextCursor: page.has_more ? page.last_id : null }
  })
  return buildModelList(
    parseValidEntries(entrySchema, entries)
      .filter((entry) => entry.lifecycle !== 'retired' && !isShutDown(entry.retires_at))
      .map(describeModel),
  )
}

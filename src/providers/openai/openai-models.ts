import { z } from 'zod'

import type { ModelInfo } from '@/domain/model'

import type { ApiClient } from '../http/api-client'
import { buildModelList, createModelInfo, isShutDown } from '../models/model-list'
import { allowInvalid, parseValidEntries } from '../wire-data'

// The list has no capability fields, so every capability comes from the id.
const UNSUPPORTED_ID_PATTERN =
  /embedding|tts|whisper|transcribe|audio|realtime|\blive\b|moderation|search|computer-use|instruct|dall-e|sora|davinci|babbage/
const IMAGE_ID_PATTERN = /^(chat)?gpt-image/
const TEXT_ONLY_ID_PATTERN = /^(gpt-3|gpt-4$|gpt-4-\d|o[13]-mini)/
const NO_SCHEMA_MODE_ID_PATTERN = /^(gpt-3|gpt-4$|gpt-4-|gpt-4o-2024-05|chatgpt-)|-pro\b/

const listSchema = z.object({ data: z.array(z.unknown()) })

const entrySchema = z.object({
  id: z.string().min(1),
  created: allowInvalid(z.number()),
  shutdown_date: allowInvalid(z.string()),
})

function describeModel(modelId: string): ModelInfo {
  const isImageOnly = IMAGE_ID_PATTERN.test(modelId)
  const supportsImagesIn = !TEXT_ONLY_ID_PATTERN.test(modelId)
  return createModelInfo({
    providerId: 'openai',
    modelId,
    supportsImagesIn,
    supportsImagesOut: isImageOnly,
    supportsPdfIn: supportsImagesIn && !isImageOnly,
    isImageOnly,
    jsonMode: isImageOnly || NO_SCHEMA_MODE_ID_PATTERN.test(modelId) ? 'none' : 'schema',
  })
}

export async function listOpenAiModels(
  client: ApiClient,
  signal: AbortSignal,
): Promise<ModelInfo[]> {
  const { data } = await client.requestJson({ path: '/models', signal }, listSchema)
  return buildModelList(
    parseValidEntries(entrySchema, data)
      .filter((entry) => !UNSUPPORTED_ID_PATTERN.test(entry.id) && !isShutDown(entry.shutdown_date))
      .map((entry) => ({ model: describeModel(entry.id), recency: entry.created ?? 0 })),
  )
}

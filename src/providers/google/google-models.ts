import { z } from 'zod'

import type { ModelInfo } from '@/domain/model'

import type { ApiClient } from '../http/api-client'
import {
  buildModelList,
  createModelInfo,
  fetchAllPages,
  type ListedModel,
} from '../models/model-list'
import { allowInvalid, parseValidEntries } from '../wire-data'

// The list has no modalities, and speech, music, video and agent models list `generateContent` too.
const SUPPORTED_FAMILY_PATTERN = /^(gemini|gemma|nano-banana)/
const UNSUPPORTED_ID_PATTERN = /tts|transcribe|audio|\blive\b|robotics|computer-use|omni|embedding/
const IMAGE_ID_PATTERN = /-image|nano-banana/
const GEMINI_VERSION_PATTERN = /^gemini-(?:nano-banana-)?(\d+(?:\.\d+)?)/

const pageSchema = z.object({
  models: z.array(z.unknown()).nullish(),
  nextPageToken: z.string().nullish(),
})

const entrySchema = z.object({
  name: z.string().transform((name) => name.replace(/^models\//, '')),
  displayName: allowInvalid(z.string()),
  supportedGenerationMethods: allowInvalid(z.array(z.string())),
  thinking: allowInvalid(z.boolean()),
  outputTokenLimit: allowInvalid(z.int().positive()),
})

type Entry = z.infer<typeof entrySchema>

function isSupported({ name, supportedGenerationMethods }: Entry): boolean {
  return (
    (supportedGenerationMethods?.includes('generateContent') ?? false) &&
    SUPPORTED_FAMILY_PATTERN.test(name) &&
    !UNSUPPORTED_ID_PATTERN.test(name)
  )
}

function describeModel(entry: Entry): ListedModel {
  const isGemma = entry.name.startsWith('gemma')
  const supportsImagesOut = IMAGE_ID_PATTERN.test(entry.name)
  const model = createModelInfo({
    providerId: 'google',
    modelId: entry.name,
    displayName: entry.displayName ?? undefined,
    supportsImagesIn: true,
    supportsImagesOut,
    supportsPdfIn: !isGemma,
    jsonMode: isGemma || supportsImagesOut ? 'none' : 'schema',
    reasoningMode: entry.thinking && !isGemma ? 'summary' : 'none',
    maxOutputTokens: entry.outputTokenLimit ?? null,
  })
  // The list has no dates. Aliases and Gemma have no Gemini version, and sort last.
  return { model, recency: Number(GEMINI_VERSION_PATTERN.exec(entry.name)?.[1] ?? 0) }
}

export async function listGoogleModels(
  client: ApiClient,
  signal: AbortSignal,
): Promise<ModelInfo[]> {
  const entries = await fetchAllPages(async (cursor) => {
    const path = `/models?pageSize=1000${cursor ? `&pageToken=${encodeURIComponent(cursor)}` : ''}`
    const page = await client.requestJson({ path, signal }, pageSchema)
    return { entries: page.models ?? [], nextCursor: page.nextPageToken }
  })
  return buildModelList(
    parseValidEntries(entrySchema, entries)
      .filter(isSupported)
      // Within one version, this puts a stable model before its preview.
      .sort((first, second) => (first.name < second.name ? -1 : 1))
      .map(describeModel),
  )
}

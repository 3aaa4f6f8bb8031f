import type { ModelInfo, ModelRef } from '@/domain/model'

import { createMalformedResponseError } from '../wire-data'
import { formatModelName } from './model-name'

const MAX_PAGE_COUNT = 50

export interface ListedModel {
  model: ModelInfo
  /** Larger is newer: a timestamp, or a version where the list has no dates. */
  recency: number
}

export interface ModelPage {
  entries: unknown[]
  nextCursor: string | null | undefined
}

/** Fills the fields that `fields` omits with those of a text-only chat model. */
export function createModelInfo(fields: ModelRef & Partial<ModelInfo>): ModelInfo {
  return {
    supportsImagesIn: false,
    supportsImagesOut: false,
    supportsPdfIn: false,
    isImageOnly: false,
    jsonMode: 'none',
    reasoningMode: 'none',
    maxOutputTokens: null,
    listedPrice: null,
    ...fields,
    displayName: fields.displayName || formatModelName(fields.modelId),
  }
}

/** Sorts newest first, keeps each id once, and names a model by its id if its name is taken. */
export function buildModelList(listedModels: ListedModel[]): ModelInfo[] {
  const modelsById = new Map(listedModels.map((listed) => [listed.model.modelId, listed]))
  const models = [...modelsById.values()]
    .sort((first, second) => second.recency - first.recency)
    .map((listed) => listed.model)
  return models.map((model, index) => {
    const isNameTaken = models.findIndex((other) => other.displayName === model.displayName) < index
    return isNameTaken ? { ...model, displayName: formatModelName(model.modelId) } : model
  })
}

/** Returns false if `shutdownDate` is absent, invalid or in the future. */
export function isShutDown(shutdownDate: string | null | undefined): boolean {
  return Date.parse(shutdownDate ?? '') <= Date.now()
}

/** Concatenates the entries of every page. `cursor` is null for the first page. */
export async function fetchAllPages(
  fetchPage: (cursor: string | null) => Promise<ModelPage>,
): Promise<unknown[]> {
  const entries: unknown[] = []
  let cursor: string | null = null
  for (let pageCount = 0; pageCount < MAX_PAGE_COUNT; pageCount++) {
    const page = await fetchPage(cursor)
    entries.push(...page.entries)
    if (!page.nextCursor) return entries
    cursor = page.nextCursor
  }
  throw createMalformedResponseError()
}

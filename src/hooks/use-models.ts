import { useQuery } from '@tanstack/react-query'

import { getModelName, type ModelInfo, type ModelRef } from '@/domain/model'
import { getModelsQuery } from '@/services/model-catalog'

import { useServices } from './use-services'

const NO_MODELS: ModelInfo[] = []

/** Returns the cached models of every provider. The cache is loaded before the first screen. */
export function useModels(): ModelInfo[] {
  return useQuery(getModelsQuery(useServices())).data ?? NO_MODELS
}

export function useModelName(ref: ModelRef): string {
  return getModelName(useModels(), ref)
}

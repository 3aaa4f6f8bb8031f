import { findModel, type ModelInfo, type ModelRef } from '@/domain/model'

import { useModels } from './use-models'

/** Returns undefined if the provider no longer lists the model. */
export function useModelInfo(ref: ModelRef): ModelInfo | undefined {
  return findModel(useModels(), ref)
}

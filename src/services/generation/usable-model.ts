import { findModel, type ModelInfo, type ModelRef } from '@/domain/model'
import { RequestError } from '@/domain/request-error'

import { loadModels } from '../model-catalog'
import type { Services } from '../services'
import { getProviderSettings } from '../settings'

/** Rejects with the `RequestError` that says why no request can go to `ref`. */
export async function getUsableModel(services: Services, ref: ModelRef): Promise<ModelInfo> {
  const { keyStatus, isEnabled } = getProviderSettings(services, ref.providerId)
  if (keyStatus === 'rejected') throw new RequestError('key_rejected')
  if (keyStatus !== 'configured') throw new RequestError('provider_not_configured')
  if (!isEnabled) throw new RequestError('provider_disabled')
  const model = findModel(await loadModels(services), ref)
  if (!model) throw new RequestError('model_not_found')
  return model
}

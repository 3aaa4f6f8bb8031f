import { findModel, type ModelInfo, type ModelRef } from '@/domain/model'
import { RefusalError } from '@/domain/refusal-error'
import { RequestError } from '@/domain/request-error'

import { loadModels } from '../model-catalog'
import type { Services } from '../services'
import { getProviderSettings } from '../settings'

export function assertOnline(services: Services): void {
  if (services.device.getState().isOnline) return
  throw new RefusalError('cannot send while offline', "You're offline. Connect and try again.")
}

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

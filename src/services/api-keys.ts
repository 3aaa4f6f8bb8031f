import { parseApiKey } from '@/domain/api-key'
import { PROVIDER_IDS, type ProviderId } from '@/domain/provider'

import { eraseApiKey, readApiKey, writeApiKey } from './keychain-access'
import { cancelModelFetch, refreshModels } from './model-catalog'
import type { Services } from './services'
import { getProviderSettings, updateProviderSettings } from './settings'

function isConfigured(services: Services, providerId: ProviderId): boolean {
  return getProviderSettings(services, providerId).keyStatus === 'configured'
}

async function storeTypedKey(
  services: Services,
  providerId: ProviderId,
  typedKey: string,
): Promise<void> {
  const apiKey = parseApiKey(typedKey)
  await cancelModelFetch(services, providerId)
  await writeApiKey(services, providerId, apiKey)
  if (!isConfigured(services, providerId)) {
    await updateProviderSettings(services, providerId, { keyStatus: 'unverified' })
  }
}

/**
 * Tests the key only if the provider is not configured yet. `onStored` runs once the keychain holds
 * the key, also if the test then fails.
 */
export async function saveApiKey(
  services: Services,
  providerId: ProviderId,
  typedKey: string,
  onStored?: () => void,
): Promise<void> {
  await storeTypedKey(services, providerId, typedKey)
  onStored?.()
  if (!isConfigured(services, providerId)) await refreshModels(services, providerId)
}

/** Fetches the model list with `typedKey`, or with the saved key if `typedKey` is empty. */
export async function testApiKey(
  services: Services,
  providerId: ProviderId,
  typedKey: string,
  onStored?: () => void,
): Promise<void> {
  const hasSavedKey = getProviderSettings(services, providerId).keyStatus !== 'missing'
  if (typedKey !== '' || !hasSavedKey) {
    await storeTypedKey(services, providerId, typedKey)
    onStored?.()
  }
  await refreshModels(services, providerId)
}

export async function deleteApiKey(services: Services, providerId: ProviderId): Promise<void> {
  await cancelModelFetch(services, providerId)
  await eraseApiKey(services, providerId)
  await updateProviderSettings(services, providerId, { keyStatus: 'missing' })
}

/** A backup restores the settings to a new phone, but not the device-only keys. */
export async function forgetMissingKeys(services: Services): Promise<void> {
  for (const providerId of PROVIDER_IDS) {
    const isKeyExpected = getProviderSettings(services, providerId).keyStatus !== 'missing'
    if (isKeyExpected && (await readApiKey(services, providerId)) === null) {
      await updateProviderSettings(services, providerId, { keyStatus: 'missing' })
    }
  }
}

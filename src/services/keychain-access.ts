import type { ProviderId } from '@/domain/provider'
import { RequestError } from '@/domain/request-error'

import type { Services } from './services'

export function getKeychainName(providerId: ProviderId): string {
  return `apikey.${providerId}`
}

/** Discards the native error, which could quote the key. */
function throwKeychainUnavailable(): never {
  throw new RequestError('keychain_unavailable')
}

export function readApiKey(services: Services, providerId: ProviderId): Promise<string | null> {
  const { keychain } = services.dependencies
  return keychain.getItem(getKeychainName(providerId)).catch(throwKeychainUnavailable)
}

export function writeApiKey(
  services: Services,
  providerId: ProviderId,
  apiKey: string,
): Promise<void> {
  const { keychain } = services.dependencies
  return keychain.setItem(getKeychainName(providerId), apiKey).catch(throwKeychainUnavailable)
}

export function eraseApiKey(services: Services, providerId: ProviderId): Promise<void> {
  const { keychain } = services.dependencies
  return keychain.deleteItem(getKeychainName(providerId)).catch(throwKeychainUnavailable)
}

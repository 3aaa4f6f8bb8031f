import type { ProviderId } from '@/domain/provider'
import { RequestError } from '@/domain/request-error'
import type { ChatProvider } from '@/providers/chat-provider'

import { readApiKey } from './keychain-access'
import { reportError } from './notices'
import type { Services } from './services'
import { updateProviderSettings } from './settings'

/** Does nothing if the user replaced `rejectedKey` while its request was in flight. */
async function markKeyRejected(
  services: Services,
  providerId: ProviderId,
  rejectedKey: string,
): Promise<void> {
  if ((await readApiKey(services, providerId)) !== rejectedKey) return
  await updateProviderSettings(services, providerId, { keyStatus: 'rejected' })
}

/** Runs `operation` with the provider's adapter, and unconfigures a provider that rejects the key. */
export async function callProvider<Result>(
  services: Services,
  providerId: ProviderId,
  operation: (provider: ChatProvider) => Promise<Result>,
): Promise<Result> {
  const apiKey = await readApiKey(services, providerId)
  if (apiKey === null) {
    await updateProviderSettings(services, providerId, { keyStatus: 'missing' })
    throw new RequestError('provider_not_configured')
  }
  try {
    return await operation(services.dependencies.createChatProvider(providerId, apiKey))
  } catch (error) {
    if (error instanceof RequestError && error.kind === 'key_rejected') {
      await markKeyRejected(services, providerId, apiKey).catch((storageError) =>
        reportError(services, storageError),
      )
    }
    throw error
  }
}

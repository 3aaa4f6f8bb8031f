import { PROVIDER_IDS, type ProviderId } from '@/domain/provider'
import { type ProviderSettings, type Settings, settingsSchema } from '@/domain/settings'

import type { AppDependencies } from './app-dependencies'
import { getKeychainName } from './keychain-access'
import type { Services } from './services'

const STORAGE_NAME = 'settings'

/** On the first launch, also clears the keychain, whose items outlive an uninstall on iOS. */
export async function loadSettings(dependencies: AppDependencies): Promise<Settings> {
  const storedJson = await dependencies.settingsStorage.getItem(STORAGE_NAME)
  if (storedJson !== null) return settingsSchema.parse(JSON.parse(storedJson))

  for (const providerId of PROVIDER_IDS) {
    await dependencies.keychain.deleteItem(getKeychainName(providerId))
  }
  const settings = settingsSchema.parse({})
  await dependencies.settingsStorage.setItem(STORAGE_NAME, JSON.stringify(settings))
  return settings
}

/** Stores the changes before it publishes them, so the screen never shows an unsaved setting. */
function commitSettings(
  services: Services,
  getChanges: (settings: Settings) => Partial<Settings>,
): Promise<void> {
  return services.settingsMutex.runExclusive(async () => {
    const current = services.settings.getState()
    const updated = { ...current, ...getChanges(current) }
    await services.dependencies.settingsStorage.setItem(STORAGE_NAME, JSON.stringify(updated))
    services.settings.setState(updated)
  })
}

export function updateSettings(
  services: Services,
  changes: Partial<Omit<Settings, 'providers'>>,
): Promise<void> {
  return commitSettings(services, () => changes)
}

export function getProviderSettings(services: Services, providerId: ProviderId): ProviderSettings {
  return services.settings.getState().providers[providerId]
}

export function updateProviderSettings(
  services: Services,
  providerId: ProviderId,
  changes: Partial<ProviderSettings>,
): Promise<void> {
  return commitSettings(services, ({ providers }) => ({
    providers: { ...providers, [providerId]: { ...providers[providerId], ...changes } },
  }))
}

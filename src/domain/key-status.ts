import type { Settings } from './settings'

export function hasAnyKey(settings: Settings): boolean {
  return Object.values(settings.providers).some((provider) => provider.keyStatus !== 'missing')
}

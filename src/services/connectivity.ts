import { RefusalError } from '@/domain/refusal-error'

import type { Services } from './services'

export function assertOnline(services: Services): void {
  if (services.device.getState().isOnline) return
  throw new RefusalError(
    'the device is offline',
    "You're offline. Connect to the internet and try again.",
  )
}

import { startOfDay } from 'date-fns/startOfDay'
import { useSyncExternalStore } from 'react'

import { useServices } from '@/hooks/use-services'

/** Returns the start of the current day, read again on each render and each change of app state. */
export function useToday(): number {
  const { device, dependencies } = useServices()
  return useSyncExternalStore(device.subscribe, () => startOfDay(dependencies.getTime()).getTime())
}

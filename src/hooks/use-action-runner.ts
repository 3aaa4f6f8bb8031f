import { reportError } from '@/services/notices'
import type { Services } from '@/services/services'

import { useServices } from './use-services'

type Action = (services: Services) => Promise<unknown>

/** Returns a function that starts a use case and shows its failure as a notice. */
export function useActionRunner(): (action: Action) => void {
  const services = useServices()
  return (action) => {
    action(services).catch((error) => reportError(services, error))
  }
}

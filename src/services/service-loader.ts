import type { AppDependencies } from './app-dependencies'
import { createServices } from './create-services'
import type { Services } from './services'

/**
 * Returns a function that creates the services once, and again only after a failure. Android can
 * remount the root view while requests run, and a second instance would mark them as interrupted.
 */
export function createServiceLoader(dependencies: AppDependencies): () => Promise<Services> {
  let pendingServices: Promise<Services> | undefined
  return () => {
    pendingServices ??= createServices(dependencies).catch((error) => {
      pendingServices = undefined
      throw error
    })
    return pendingServices
  }
}

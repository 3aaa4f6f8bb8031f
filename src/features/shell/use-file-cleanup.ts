import { useEffect } from 'react'

import { deleteOrphanFiles } from '@/services/attachments/file-cleanup'
import type { Services } from '@/services/services'

/** Long enough for Home to have loaded and settled. */
const CLEANUP_DELAY_MS = 5000

export function useFileCleanup(services: Services | null): void {
  useEffect(() => {
    if (!services) return
    const timer = setTimeout(() => {
      // A failure needs nothing from the user, and the next launch tries again.
      deleteOrphanFiles(services).catch(() => undefined)
    }, CLEANUP_DELAY_MS)
    return () => clearTimeout(timer)
  }, [services])
}

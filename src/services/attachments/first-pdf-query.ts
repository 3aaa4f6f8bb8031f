import type { UseQueryOptions } from '@tanstack/react-query'

import { findFirstPdfPosition } from '@/database/attachment-repository'

import { queryKeys } from '../query-keys'
import type { Services } from '../services'

/** The position of the thread's first turn with a PDF, or null if it has none. */
export function getFirstPdfQuery(
  services: Services,
  threadId: string,
): UseQueryOptions<number | null> {
  return {
    queryKey: [...queryKeys.thread(threadId), 'first-pdf'],
    queryFn: () => services.database.read((session) => findFirstPdfPosition(session, threadId)),
  }
}

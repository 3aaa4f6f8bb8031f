import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useState } from 'react'

import { listThreadExchanges } from '@/database/message-repository'
import type { Exchange, Thread } from '@/domain/conversation'
import {
  extendWindowBackward,
  extendWindowForward,
  openWindow,
  type TurnRange,
} from '@/domain/turn-window'
import { useServices } from '@/hooks/use-services'
import { queryKeys } from '@/services/query-keys'

interface ThreadWindow {
  query: UseQueryResult<Exchange[]>
  /** Undefined if the window already starts at the first turn. */
  showEarlier?(): void
  /** Undefined if the window already reaches the latest turn. */
  showLater?(): void
  showLatest(): void
}

/** Loads the turns around `initialPosition`, and returns to the latest turn when one is added. */
export function useThreadWindow(
  thread: Thread,
  latestPosition: number,
  initialPosition: number,
): ThreadWindow {
  const services = useServices()
  const [range, setRange] = useState(() => openWindow(initialPosition, latestPosition))
  const query = useQuery({
    queryKey: [...queryKeys.thread(thread.id), range],
    queryFn: () => services.database.read((session) => listThreadExchanges(session, thread, range)),
    placeholderData: keepPreviousData,
  })
  const showLatest = (): void => setRange(openWindow(latestPosition, latestPosition))

  const [knownPosition, setKnownPosition] = useState(latestPosition)
  if (knownPosition !== latestPosition) {
    setKnownPosition(latestPosition)
    if (range.last === undefined) setRange(extendWindowForward(range, latestPosition))
    else showLatest()
  }

  function showRange(nextRange: TurnRange): void {
    if (!query.isPlaceholderData) setRange(nextRange)
  }

  return {
    query,
    showEarlier:
      range.first > 0 ? () => showRange(extendWindowBackward(range, latestPosition)) : undefined,
    showLater:
      range.last !== undefined
        ? () => showRange(extendWindowForward(range, latestPosition))
        : undefined,
    showLatest,
  }
}

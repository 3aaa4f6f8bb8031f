import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { millisecondsInMinute } from 'date-fns/constants'
import { useIsFocused } from 'expo-router'
import { useStore } from 'zustand'

import { useServices } from '@/hooks/use-services'
import { queryKeys } from '@/services/query-keys'
import type { Services } from '@/services/services'

/**
 * Reads only while the screen is visible. A rolling window ages without any write, so the query
 * runs again on each return to the screen and once a minute.
 */
export function useUsageQuery<Data>(
  queryName: string,
  loadData: (services: Services) => Promise<Data>,
): UseQueryResult<Data> {
  const services = useServices()
  const isFocused = useIsFocused()
  const isForeground = useStore(services.device, (device) => device.isForeground)
  return useQuery({
    queryKey: [...queryKeys.usage, queryName],
    queryFn: () => loadData(services),
    enabled: isFocused && isForeground,
    staleTime: 0,
    refetchInterval: millisecondsInMinute,
    placeholderData: keepPreviousData,
  })
}

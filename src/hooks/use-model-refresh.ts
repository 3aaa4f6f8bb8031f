import { useIsFetching, useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'

import type { ProviderId } from '@/domain/provider'
import { getModelFetchKey, refreshModels, refreshStaleModels } from '@/services/model-catalog'

import { useServices } from './use-services'

interface ModelRefresh {
  refresh(): void
  isRefreshing: boolean
  error: Error | null
}

/** Also refreshes the caches that are stale when it mounts. */
export function useModelRefresh(providerId: ProviderId): ModelRefresh {
  const services = useServices()
  const fetchCount = useIsFetching({ queryKey: getModelFetchKey(providerId) })
  const mutation = useMutation({ mutationFn: (id: ProviderId) => refreshModels(services, id) })

  useEffect(() => {
    void refreshStaleModels(services)
  }, [services])

  return {
    refresh: () => mutation.mutate(providerId),
    isRefreshing: fetchCount > 0,
    error: mutation.variables === providerId ? mutation.error : null,
  }
}

import type { QueryKey, UseQueryOptions } from '@tanstack/react-query'
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds'

import { listCachedModels, replaceCachedModels } from '@/database/model-repository'
import { STREAM_TIMEOUT_MS } from '@/domain/limits'
import type { ModelInfo } from '@/domain/model'
import { PROVIDER_IDS, type ProviderId } from '@/domain/provider'
import { RequestError } from '@/domain/request-error'
import { selectDefaultModel } from '@/providers/default-model'

import { assertOnline } from './connectivity'
import { runWithIdleTimeout } from './idle-timeout'
import { callProvider } from './provider-access'
import { queryKeys } from './query-keys'
import type { Services } from './services'
import { getProviderSettings, updateProviderSettings } from './settings'

const MAX_CACHE_AGE_MS = hoursToMilliseconds(24)

export function getModelsQuery(services: Services): UseQueryOptions<ModelInfo[]> {
  return {
    queryKey: queryKeys.models,
    queryFn: () => services.database.read(listCachedModels),
    gcTime: Infinity,
  }
}

/** Resolves to the cached models of every provider, each provider's newest first. */
export function loadModels(services: Services): Promise<ModelInfo[]> {
  return services.queryClient.fetchQuery(getModelsQuery(services))
}

export function getModelFetchKey(providerId: ProviderId): QueryKey {
  return [...queryKeys.modelFetch, providerId]
}

async function fetchAndStoreModels(
  services: Services,
  providerId: ProviderId,
  stopSignal: AbortSignal,
): Promise<void> {
  const models = await callProvider(services, providerId, (provider) =>
    runWithIdleTimeout(services, { timeoutMs: STREAM_TIMEOUT_MS, stopSignal }, ({ signal }) =>
      provider.listModels(signal),
    ),
  )
  if (models === undefined) return
  if (models.length === 0) {
    throw new RequestError('provider_error', 'This key has access to no chat models.')
  }
  const catalog = await services.database.write(async (session) => {
    await replaceCachedModels(session, providerId, models)
    return listCachedModels(session)
  })
  services.queryClient.setQueryData(queryKeys.models, catalog)
  if (stopSignal.aborted) return

  const { defaultModelId } = getProviderSettings(services, providerId)
  const defaultModel =
    models.find((model) => model.modelId === defaultModelId) ?? selectDefaultModel(models)
  await updateProviderSettings(services, providerId, {
    keyStatus: 'configured',
    defaultModelId: defaultModel?.modelId ?? null,
    lastModelFetchAt: services.dependencies.getTime(),
  })
}

/** Replaces the provider's cache and marks it configured. A failure keeps the cache. */
export async function refreshModels(services: Services, providerId: ProviderId): Promise<void> {
  assertOnline(services)
  // The query joins concurrent refreshes into one request and exposes its progress to the picker.
  await services.queryClient.fetchQuery({
    queryKey: getModelFetchKey(providerId),
    queryFn: ({ signal }) => fetchAndStoreModels(services, providerId, signal).then(() => null),
    staleTime: 0,
  })
}

export function cancelModelFetch(services: Services, providerId: ProviderId): Promise<void> {
  return services.queryClient.cancelQueries({ queryKey: getModelFetchKey(providerId) })
}

/** Refreshes each cache that is older than 24 hours. A failure waits for the next call. */
export async function refreshStaleModels(services: Services): Promise<void> {
  if (!services.device.getState().isForeground) return
  const staleProviderIds = PROVIDER_IDS.filter((providerId) => {
    const { keyStatus, isEnabled, lastModelFetchAt } = getProviderSettings(services, providerId)
    const cacheAgeMs = services.dependencies.getTime() - (lastModelFetchAt ?? 0)
    return keyStatus === 'configured' && isEnabled && cacheAgeMs > MAX_CACHE_AGE_MS
  })
  await Promise.allSettled(staleProviderIds.map((id) => refreshModels(services, id)))
}

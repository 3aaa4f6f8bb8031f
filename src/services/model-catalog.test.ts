import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds'

import { listCachedModels } from '@/database/model-repository'
import { RequestError } from '@/domain/request-error'

import { listFakeModels } from '../../dev/fake-provider/fake-models'
import { createFakeProvider } from '../../dev/fake-provider/fake-provider'
import { TEST_KEYS } from '../../dev/fake-provider/test-keys'
import { advanceUntilSettled } from '../../test/support/test-clock'
import { createTestDevice } from '../../test/support/test-device'
import { startServices } from '../../test/support/test-services'
import { refreshModels, refreshStaleModels } from './model-catalog'
import { getProviderSettings, updateProviderSettings } from './settings'

const MODELS = listFakeModels('openai')

/** Configures OpenAI. `listModels` records only the fetches after that. */
async function startCatalog() {
  const listModels = jest.fn(async () => MODELS)
  const device = createTestDevice({
    createChatProvider: (providerId, apiKey) => ({
      ...createFakeProvider(providerId, apiKey),
      listModels,
    }),
  })
  const app = await startServices({ device, keys: { openai: TEST_KEYS.ok } })
  listModels.mockClear()
  return {
    ...app,
    listModels,
    refreshCache: () => advanceUntilSettled(refreshModels(app.services, 'openai')),
    readCache: () => app.services.database.read(listCachedModels),
    getSettings: () => getProviderSettings(app.services, 'openai'),
  }
}

function advanceHours(hourCount: number) {
  return jest.advanceTimersByTimeAsync(hoursToMilliseconds(hourCount))
}

describe('the 24-hour rule', () => {
  test.each([
    [23.9, 0],
    [24.1, 1],
  ])('a cache of %d hours is fetched %d times', async (ageHours, expectedFetchCount) => {
    const { services, listModels } = await startCatalog()
    await advanceHours(ageHours)

    await refreshStaleModels(services)

    expect(listModels).toHaveBeenCalledTimes(expectedFetchCount)
  })

  test('refreshes a stale cache at launch', async () => {
    const { device, terminateApp, listModels } = await startCatalog()
    await terminateApp()
    await advanceHours(25)

    await startServices({ device, keys: {}, now: new Date() })
    await jest.advanceTimersByTimeAsync(0)

    expect(listModels).toHaveBeenCalledTimes(1)
  })

  test.each(['setOnline', 'setForeground'] as const)(
    'defers a refresh from %s(false) until it is true again',
    async (setterName) => {
      const { services, device, listModels } = await startCatalog()
      device[setterName](false)
      await advanceHours(25)
      await refreshStaleModels(services)
      expect(listModels).not.toHaveBeenCalled()

      device[setterName](true)
      await jest.advanceTimersByTimeAsync(0)

      expect(listModels).toHaveBeenCalledTimes(1)
    },
  )

  test('skips a disabled provider', async () => {
    const { services, listModels } = await startCatalog()
    await updateProviderSettings(services, 'openai', { isEnabled: false })
    await advanceHours(25)

    await refreshStaleModels(services)

    expect(listModels).not.toHaveBeenCalled()
  })
})

describe('a refresh', () => {
  test('replaces the cache, in the order of the list', async () => {
    const { listModels, refreshCache, readCache } = await startCatalog()
    const expectedModels = MODELS.slice(1).reverse()
    listModels.mockResolvedValue(expectedModels)

    await refreshCache()

    expect(await readCache()).toEqual(expectedModels)
  })

  test.each(['network', 'rate_limited', 'quota_exhausted', 'provider_error'] as const)(
    'that fails with %s keeps the cache and the configuration',
    async (errorKind) => {
      const { listModels, refreshCache, readCache, getSettings } = await startCatalog()
      const expectedSettings = getSettings()
      listModels.mockRejectedValue(new RequestError(errorKind))

      await expect(refreshCache()).rejects.toMatchObject({ kind: errorKind })

      expect(await readCache()).toEqual(MODELS)
      expect(getSettings()).toEqual(expectedSettings)
    },
  )

  test('that returns no model keeps the cache', async () => {
    const { listModels, refreshCache, readCache } = await startCatalog()
    listModels.mockResolvedValue([])

    await expect(refreshCache()).rejects.toThrow('no chat models')

    expect(await readCache()).toEqual(MODELS)
  })

  test('times out if the provider does not respond', async () => {
    const { listModels, refreshCache } = await startCatalog()
    listModels.mockReturnValue(new Promise(() => undefined))

    await expect(refreshCache()).rejects.toMatchObject({ kind: 'timeout' })
  })

  test('joins one that is in flight', async () => {
    const { listModels, refreshCache } = await startCatalog()

    await Promise.all([refreshCache(), refreshCache()])

    expect(listModels).toHaveBeenCalledTimes(1)
  })

  test('unconfigures a provider whose key is missing', async () => {
    const { device, refreshCache, getSettings } = await startCatalog()
    device.keychainItems.clear()

    await expect(refreshCache()).rejects.toThrow()

    expect(getSettings().keyStatus).toBe('missing')
  })
})

describe('the default model', () => {
  test('starts as a mid-priced model rather than the first entry', async () => {
    const { getSettings } = await startCatalog()

    expect(getSettings().defaultModelId).toBe('gpt-6.2-sol')
  })

  test('survives a refresh', async () => {
    const { services, refreshCache, getSettings } = await startCatalog()
    await updateProviderSettings(services, 'openai', { defaultModelId: 'gpt-6-luna' })

    await refreshCache()

    expect(getSettings().defaultModelId).toBe('gpt-6-luna')
  })

  test('is replaced once the provider no longer lists it', async () => {
    const { listModels, refreshCache, getSettings } = await startCatalog()
    listModels.mockResolvedValue(MODELS.filter((model) => model.modelId === 'gpt-6-luna'))

    await refreshCache()

    expect(getSettings().defaultModelId).toBe('gpt-6-luna')
  })
})

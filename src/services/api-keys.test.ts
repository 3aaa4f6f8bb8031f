import { describeError } from '@/domain/error-description'

import { TEST_KEYS } from '../../dev/fake-provider/test-keys'
import { advanceUntilSettled } from '../../test/support/test-clock'
import { createTestDevice } from '../../test/support/test-device'
import { completeTurn, readReplies, startServices } from '../../test/support/test-services'
import { deleteApiKey, saveApiKey, testApiKey } from './api-keys'
import { refreshModels } from './model-catalog'
import type { Services } from './services'
import { getProviderSettings } from './settings'

const KEYCHAIN_NAME = 'apikey.openai'

function getKeyStatus(services: Services) {
  return getProviderSettings(services, 'openai').keyStatus
}

function saveKey(services: Services, typedKey: string) {
  return advanceUntilSettled(saveApiKey(services, 'openai', typedKey))
}

function testKey(services: Services, typedKey: string) {
  return advanceUntilSettled(testApiKey(services, 'openai', typedKey))
}

describe('a typed key', () => {
  test.each(['test-\u200bok', 'test-ok\n', '  test-ok ', '\ufefftest-ok'])(
    'is saved clean from %j',
    async (typedKey) => {
      const { services, device } = await startServices({ keys: {} })

      await saveKey(services, typedKey)

      expect(device.keychainItems.get(KEYCHAIN_NAME)).toBe('test-ok')
    },
  )

  test.each([
    ['test ok', /space or line break/],
    [' \u200b\n', /Paste a key first/],
    ['test-ok…', /character that keys never contain/],
  ])('is refused with the cause for %j', async (typedKey, expectedCause) => {
    const { services, device } = await startServices({ keys: {} })

    expect(await saveKey(services, typedKey).catch(describeError)).toMatch(expectedCause)
    expect(device.keychainItems.size).toBe(0)
  })

  test('appears in neither the settings nor the query cache', async () => {
    const { services, device } = await startServices()

    const queries = services.queryClient.getQueryCache().getAll()
    const cacheContents = queries.map(({ queryKey, state }) => [queryKey, state])

    expect(JSON.stringify([cacheContents, [...device.settingsItems]])).not.toContain(TEST_KEYS.ok)
  })
})

describe('Save', () => {
  test('tests the key of an unconfigured provider', async () => {
    const { services } = await startServices({ keys: {} })

    await saveKey(services, TEST_KEYS.ok)

    expect(getKeyStatus(services)).toBe('configured')
  })

  test('leaves a configured provider configured until it rejects the key', async () => {
    const { services } = await startServices()

    await saveKey(services, TEST_KEYS.rejected)
    expect(getKeyStatus(services)).toBe('configured')

    await completeTurn(services, 'Hello')
    expect(getKeyStatus(services)).toBe('rejected')
  })

  test('keeps the key as unverified while offline', async () => {
    const { services, device } = await startServices({ keys: {} })
    device.setOnline(false)

    expect(await saveKey(services, TEST_KEYS.ok).catch(describeError)).toMatch(/offline/)
    expect(device.keychainItems.get(KEYCHAIN_NAME)).toBe(TEST_KEYS.ok)
    expect(getKeyStatus(services)).toBe('unverified')
  })
})

describe('Test', () => {
  test('first saves a typed key', async () => {
    const { services, device } = await startServices()

    await testKey(services, TEST_KEYS.noUsage)

    expect(device.keychainItems.get(KEYCHAIN_NAME)).toBe(TEST_KEYS.noUsage)
  })

  test('uses the saved key if none is typed', async () => {
    const { services } = await startServices()
    await saveKey(services, TEST_KEYS.rejected)

    await expect(testKey(services, '')).rejects.toMatchObject({ kind: 'key_rejected' })
    expect(getKeyStatus(services)).toBe('rejected')
  })
})

test('a model fetch in flight does not configure a provider whose key was deleted', async () => {
  const { services } = await startServices()
  const refresh = refreshModels(services, 'openai').catch(() => undefined)
  await jest.advanceTimersByTimeAsync(100)

  await deleteApiKey(services, 'openai')
  await advanceUntilSettled(refresh)
  await jest.advanceTimersByTimeAsync(1000)

  expect(getKeyStatus(services)).toBe('missing')
})

describe('a launch', () => {
  test('of a new install clears the keys of an earlier install', async () => {
    const device = createTestDevice()
    device.keychainItems.set(KEYCHAIN_NAME, TEST_KEYS.ok)

    await startServices({ device, keys: {} })

    expect(device.keychainItems.size).toBe(0)
  })

  test('after the first keeps the keys', async () => {
    const { device, terminateApp } = await startServices()
    await terminateApp()

    const { services } = await startServices({ device, keys: {} })

    expect(getKeyStatus(services)).toBe('configured')
  })

  test('unconfigures a provider whose key is missing', async () => {
    const { device, terminateApp } = await startServices()
    await terminateApp()
    device.keychainItems.delete(KEYCHAIN_NAME)

    const { services } = await startServices({ device, keys: {} })

    expect(getKeyStatus(services)).toBe('missing')
  })
})

describe('a locked keychain', () => {
  test('unconfigures no provider at launch', async () => {
    const { device, terminateApp } = await startServices()
    await terminateApp()
    jest.spyOn(device.dependencies.keychain, 'getItem').mockRejectedValue(new Error('locked'))

    const { services } = await startServices({ device, keys: {} })

    expect(getKeyStatus(services)).toBe('configured')
  })

  test('fails a reply with its own error kind', async () => {
    const { services, device } = await startServices()
    jest.spyOn(device.dependencies.keychain, 'getItem').mockRejectedValue(new Error('locked'))

    const conversationId = await completeTurn(services, 'Hello', { mode: 'single' })

    expect(await readReplies(services, conversationId)).toMatchObject([
      { errorKind: 'keychain_unavailable' },
    ])
  })

  test('fails Save without quoting the key', async () => {
    const { services, device } = await startServices({ keys: {} })
    const nativeError = new Error(`cannot store ${TEST_KEYS.ok}`)
    jest.spyOn(device.dependencies.keychain, 'setItem').mockRejectedValue(nativeError)

    const message = await saveKey(services, TEST_KEYS.ok).catch(describeError)

    expect(message).toMatch(/^The keychain is locked/)
    expect(message).not.toContain(TEST_KEYS.ok)
  })

  test('leaves the provider configured if Delete fails', async () => {
    const { services, device } = await startServices()
    jest.spyOn(device.dependencies.keychain, 'deleteItem').mockRejectedValue(new Error('locked'))

    await expect(deleteApiKey(services, 'openai')).rejects.toThrow()
    expect(getKeyStatus(services)).toBe('configured')
  })
})

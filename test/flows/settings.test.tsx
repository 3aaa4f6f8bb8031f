import { act, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { getProviderSettings } from '@/services/settings'

import appConfig from '../../app.json'
import { TEST_KEYS } from '../../dev/fake-provider/test-keys'
import { advanceTime, pressButton, renderApp, typeText } from '../support/render-app'
import { createTestDevice } from '../support/test-device'

const KEY_FIELD = 'OpenAI API key'
const MODEL_FETCH_MS = 500

function renderFreshSettings(device = createTestDevice()) {
  return renderApp({ keys: {}, location: '/settings', device })
}

async function renderConfiguredCard() {
  const app = await renderApp({ keys: { openai: TEST_KEYS.ok }, location: '/settings' })
  await pressButton('OpenAI, Configured')
  return app
}

async function submitKey(action: 'Save' | 'Test', typedKey: string) {
  await typeText(KEY_FIELD, typedKey)
  await pressButton(`${action} OpenAI key`)
  await advanceTime(MODEL_FETCH_MS)
}

function createOfflineDevice() {
  const device = createTestDevice()
  device.setOnline(false)
  return device
}

test('acceptance 2: a tested key configures the provider and lists its models', async () => {
  await renderFreshSettings()

  await submitKey('Test', TEST_KEYS.ok)
  expect(screen.getByText('Configured')).toBeOnTheScreen()

  await pressButton(/^OpenAI default model/)
  expect(screen.getAllByRole('radio')).toHaveLength(4)
})

test('acceptance 3: offline, the picker lists the cached models and cannot refresh', async () => {
  const { device } = await renderConfiguredCard()
  await act(async () => device.setOnline(false))

  await pressButton(/^OpenAI default model/)

  expect(screen.getByRole('radio', { name: 'GPT-6 Luna' })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Refresh models' })).toBeDisabled()
})

test('acceptance 12: deleting a key empties the keychain and unconfigures the provider', async () => {
  const { device } = await renderConfiguredCard()

  await pressButton('Delete OpenAI key')
  await pressButton('Delete key')

  expect(device.keychainItems.has('apikey.openai')).toBe(false)
  expect(screen.getByRole('button', { name: 'OpenAI, Not configured' })).toBeOnTheScreen()
})

test('expands only the first card on a fresh install', async () => {
  await renderFreshSettings()

  expect(screen.getAllByLabelText(/API key$/)).toEqual([screen.getByLabelText(KEY_FIELD)])
})

test('shows a mask instead of a saved key', async () => {
  await renderFreshSettings()

  await submitKey('Save', TEST_KEYS.ok)

  expect(screen.getByPlaceholderText(/^•+$/)).toHaveDisplayValue('')
})

test("shows the provider's error for a rejected key", async () => {
  await renderFreshSettings()

  await submitKey('Test', TEST_KEYS.rejected)

  expect(screen.getByRole('button', { name: 'OpenAI, Key rejected' })).toBeOnTheScreen()
  expect(screen.getByRole('alert')).toHaveTextContent(/Incorrect API key provided/)
})

test('keeps a refused key in the field, beside the cause', async () => {
  await renderFreshSettings()

  await submitKey('Save', 'test ok')

  expect(screen.getByLabelText(KEY_FIELD)).toHaveDisplayValue('test ok')
  expect(screen.getByRole('alert')).toHaveTextContent(/space or line break/)
})

test('keeps the typed key if the keychain is locked', async () => {
  const { device } = await renderFreshSettings()
  jest.spyOn(device.dependencies.keychain, 'setItem').mockRejectedValue(new Error('locked'))

  await submitKey('Save', TEST_KEYS.ok)

  expect(screen.getByLabelText(KEY_FIELD)).toHaveDisplayValue(TEST_KEYS.ok)
  expect(screen.getByRole('alert')).toHaveTextContent(/keychain is locked/)
})

test('keeps a typed key while its card is collapsed', async () => {
  await renderFreshSettings()
  await typeText(KEY_FIELD, 'test-')

  await pressButton('OpenAI, Not configured')
  await pressButton('Add key for OpenAI')

  expect(screen.getByLabelText(KEY_FIELD)).toHaveDisplayValue('test-')
})

test('saves a key offline and disables Test', async () => {
  await renderFreshSettings(createOfflineDevice())

  await submitKey('Save', TEST_KEYS.ok)

  expect(screen.getByText('Saved, not tested')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Test OpenAI key' })).toBeDisabled()
})

test('disables "Fetch models" for a provider with no cache while offline', async () => {
  await renderFreshSettings(createOfflineDevice())
  await submitKey('Save', TEST_KEYS.ok)

  await pressButton(/^OpenAI default model/)

  expect(screen.getByRole('button', { name: 'Fetch models' })).toBeDisabled()
})

test('stores the default model that the picker selects', async () => {
  await renderConfiguredCard()

  await pressButton(/^OpenAI default model/)
  await pressButton(screen.getByRole('radio', { name: 'GPT-6 Luna' }))

  expect(screen.getByLabelText('OpenAI default model, GPT-6 Luna')).toBeOnTheScreen()
})

test('disables a provider with its toggle', async () => {
  const { services } = await renderConfiguredCard()

  await pressButton(screen.getByRole('switch', { name: 'Use OpenAI' }))

  expect(screen.getByRole('switch', { name: 'Use OpenAI' })).not.toBeChecked()
  expect(getProviderSettings(services, 'openai').isEnabled).toBe(false)
})

test('links to the page where a key is made', async () => {
  const openUrlSpy = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  await renderFreshSettings()

  await pressButton(screen.getByRole('link', { name: 'Get a key from OpenAI' }))

  expect(openUrlSpy).toHaveBeenCalledWith('https://platform.openai.com/api-keys')
})

test('shows the version and what leaves the phone in About', async () => {
  await renderFreshSettings()

  await pressButton('About')

  expect(screen.getByText(`Version ${appConfig.expo.version}`)).toBeOnTheScreen()
  expect(screen.getByText('What leaves this phone')).toBeOnTheScreen()
})

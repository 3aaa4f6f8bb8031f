import { act, screen } from '@testing-library/react-native'
import { router } from 'expo-router'

import { TEST_KEYS } from '../../dev/fake-provider/test-keys'
import { createManualStreams } from '../support/manual-streams'
import { advanceTime, pressButton, renderApp, typeText } from '../support/render-app'
import { createTestDevice } from '../support/test-device'
import type { StartOptions } from '../support/test-services'

async function openPricing(options?: StartOptions) {
  const app = await renderApp({ ...options, location: '/settings' })
  await pressButton('Pricing')
  return app
}

async function editPrice(modelRow: RegExp, inputPrice: string, outputPrice: string) {
  await pressButton(modelRow)
  await typeText('Input price', inputPrice)
  await typeText('Output price', outputPrice)
  await pressButton('Save price')
}

test('acceptance 9: 1,000 tokens in and 2,000 out at 1.00/3.00 cost $0.0070', async () => {
  const { createChatProvider, getStream } = createManualStreams()
  await openPricing({
    keys: { openai: TEST_KEYS.ok },
    device: createTestDevice({ createChatProvider }),
  })
  await editPrice(/^GPT-6.2 Sol,/, '1.00', '3.00')
  await pressButton('Back')
  act(() => router.navigate('/'))
  await advanceTime()
  await pressButton('New Single')
  await typeText('Prompt', 'Name three moons of Jupiter')
  await pressButton('Send')

  await act(async () => {
    const stream = await getStream()
    await stream.emitText('Io, Europa and Ganymede')
    await stream.finish({ inputTokens: 1000, outputTokens: 2000 })
  })
  await advanceTime()

  expect(screen.getByText(/(^|\s)\$0\.0070/)).toBeOnTheScreen()
})

test('shows the date of the bundled prices', async () => {
  await openPricing()

  expect(screen.getByText(/Bundled prices are from \w+ \d+, \d{4}/)).toBeOnTheScreen()
})

test('lists only the models that match the search', async () => {
  await openPricing()

  await typeText('Search models', 'haiku')

  expect(screen.getAllByRole('button', { name: /, Bundled,/ })).toHaveLength(1)
})

test('marks a typed price as edited', async () => {
  await openPricing()

  await editPrice(/^GPT-6 Luna,/, '0,15', '$2')

  expect(
    screen.getByLabelText('GPT-6 Luna, Edited, $0.15, $2.00, input and output'),
  ).toBeOnTheScreen()
})

test('counts the edited prices in Settings', async () => {
  await openPricing()
  await editPrice(/^GPT-6 Luna,/, '1', '3')

  await pressButton('Back')

  expect(screen.getByRole('button', { name: 'Pricing, 1 edited' })).toBeOnTheScreen()
})

test('keeps a price bundled when it is saved unchanged', async () => {
  await openPricing()
  await pressButton(/^GPT-6 Luna,/)

  await pressButton('Save price')

  expect(screen.getByLabelText(/^GPT-6 Luna, Bundled,/)).toBeOnTheScreen()
})

test('resets an edited price to the bundled one', async () => {
  await openPricing()
  await editPrice(/^GPT-6 Luna,/, '1', '3')

  await pressButton(/^GPT-6 Luna,/)
  await pressButton('Reset price')

  expect(screen.getByLabelText(/^GPT-6 Luna, Bundled,/)).toBeOnTheScreen()
})

test('shows the cause beside each refused field', async () => {
  await openPricing()

  await editPrice(/^GPT-6 Luna,/, '1,2,3', '-1')

  expect(screen.getByText('Use only one decimal point or comma.')).toBeOnTheScreen()
  expect(screen.getByText("The amount can't be negative.")).toBeOnTheScreen()
})

test('accepts a price of 0 for a model with no known price', async () => {
  await openPricing({ keys: { groq: TEST_KEYS.ok } })

  await editPrice(/^Compound Next, No known price$/, '0', '0')

  expect(screen.getByLabelText(/^Compound Next, Edited, \$0.00, \$0.00/)).toBeOnTheScreen()
})

test('keeps the typed price and names the cause when the save fails', async () => {
  const { device } = await openPricing()
  jest
    .spyOn(device.connection, 'query')
    .mockRejectedValueOnce(new Error('database or disk is full'))

  await editPrice(/^GPT-6 Luna,/, '1', '3')

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Output price')).toHaveDisplayValue('3')
})

test('leads to Settings when no model is cached', async () => {
  await openPricing({ keys: {} })

  await pressButton('Open Settings')

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen()
})

import { act, screen, within } from '@testing-library/react-native'

import { updateSettings } from '@/services/settings'

import { TEST_KEYS } from '../../dev/fake-provider/test-keys'
import { launchServices } from '../support/app-launch'
import { advanceTime, pressButton, renderApp, renderRoutes, typeText } from '../support/render-app'
import {
  getColumn,
  MOONS_PROMPT,
  renderManualConversation,
  REPLY_DURATION_MS,
  submitText,
} from '../support/render-conversation'
import { completeTurn } from '../support/test-services'

const NEW_COMPARISON = '/compare/new-conversation'

async function renderFinishedComparison(anthropicKey: string = TEST_KEYS.ok) {
  const keys = { openai: TEST_KEYS.ok, anthropic: anthropicKey }
  const app = await renderApp({ keys, location: NEW_COMPARISON })
  await submitText(MOONS_PROMPT)
  await advanceTime(2000)
  return app
}

test('acceptance 4: two columns stream together and end done with tokens and a cost', async () => {
  await renderApp()
  await pressButton('New Compare')
  await submitText(MOONS_PROMPT)

  await advanceTime(1100)
  expect(getColumn('openai').getByText('Streaming')).toBeOnTheScreen()
  expect(getColumn('openai').getByText(/Three moons/)).toBeOnTheScreen()
  expect(getColumn('anthropic').getByText('Streaming')).toBeOnTheScreen()
  expect(getColumn('anthropic').getByText(/Here are/)).toBeOnTheScreen()

  await advanceTime(REPLY_DURATION_MS)
  for (const column of [getColumn('openai'), getColumn('anthropic')]) {
    expect(column.getByText('Done')).toBeOnTheScreen()
    expect(column.getByText(/^\d+ in\s+\d+ out/)).toBeOnTheScreen()
    expect(column.getByText(/^\$0\.\d{4}$/)).toBeOnTheScreen()
  }
})

test('acceptance 5: an invalid key fails its column and the other completes', async () => {
  await renderApp({ location: '/settings' })
  await pressButton('OpenAI, Configured')
  await typeText('OpenAI API key', TEST_KEYS.rejected)
  await pressButton('Save OpenAI key')
  await pressButton(screen.getByLabelText('Chats'))
  await pressButton('New Compare')

  await submitText(MOONS_PROMPT)
  await advanceTime(REPLY_DURATION_MS)

  expect(getColumn('openai').getByText('Key rejected — update in Settings')).toBeOnTheScreen()
  expect(getColumn('anthropic').getByText('Done')).toBeOnTheScreen()
})

test('a comparison is still there after a restart', async () => {
  const { device, terminateApp } = await renderFinishedComparison()
  await advanceTime(REPLY_DURATION_MS)
  screen.unmount()
  await terminateApp()

  const { services } = await launchServices(device)
  await renderRoutes(async () => services)
  await pressButton(new RegExp(`^${MOONS_PROMPT}`))

  expect(getColumn('anthropic').getByText(/Galilean moons/)).toBeOnTheScreen()
})

test('the footer adds up the cost of the columns', async () => {
  const { finishReply } = await renderManualConversation('compare')
  await submitText(MOONS_PROMPT)

  await finishReply('openai', { inputTokens: 1000, outputTokens: 2000 })
  await finishReply('anthropic', { inputTokens: 1000, outputTokens: 1000 })

  expect(screen.getByLabelText('Total cost $0.0340')).toBeOnTheScreen()
})

test("the tab bar names each column's live status", async () => {
  const { emitText } = await renderManualConversation('compare')
  await submitText(MOONS_PROMPT)

  await emitText('openai', 'Io')

  expect(screen.getByRole('tab', { name: 'OpenAI, Streaming' })).toBeOnTheScreen()
  expect(screen.getByRole('tab', { name: 'Anthropic, Queued' })).toBeOnTheScreen()
})

test('Retry waits for the delay of a rate limit', async () => {
  await renderFinishedComparison(TEST_KEYS.rateLimited)
  expect(screen.getByText('You can retry in 11 s')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Retry' })).toBeDisabled()

  await advanceTime(11_000)

  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled()
})

test('a silent provider times out', async () => {
  await renderFinishedComparison(TEST_KEYS.timeout)

  await advanceTime(60_000)

  expect(getColumn('anthropic').getByText('Timed out')).toBeOnTheScreen()
})

test('estimated token counts carry "~"', async () => {
  await renderFinishedComparison(TEST_KEYS.noUsage)

  await advanceTime(REPLY_DURATION_MS)

  expect(getColumn('anthropic').getByText(/^~\d+ in\s+~\d+ out/)).toBeOnTheScreen()
})

test('the column menu stops that column alone', async () => {
  await renderManualConversation('compare')
  await submitText(MOONS_PROMPT)

  await pressButton('OpenAI column menu')
  await pressButton('Stop this answer')

  expect(getColumn('openai').getByText('Stopped')).toBeOnTheScreen()
  expect(getColumn('anthropic').getByText('Queued')).toBeOnTheScreen()
})

test('a model chosen before the first prompt answers it', async () => {
  const { device } = await renderApp({ location: NEW_COMPARISON })
  await pressButton('Model: GPT-6.2 Sol, OpenAI')
  await pressButton(screen.getByRole('radio', { name: 'GPT-6 Luna' }))

  await submitText(MOONS_PROMPT)

  expect(device.requests[0]?.model.modelId).toBe('gpt-6-luna')
})

test('an example prompt fills the composer', async () => {
  await renderApp({ location: NEW_COMPARISON })

  await pressButton(MOONS_PROMPT)

  expect(screen.getByLabelText('Prompt')).toHaveDisplayValue(MOONS_PROMPT)
})

test('with one provider, Compare leads to Settings', async () => {
  await renderApp({ keys: { openai: TEST_KEYS.ok }, location: NEW_COMPARISON })

  await pressButton('Open Settings')

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen()
})

test('offline, a banner blocks sending and the draft stays', async () => {
  const { device } = await renderApp({ location: NEW_COMPARISON })
  await typeText('Prompt', MOONS_PROMPT)

  act(() => device.setOnline(false))

  expect(screen.getByText(/You're offline/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
  expect(screen.getByLabelText('Prompt')).toHaveDisplayValue(MOONS_PROMPT)
})

describe('the overview', () => {
  const getCard = (providerId: string) => within(screen.getByTestId(`overview-${providerId}`))

  test('streams live', async () => {
    const { emitText } = await renderManualConversation('compare')
    await submitText(MOONS_PROMPT)
    await pressButton('Show overview')

    await emitText('anthropic', 'Io is **volcanic')

    expect(getCard('anthropic').getByText('Io is volcanic')).toBeOnTheScreen()
  })

  test('marks the fastest and the cheapest answer', async () => {
    const { finishReply } = await renderManualConversation('compare')
    await submitText(MOONS_PROMPT)
    await finishReply('openai', { inputTokens: 10, outputTokens: 2000 })
    await finishReply('anthropic', { inputTokens: 10, outputTokens: 20 })

    await pressButton('Show overview')

    expect(getCard('openai').getByText('Fastest')).toBeOnTheScreen()
    expect(getCard('anthropic').getByText('Cheapest')).toBeOnTheScreen()
  })

  test('marks the answer picked as best', async () => {
    await renderApp({
      prepare: async (services) => `/compare/${await completeTurn(services, MOONS_PROMPT)}`,
    })
    await pressButton(getColumn('anthropic').getByRole('button', { name: 'Pick as best' }))

    await pressButton('Show overview')

    expect(getCard('anthropic').getByText('Your pick')).toBeOnTheScreen()
  })
})

describe('before sending', () => {
  test('the estimate breaks down by column', async () => {
    await renderApp({ location: NEW_COMPARISON })
    await typeText('Prompt', 'x'.repeat(4000))

    await pressButton('Estimated cost ~$0.0140')

    expect(screen.getAllByText('~1,000 in · ~500 out')).toHaveLength(2)
  })

  test("the estimate uses each thread's history and each model's usual answer length", async () => {
    const { finishReply } = await renderManualConversation('compare')
    await submitText(MOONS_PROMPT)
    await finishReply('openai', { inputTokens: 1000, outputTokens: 2000 })
    await finishReply('anthropic', { inputTokens: 10, outputTokens: 20 })
    await typeText('Prompt', 'Why?')

    await pressButton(/^Estimated cost/)

    expect(screen.getByText('~3,001 in · ~2,000 out')).toBeOnTheScreen()
  })

  async function sendPastBudget() {
    const app = await renderApp({
      location: NEW_COMPARISON,
      prepare: (services) => updateSettings(services, { budgetNanoUsd: 1_000_000 }),
    })
    await submitText(MOONS_PROMPT)
    return app
  }

  test('a prompt that would pass the budget waits for a confirmation', async () => {
    const { device } = await sendPastBudget()

    expect(screen.getByText('This would pass your budget')).toBeOnTheScreen()
    expect(device.requests).toHaveLength(0)
  })

  test('"Send anyway" sends it', async () => {
    const { device } = await sendPastBudget()

    await pressButton('Send anyway')

    expect(device.requests).toHaveLength(2)
  })
})

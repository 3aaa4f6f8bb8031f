import { act, fireEvent, screen } from '@testing-library/react-native'
import { router } from 'expo-router'

import type { UsageRecord } from '@/domain/usage-record'
import { loadConversation, togglePreferredReply } from '@/services/conversations'
import { invalidateQueries, queryKeys } from '@/services/query-keys'

import { advanceTime, pressButton, renderApp, typeText } from '../support/render-app'
import { completeTurn, readReplies } from '../support/test-services'
import { addUsageRecords, HOUR_MS } from '../support/usage-records'

const NOW = new Date('2027-03-16T12:00:00Z')

function createAgedRecord(ageHours: number, changes?: Partial<UsageRecord>) {
  return { at: NOW.getTime() - ageHours * HOUR_MS, ...changes }
}

function renderUsage(records: Partial<UsageRecord>[]) {
  return renderApp({
    now: NOW,
    location: '/usage',
    prepare: (services) => addUsageRecords(services, records),
  })
}

async function openRoute(path: '/' | '/usage') {
  act(() => router.navigate(path))
  await advanceTime()
  await advanceTime()
}

async function selectWindow(name: string) {
  await pressButton(screen.getByRole('tab', { name }))
}

async function saveBudget(amount: string) {
  await pressButton('Budget')
  await typeText('Budget in US dollars', amount)
  await pressButton('Save budget')
}

test('acceptance 11: deleting a conversation keeps its tokens in the 7d stats', async () => {
  let conversationId = ''
  const { services } = await renderApp({
    async prepare(preparedServices) {
      conversationId = await completeTurn(preparedServices, 'Hello', { mode: 'single' })
    },
  })
  const [reply] = await readReplies(services, conversationId)

  fireEvent(screen.getByRole('button', { name: /^Hello/ }), 'swipeableOpenStartDrag')
  await pressButton('Delete')
  await pressButton('Delete conversation')
  expect(screen.getByText('No conversations yet')).toBeOnTheScreen()
  await openRoute('/usage')
  await selectWindow('7d')

  expect(screen.getByLabelText(`Input tokens: ${reply?.inputTokens}`)).toBeOnTheScreen()
  expect(screen.getByLabelText(`Output tokens: ${reply?.outputTokens}`)).toBeOnTheScreen()
})

describe('the report', () => {
  test('says so when the period has no usage', async () => {
    await renderUsage([createAgedRecord(25)])

    await selectWindow('24h')

    expect(screen.getByText('No usage in this period')).toBeOnTheScreen()
  })

  test('shows each model, the provider subtotal and the grand total', async () => {
    await renderUsage([
      createAgedRecord(1),
      createAgedRecord(2, { modelId: 'gpt-6-luna' }),
      createAgedRecord(3, { providerId: 'anthropic', modelId: 'claude-haiku-5-5' }),
    ])

    for (const label of [
      'GPT-6.2 Sol, $0.0100, 1 request · 100 in · 200 out',
      'OpenAI, 2 models, $0.0200, 2 requests · 200 in · 400 out',
      'Anthropic, Claude Haiku 5.5, $0.0100, 1 request · 100 in · 200 out',
      'Total, $0.0300, 3 requests · 300 in · 600 out',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen()
    }
  })

  test("shows a bar's figures on a tap", async () => {
    await renderUsage([createAgedRecord(1), createAgedRecord(30, { costNanoUsd: 25_000_000 })])

    await pressButton(/ – .*: \$0\.0250$/)

    expect(screen.getByLabelText('Estimated cost, selected day: $0.0250')).toBeOnTheScreen()
  })

  test('steps from a selected bar to its neighbour', async () => {
    await renderUsage([createAgedRecord(1), createAgedRecord(30, { costNanoUsd: 25_000_000 })])
    await pressButton(/ – .*: \$0\.0250$/)

    await pressButton('Later')

    expect(screen.getByLabelText('Estimated cost, selected day: $0.0100')).toBeOnTheScreen()
  })

  test('leads from the note on unpriced requests to Pricing', async () => {
    await renderUsage([createAgedRecord(1, { costNanoUsd: null })])
    expect(screen.getByText('1 request had no known price, counted as $0.')).toBeOnTheScreen()

    await pressButton('Pricing')

    expect(screen.getByRole('heading', { name: 'Pricing' })).toBeOnTheScreen()
  })

  test('recovers from a failed read with Try again', async () => {
    const { device } = await renderUsage([createAgedRecord(1)])
    jest.spyOn(device.connection, 'query').mockRejectedValueOnce(new Error('disk I/O error'))
    await selectWindow('30d')

    await pressButton('Try again')

    expect(screen.getByLabelText('Estimated cost: $0.0100')).toBeOnTheScreen()
  })
})

describe('freshness', () => {
  test('drops a record that aged out of the window while another tab was open', async () => {
    await renderUsage([createAgedRecord(167)])
    await openRoute('/')
    jest.setSystemTime(NOW.getTime() + 2 * HOUR_MS)

    await openRoute('/usage')

    expect(screen.getByText('No usage in this period')).toBeOnTheScreen()
  })

  test('runs no query while another tab is open', async () => {
    const { services, device } = await renderUsage([createAgedRecord(1)])
    await openRoute('/')
    const query = jest.spyOn(device.connection, 'query')

    await act(() => invalidateQueries(services, queryKeys.usage))
    await advanceTime(120_000)

    expect(query).not.toHaveBeenCalled()
  })
})

describe('the budget', () => {
  test('shows the spending of 30 days against a typed amount', async () => {
    await renderUsage([createAgedRecord(1), createAgedRecord(700)])

    await saveBudget('0,5')

    expect(screen.getByText('$0.0200 of $0.50 in the last 30 days')).toBeOnTheScreen()
  })

  test('says by how much it is exceeded', async () => {
    await renderUsage([createAgedRecord(1, { costNanoUsd: 1_250_000_000 })])

    await saveBudget('1')

    expect(screen.getByText('$0.2500 over')).toBeOnTheScreen()
  })

  test('names the cause when it refuses an ambiguous amount', async () => {
    await renderUsage([])

    await saveBudget('1,000')

    expect(screen.getByText(/^The comma in 1,000 can be read two ways/)).toBeOnTheScreen()
  })

  test('can be removed', async () => {
    await renderUsage([])
    await saveBudget('5')

    await pressButton('Budget')
    await pressButton('Remove budget')

    expect(screen.queryByText(/in the last 30 days/)).toBeNull()
  })
})

describe('the ranking', () => {
  test('says how to mark a best answer while none is marked', async () => {
    await renderUsage([])

    expect(screen.getByText(/tap “Pick as best”/)).toBeOnTheScreen()
  })

  test('shows each model with its sample size', async () => {
    await renderApp({
      location: '/usage',
      async prepare(services) {
        const detail = await loadConversation(services, await completeTurn(services, 'Hello'))
        await togglePreferredReply(services, detail!.latestExchanges[1]!)
      },
    })

    expect(screen.getByLabelText(/^Claude .*, 1 of 1, Median cost \$/)).toBeOnTheScreen()
    expect(screen.getByLabelText(/^GPT.*, 0 of 1, Median cost \$/)).toBeOnTheScreen()
  })
})

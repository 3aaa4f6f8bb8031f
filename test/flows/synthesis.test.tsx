import { act, screen, within } from '@testing-library/react-native'
import { router } from 'expo-router'

import { syntheses } from '@/database/schema'
import { formatCost } from '@/domain/cost'
import { RequestError } from '@/domain/request-error'
import type { SynthesisSections } from '@/domain/synthesis'
import { loadConversation } from '@/services/conversations'
import { updateProviderSettings, updateSettings } from '@/services/settings'

import { readLabelledAnswers } from '../../dev/fake-provider/fake-synthesis'
import { TEST_KEYS } from '../../dev/fake-provider/test-keys'
import { advanceTime, pressButton, renderApp } from '../support/render-app'
import {
  getColumn,
  MOONS_PROMPT,
  renderManualConversation,
  REPLY_DURATION_MS,
  submitText,
} from '../support/render-conversation'
import { completeTurn, type StartOptions } from '../support/test-services'

const SECTION_KEYS = ['consensus', 'disagreements', 'uniqueClaims', 'questionable']
const OPENAI_ANSWER = 'Ganymede is the largest moon.'

async function pressAndSettle(name: Parameters<typeof pressButton>[0], durationMs = 0) {
  await pressButton(name)
  await advanceTime(durationMs)
}

function renderComparison(options?: StartOptions) {
  return renderApp({
    ...options,
    prepare: async (services) => `/compare/${await completeTurn(services, MOONS_PROMPT)}`,
  })
}

async function renderSynthesis() {
  const app = await renderComparison()
  await pressAndSettle('Synthesise', REPLY_DURATION_MS)
  return app
}

/** Starts a synthesis whose reply the test writes. `label` is that of OpenAI's answer. */
async function startManualSynthesis() {
  const app = await renderManualConversation('compare')
  await submitText(MOONS_PROMPT)
  await app.emitText('openai', OPENAI_ANSWER)
  await app.finishReply('openai')
  await app.emitText('anthropic', 'Europa hides an ocean.')
  await app.finishReply('anthropic')
  await pressAndSettle('Synthesise')
  const part = app.device.requests.at(-1)?.messages[0]?.parts[0]
  const answers = readLabelledAnswers(part?.type === 'text' ? part.text : '')

  async function finishSynthesis(reply: string | Partial<SynthesisSections>) {
    const emptySections = Object.fromEntries(SECTION_KEYS.map((key) => [key, '']))
    const text = typeof reply === 'string' ? reply : JSON.stringify({ ...emptySections, ...reply })
    await app.emitText('openai', text)
    await app.finishReply('openai')
  }
  const label = answers.find(({ text }) => text === OPENAI_ANSWER)?.label
  return { ...app, label, finishSynthesis }
}

test('acceptance 6: Synthesise fills four sections, and its cost appears in the 24h stats', async () => {
  const { services } = await renderComparison()
  // No column used this model, so its row in Usage holds only the synthesis.
  const synthesisModel = { providerId: 'anthropic', modelId: 'claude-haiku-5-5' } as const
  await act(() => updateSettings(services, { synthesisModel }))

  await pressAndSettle('Synthesise', REPLY_DURATION_MS)

  for (const key of SECTION_KEYS) {
    const section = within(screen.getByTestId(`section-${key}`))
    expect(section.getAllByRole('button', { name: /Said by/ })).not.toHaveLength(0)
  }
  const [synthesis] = await services.database.read((session) => session.select().from(syntheses))
  expect(synthesis?.costNanoUsd).toBeGreaterThan(0)
  expect(screen.getByText(formatCost(synthesis!))).toBeVisible()
  act(() => router.dismissTo('/usage'))
  await advanceTime()
  await pressAndSettle(screen.getByRole('tab', { name: '24h' }))
  expect(screen.getByText('Claude Haiku 5.5')).toBeVisible()
  expect(screen.getAllByText(formatCost(synthesis!))).not.toHaveLength(0)
})

test('Synthesise is disabled until two columns are done', async () => {
  const { emitText, finishReply } = await renderManualConversation('compare')
  await submitText(MOONS_PROMPT)
  await emitText('openai', 'Io')
  await finishReply('openai')
  expect(screen.getByRole('button', { name: 'Synthesise' })).toBeDisabled()

  await emitText('anthropic', 'Europa')
  await finishReply('anthropic')

  expect(screen.getByRole('button', { name: 'Synthesise' })).toBeEnabled()
})

test('opening the route sends no request', async () => {
  const { device } = await renderApp({
    async prepare(services) {
      const detail = await loadConversation(services, await completeTurn(services, MOONS_PROMPT))
      return `/synthesis/${detail?.latestTurn.id}`
    },
  })
  await advanceTime(REPLY_DURATION_MS)

  expect(screen.getByRole('button', { name: 'Synthesise' })).toBeEnabled()
  expect(device.requests).toHaveLength(2)
})

test('the route of a deleted turn says so', async () => {
  await renderApp({ location: '/synthesis/deleted' })

  expect(screen.getByText('This comparison is gone')).toBeVisible()
})

test('a synthesis continues after its sheet closes', async () => {
  await renderComparison()
  await pressAndSettle('Synthesise')

  await pressAndSettle('Close synthesis', REPLY_DURATION_MS)

  expect(screen.getByRole('button', { name: 'View synthesis' })).toBeVisible()
})

test("an earlier turn's synthesis reopens offline with no request", async () => {
  const { device } = await renderSynthesis()
  await pressAndSettle('Close synthesis')
  await submitText('And Saturn?')
  await advanceTime(REPLY_DURATION_MS)
  act(() => device.setOnline(false))
  const requestCount = device.requests.length

  await pressAndSettle(getColumn('openai').getByRole('button', { name: /^View synthesis/ }))

  expect(screen.getByText('Ganymede is the largest moon.')).toBeVisible()
  expect(device.requests).toHaveLength(requestCount)
})

test('Show closes the sheet and highlights the passage in its column', async () => {
  await renderSynthesis()
  await pressButton(/^Ganymede is the largest moon\./)

  await pressAndSettle(/Found in Anthropic's answer. Show$/)

  expect(screen.queryByText('Consensus')).toBeNull()
  expect(getColumn('anthropic').getAllByTestId('markdown-highlight')[0]).toHaveTextContent(
    'Ganymede',
  )
})

test('an invented quote shows as unverified', async () => {
  const { label, finishSynthesis } = await startManualSynthesis()
  await finishSynthesis({ consensus: `- Titan orbits it. [Titan is the largest moon](#${label})` })

  await pressButton('Titan orbits it. No verified quote. Unverified for OpenAI.')

  expect(screen.getByText("Unverified: not found in OpenAI's answer")).toBeVisible()
})

test('a real quote credited to the wrong answer shows as unverified', async () => {
  const { label, finishSynthesis } = await startManualSynthesis()
  await finishSynthesis({ consensus: `- It is wet. [Europa hides an ocean](#${label})` })

  await pressButton(/^It is wet/)

  expect(screen.getByText("Unverified: not found in OpenAI's answer")).toBeVisible()
})

test('an empty section says that nothing was found', async () => {
  const { finishSynthesis } = await startManualSynthesis()

  await finishSynthesis({ consensus: 'They agree.' })

  expect(screen.getByText('No disagreements were found.')).toBeVisible()
})

test('a reply that is not JSON shows under Consensus with a warning', async () => {
  const { finishSynthesis } = await startManualSynthesis()

  await finishSynthesis('They mostly agree.')

  expect(
    within(screen.getByTestId('section-consensus')).getByText('They mostly agree.'),
  ).toBeVisible()
  expect(screen.getByText(/wasn't in the expected format/)).toBeVisible()
})

test('an answer that finished afterwards is said to be not included', async () => {
  const keys = { openai: TEST_KEYS.ok, xai: TEST_KEYS.ok, groq: TEST_KEYS.ok }
  await renderApp({ keys, location: '/compare/new-conversation' })
  await submitText(MOONS_PROMPT)
  await advanceTime(1600)

  await pressAndSettle('Synthesise', REPLY_DURATION_MS)

  expect(screen.getByText(/^Not included: xAI \(finished afterwards\)/)).toBeVisible()
})

test('Stop offers to synthesise again', async () => {
  await startManualSynthesis()

  await pressAndSettle('Stop')

  expect(screen.getByText('Stopped')).toBeVisible()
  expect(screen.getByRole('button', { name: 'Synthesise' })).toBeEnabled()
})

test('a failed Regenerate shows its error above the earlier synthesis', async () => {
  const { finishSynthesis, updateStream } = await startManualSynthesis()
  await finishSynthesis({ consensus: 'They agree.' })
  await pressAndSettle('Regenerate')

  await updateStream('openai', (stream) => stream.fail(new RequestError('overloaded')))

  expect(screen.getByText('The provider is overloaded')).toBeVisible()
  expect(screen.getByText('They agree.')).toBeVisible()
})

test('a synthesis that could not be saved is still there when the sheet reopens', async () => {
  const { device, finishSynthesis } = await startManualSynthesis()
  await device.connection.execute('PRAGMA query_only = ON')
  await finishSynthesis({ consensus: 'They agree.' })
  await pressAndSettle('Close synthesis')

  await pressAndSettle('Synthesis not saved')

  expect(screen.getByText('They agree.')).toBeVisible()
  expect(screen.getByRole('button', { name: 'Save again' })).toBeEnabled()
})

test('an unusable synthesis model can be replaced in the sheet', async () => {
  const { services } = await renderComparison()
  await act(async () => {
    await updateSettings(services, {
      synthesisModel: { providerId: 'openai', modelId: 'gpt-6-luna' },
    })
    await updateProviderSettings(services, 'openai', { isEnabled: false })
  })
  await pressAndSettle('Synthesise')

  await pressAndSettle('Change')
  await pressAndSettle(screen.getByText('Claude Haiku 5.5'))

  expect(screen.getByRole('button', { name: 'Synthesise' })).toBeEnabled()
})

test('Settings returns the synthesis model to automatic', async () => {
  const synthesisModel = { providerId: 'anthropic', modelId: 'claude-haiku-5-5' } as const
  await renderApp({
    location: '/settings',
    prepare: (services) => updateSettings(services, { synthesisModel }),
  })
  await pressButton('Synthesis model, Claude Haiku 5.5')

  await pressAndSettle(/^Choose automatically/)

  expect(
    screen.getByRole('button', { name: 'Synthesis model, Automatic, GPT-6.2 Sol' }),
  ).toBeVisible()
})

test('Export PDF shares the synthesis', async () => {
  const { device } = await renderSynthesis()

  await pressAndSettle('Export PDF', 1000)

  expect(device.sharedItems).toMatchObject([
    { mimeType: 'application/pdf', content: expect.stringContaining('Unique claims') },
  ])
})

test('a failed export shows in the sheet', async () => {
  const { device } = await renderSynthesis()
  jest.spyOn(device.dependencies.documentWriter, 'writeText').mockRejectedValue(new Error('ENOSPC'))

  await pressAndSettle('Share as Markdown', 1000)

  expect(screen.getByText(/^The export failed\. This phone's storage is full/)).toBeVisible()
})

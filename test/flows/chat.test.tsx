import { screen } from '@testing-library/react-native'

import { launchServices } from '../support/app-launch'
import { advanceTime, pressButton, renderApp, renderRoutes, typeText } from '../support/render-app'
import {
  chooseMenuItem,
  MOONS_PROMPT,
  pressStop,
  renderManualConversation,
  REPLY_DURATION_MS,
  submitText,
} from '../support/render-conversation'
import { completeTurn } from '../support/test-services'

function renderChat(...prompts: string[]) {
  return renderApp({
    async prepare(services) {
      let conversationId: string | undefined
      for (const prompt of prompts) {
        conversationId = await completeTurn(services, prompt, { mode: 'single', conversationId })
      }
      return `/chat/${conversationId}`
    },
  })
}

async function switchToClaude() {
  await pressButton('Model: GPT-6.2 Sol')
  await pressButton(screen.getByRole('tab', { name: 'Anthropic' }))
  await pressButton(screen.getByRole('radio', { name: 'Claude Haiku 5.5' }))
}

test('acceptance 8: Stop keeps the partial text and writes a usage record', async () => {
  const { emitText, device } = await renderManualConversation('chat')
  await submitText(MOONS_PROMPT)
  await emitText('openai', 'Io, Europa')

  await pressStop()

  expect(screen.getByText('Stopped')).toBeOnTheScreen()
  expect(screen.getByText('Io, Europa')).toBeOnTheScreen()
  expect(await device.countRows('usage_records')).toBe(1)
})

test('a reply shows its model, tokens and cost', async () => {
  const { finishReply } = await renderManualConversation('chat')
  await submitText(MOONS_PROMPT)

  await finishReply('openai', { inputTokens: 1000, outputTokens: 2000 })

  expect(screen.getByRole('button', { name: /1,000 in/ })).toHaveTextContent(
    'GPT-6.2 Sol1,000 in · 2,000 out · $0.0220',
  )
})

test("a tap on a reply's figures shows their detail", async () => {
  const { finishReply } = await renderManualConversation('chat')
  await submitText(MOONS_PROMPT)
  await finishReply('openai', { inputTokens: 1000, outputTokens: 2000, cachedInputTokens: 768 })

  await pressButton(/1,000 in/)

  expect(screen.getByTestId('sheet')).toHaveTextContent(/Of which cached768/)
})

test('a truncated answer says so', async () => {
  const { emitText, finishReply } = await renderManualConversation('chat')
  await submitText(MOONS_PROMPT)
  await emitText('openai', 'Io')

  await finishReply('openai', {}, 'length')

  expect(screen.getByText(/cut off/)).toBeOnTheScreen()
})

test('reasoning is collapsed under its duration until it is tapped', async () => {
  const { updateStream, emitText, finishReply } = await renderManualConversation('chat')
  await submitText(MOONS_PROMPT)
  await advanceTime(3000)
  await updateStream('openai', (stream) =>
    stream.emit({ type: 'reasoning', text: 'Galileo saw four.' }),
  )
  await emitText('openai', 'Io')
  await finishReply('openai')
  expect(screen.queryByText('Galileo saw four.')).not.toBeOnTheScreen()

  await pressButton('Thought for 3 s')

  expect(screen.getByText('Galileo saw four.')).toBeOnTheScreen()
})

test('a model switch inserts a divider', async () => {
  await renderChat(MOONS_PROMPT)

  await switchToClaude()

  expect(screen.getByText('Model changed to Claude Haiku 5.5')).toBeOnTheScreen()
})

test('the prompt after a switch goes to the new provider, with the history', async () => {
  const { device } = await renderChat(MOONS_PROMPT)
  await switchToClaude()

  await submitText('And Saturn?')

  expect(device.requests[1]?.model.modelId).toBe('claude-haiku-5-5')
  expect(device.requests[1]?.messages).toHaveLength(3)
})

test('a thread whose model has gone offers the picker', async () => {
  await renderApp({
    async prepare(services) {
      const conversationId = await completeTurn(services, MOONS_PROMPT, { mode: 'single' })
      const connection = await services.dependencies.openSqlConnection()
      await connection.execute("UPDATE threads SET model_id = 'gpt-retired'")
      return `/chat/${conversationId}`
    },
  })

  await pressButton('Choose another')

  expect(screen.getByRole('heading', { name: 'OpenAI models' })).toBeOnTheScreen()
})

test('only the last reply can be regenerated', async () => {
  const { device } = await renderChat('First', 'Second')

  await pressButton('Regenerate')

  expect(device.requests[2]?.messages).toEqual(device.requests[1]?.messages)
})

test('Share hands the answer to the share sheet', async () => {
  const { device } = await renderChat(MOONS_PROMPT)

  await pressButton('Share answer')

  expect(device.sharedItems).toEqual([{ content: expect.stringContaining('**Ganymede**') }])
})

test('a long thread opens at its end and pages backwards', async () => {
  await renderChat(...Array.from({ length: 10 }, (_, index) => `Prompt ${index}`))
  expect(screen.getByText('Prompt 9')).toBeOnTheScreen()
  expect(screen.queryByText('Prompt 1')).not.toBeOnTheScreen()

  await pressButton('Show earlier messages')

  expect(screen.getByText('Prompt 1')).toBeOnTheScreen()
})

test('instructions set before the first prompt go with it', async () => {
  const { device } = await renderApp({ location: '/chat/new-conversation' })
  await chooseMenuItem('Instructions')
  await typeText('Instructions for this conversation', 'Be brief.')
  await pressButton('Save')

  await submitText(MOONS_PROMPT)

  expect(device.requests[0]?.instructions).toBe('Be brief.')
})

test('a renamed conversation has its new title on Home', async () => {
  await renderChat(MOONS_PROMPT)
  await chooseMenuItem('Rename')
  await typeText('Title', 'Jupiter')

  await pressButton('Save')
  await pressButton('Back')

  expect(screen.getByRole('button', { name: /^Jupiter,/ })).toBeOnTheScreen()
})

test('a title of 81 characters is refused beside its field', async () => {
  await renderChat(MOONS_PROMPT)
  await chooseMenuItem('Rename')
  await typeText('Title', 'x'.repeat(81))

  await pressButton('Save')

  expect(screen.getByText('A title can have up to 80 characters.')).toBeOnTheScreen()
})

test('Delete returns to an empty Home', async () => {
  await renderChat(MOONS_PROMPT)

  await chooseMenuItem('Delete')
  await pressButton('Delete conversation')

  expect(screen.getByText('No conversations yet')).toBeOnTheScreen()
})

test('a reply continues after the user leaves its screen', async () => {
  const { device } = await renderApp()
  await pressButton('New Single')
  await submitText(MOONS_PROMPT)

  await pressButton('Back')
  await advanceTime(REPLY_DURATION_MS)

  expect(await device.connection.query('SELECT DISTINCT status FROM messages', [])).toEqual([
    ['done'],
  ])
})

describe('an unsent draft', () => {
  async function leaveDraft() {
    const app = await renderApp()
    await pressButton('New Single')
    await typeText('Prompt', 'Half a thought')
    await pressButton('Back')
    return app
  }

  test('creates no conversation', async () => {
    await leaveDraft()

    expect(screen.getByText('No conversations yet')).toBeOnTheScreen()
  })

  test('survives a restart', async () => {
    const { device, terminateApp } = await leaveDraft()
    screen.unmount()
    await terminateApp()

    const { services } = await launchServices(device)
    await renderRoutes(async () => services)
    await pressButton('New Single')

    expect(screen.getByLabelText('Prompt')).toHaveDisplayValue('Half a thought')
  })
})

test('a double tap on Send does not stop the reply', async () => {
  const { device } = await renderManualConversation('chat')
  await submitText(MOONS_PROMPT)
  await advanceTime(150)

  await pressButton('Stop')

  expect(device.requests.map((request) => request.signal.aborted)).toEqual([false])
})

test('instructions are kept when their sheet is dismissed', async () => {
  const { device } = await renderChat(MOONS_PROMPT)
  await chooseMenuItem('Instructions')
  await typeText('Instructions for this conversation', 'Be brief.')

  await pressButton('Close')

  expect(await device.connection.query('SELECT instructions FROM conversations', [])).toEqual([
    ['Be brief.'],
  ])
})

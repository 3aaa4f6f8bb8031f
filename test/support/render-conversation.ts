import { act, screen, within } from '@testing-library/react-native'

import type { ProviderId } from '@/domain/provider'

import { createManualStreams } from './manual-streams'
import { advanceTime, pressButton, renderApp, typeText } from './render-app'
import { createTestDevice } from './test-device'

export const MOONS_PROMPT = 'Name three moons of Jupiter'
/** Longer than any scripted reply of the fake adapter. */
export const REPLY_DURATION_MS = 20_000

export function getColumn(providerId: ProviderId) {
  return within(screen.getByTestId(`column-${providerId}`))
}

export async function submitText(text: string) {
  await typeText('Prompt', text)
  await pressButton('Send')
}

/** Opens a new conversation whose responses the test writes with `emitText` and `finishReply`. */
export async function renderManualConversation(route: 'chat' | 'compare') {
  const { createChatProvider, getStream } = createManualStreams()
  const device = createTestDevice({ createChatProvider })
  const app = await renderApp({ device, location: `/${route}/new-conversation` })

  type Stream = Awaited<ReturnType<typeof getStream>>
  async function updateStream(providerId: ProviderId, update: (stream: Stream) => Promise<void>) {
    await act(async () => update(await getStream(providerId)))
    await advanceTime(100)
  }

  return {
    ...app,
    updateStream,
    emitText: (providerId: ProviderId, text: string) =>
      updateStream(providerId, (stream) => stream.emitText(text)),
    finishReply: (providerId: ProviderId, ...ending: Parameters<Stream['finish']>) =>
      updateStream(providerId, (stream) => stream.finish(...ending)),
  }
}

export async function chooseMenuItem(label: string, menuLabel = 'Conversation menu') {
  await pressButton(menuLabel)
  await pressButton(label)
}

/** Presses Stop late enough that it is not the second tap of a double tap on Send. */
export async function pressStop() {
  await advanceTime(500)
  await pressButton('Stop')
}

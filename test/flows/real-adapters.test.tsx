import { act, screen } from '@testing-library/react-native'

import { PROVIDER_IDS } from '@/domain/provider'
import { createChatProvider } from '@/providers/create-chat-provider'
import { saveApiKey } from '@/services/api-keys'

import { startProviderServer } from '../support/provider-server'
import { advanceTime, renderApp } from '../support/render-app'
import { getColumn, MOONS_PROMPT, submitText } from '../support/render-conversation'
import { createTestDevice } from '../support/test-device'

test('the Compare route streams five real adapters from a loopback server', async () => {
  const server = await startProviderServer()
  try {
    const device = createTestDevice({
      createChatProvider: (providerId, apiKey) =>
        createChatProvider(providerId, apiKey, server.fetch),
    })
    const { services } = await renderApp({
      device,
      keys: {},
      location: '/compare/new-conversation',
      async prepare(services) {
        for (const providerId of PROVIDER_IDS) await saveApiKey(services, providerId, 'sk-loopback')
      },
    })

    await submitText(MOONS_PROMPT)
    await act(() => Promise.all(services.tasks.getState().map((task) => task.completion)))
    await advanceTime()
    // Columns out of view show their text a moment later.
    await advanceTime(100)

    for (const column of PROVIDER_IDS.map(getColumn)) {
      expect(column.getByText('Done')).toBeOnTheScreen()
      expect(column.getByText('Io, Europa and Ganymede.')).toBeOnTheScreen()
      expect(column.getByText(/^1,000 in\s+2,000 out/)).toBeOnTheScreen()
      expect(column.getByText(/^\$0\.\d{4}$/)).toBeOnTheScreen()
    }
    expect(screen.getByText('5 of 5 done')).toBeOnTheScreen()
  } finally {
    await server.close()
  }
})

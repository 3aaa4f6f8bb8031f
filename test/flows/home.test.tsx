import { act, fireEvent, screen } from '@testing-library/react-native'
import { router } from 'expo-router'

import { CONVERSATION_PAGE_SIZE } from '@/services/conversation-list'

import { TEST_KEYS } from '../../dev/fake-provider/test-keys'
import { advanceTime, pressButton, renderApp, typeText } from '../support/render-app'
import { REPLY_DURATION_MS } from '../support/render-conversation'
import { createTopics, storeConversations } from '../support/stored-conversations'
import { createTestDevice, type TestDevice } from '../support/test-device'
import { completeTurn, sendPrompt, type StartOptions } from '../support/test-services'

const NOW = new Date('2027-03-10T12:00')
const PROMPT = 'Name three moons of Jupiter'

function renderHistory(items: Parameters<typeof storeConversations>[1], options?: StartOptions) {
  return renderApp({
    now: NOW,
    ...options,
    prepare: async (services) => void (await storeConversations(services, items)),
  })
}

function getRow(title: string) {
  return screen.getByRole('button', { name: new RegExp(`^${title},`) })
}

async function requestDeletion(title: string) {
  fireEvent(getRow(title), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } })
  await advanceTime()
}

function spyOnListReads(device: TestDevice) {
  const querySpy = jest.spyOn(device.connection, 'query')
  return () => querySpy.mock.calls.filter(([sql]) => sql.includes('"updated_at" desc')).length
}

describe('without history', () => {
  test('acceptance 1: a fresh install shows the Empty Home with New Compare disabled', async () => {
    await renderApp({ keys: {} })

    expect(screen.getByText('Bring your own keys')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'New Compare' })).toBeDisabled()
  })

  test('onboarding opens Provider Settings', async () => {
    await renderApp({ keys: {} })

    await pressButton('Add a provider key')

    expect(screen.getByLabelText('OpenAI API key')).toBeOnTheScreen()
  })

  test('two providers enable both New buttons', async () => {
    await renderApp()

    expect(screen.getByText('No conversations yet')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'New Single' })).toBeEnabled()
    expect(screen.getByRole('button', { name: 'New Compare' })).toBeEnabled()
  })
})

describe('the New menu with one provider', () => {
  beforeEach(async () => {
    await renderHistory([{ title: 'Lisbon' }], { keys: { openai: TEST_KEYS.ok } })
    await pressButton('New')
  })

  test('enables only Single', () => {
    expect(screen.getByRole('button', { name: 'New Single' })).toBeEnabled()
    expect(screen.getByRole('button', { name: 'New Compare' })).toBeDisabled()
  })

  test('leads to Settings', async () => {
    await pressButton('Add a provider in Settings')

    expect(screen.getByRole('button', { name: 'Add key for Anthropic' })).toBeOnTheScreen()
  })
})

describe('the list', () => {
  test('follows the onboarding card if there is no key', async () => {
    await renderHistory([{ title: 'Lisbon' }], { keys: {} })

    expect(screen.getByRole('button', { name: 'Add a provider key' })).toBeOnTheScreen()
    expect(getRow('Lisbon')).toBeOnTheScreen()
  })

  test('groups conversations by date, newest first', async () => {
    await renderHistory([
      { title: 'Bayes', updatedAt: new Date('2027-01-05T12:00').getTime() },
      { title: 'Lisbon', updatedAt: new Date('2027-03-08T12:00').getTime() },
      { title: 'Jupiter' },
    ])

    const texts = screen.getAllByText(/^(Today|This week|January 2027|Bayes|Lisbon|Jupiter)$/)

    expect(texts.map((text) => text.props.children)).toEqual([
      'Today',
      'Jupiter',
      'This week',
      'Lisbon',
      'January 2027',
      'Bayes',
    ])
  })

  test('names the mode, providers, time and cost of a row', async () => {
    await renderApp({ prepare: async (services) => void (await completeTurn(services, PROMPT)) })

    expect(getRow(PROMPT)).toHaveAccessibleName(/:\d\d.*, Compare, \$0\.\d{4}, OpenAI, Anthropic$/)
  })

  test('marks a conversation for as long as it streams', async () => {
    await renderApp({ prepare: async (services) => void (await sendPrompt(services, PROMPT)) })
    expect(screen.getByText('Streaming')).toBeOnTheScreen()

    await advanceTime(REPLY_DURATION_MS)

    expect(screen.queryByText('Streaming')).toBeNull()
  })

  test('reads the next page only when scrolled near the end', async () => {
    const { device } = await renderHistory(createTopics(CONVERSATION_PAGE_SIZE + 5))
    const countListReads = spyOnListReads(device)
    await advanceTime(1000)
    expect(countListReads()).toBe(0)

    const contentOffset = { x: 0, y: CONVERSATION_PAGE_SIZE * 100 }
    fireEvent.scroll(screen.getByText('Today'), { nativeEvent: { contentOffset } })
    await advanceTime(1000)
    await advanceTime(1000)

    expect(getRow('Topic 0')).toBeOnTheScreen()
  })

  test('is read once, after the last reply, while another screen covers it', async () => {
    const { services, device } = await renderHistory([{ title: 'Lisbon' }])
    await act(async () => router.push('/about'))
    await act(() => sendPrompt(services, PROMPT))
    const countListReads = spyOnListReads(device)

    while (services.tasks.getState().length > 0) await advanceTime(100)

    expect(countListReads()).toBe(1)
  })

  test('already holds a new conversation while another screen covers it', async () => {
    const { services } = await renderHistory([{ title: 'Lisbon' }])
    await act(async () => router.push('/about'))

    await act(() => sendPrompt(services, PROMPT))
    await advanceTime()

    expect(screen.getByText(PROMPT, { includeHiddenElements: true })).toBeOnTheScreen()
  })

  test('offers a retry if it cannot be read', async () => {
    const device = createTestDevice()
    await renderApp({
      device,
      prepare: async (services) => {
        await storeConversations(services, [{ title: 'Lisbon' }])
        jest.spyOn(device.connection, 'query').mockRejectedValueOnce(new Error('disk I/O error'))
      },
    })

    await pressButton('Try again')

    expect(getRow('Lisbon')).toBeOnTheScreen()
  })
})

describe('deletion', () => {
  test('a swipe reveals Delete, which removes the row after a confirmation', async () => {
    const { device } = await renderHistory([{ title: 'Lisbon' }])

    fireEvent(getRow('Lisbon'), 'swipeableOpenStartDrag')
    await pressButton('Delete')
    await pressButton('Delete conversation')

    expect(screen.getByText('No conversations yet')).toBeOnTheScreen()
    expect(await device.countRows('conversations')).toBe(0)
  })

  test('a screen reader deletes a row through its action', async () => {
    await renderHistory([{ title: 'Lisbon' }, { title: 'Jupiter' }])

    await requestDeletion('Lisbon')
    await pressButton('Delete conversation')

    expect(screen.queryByText('Lisbon')).toBeNull()
    expect(getRow('Jupiter')).toBeOnTheScreen()
  })

  test('Cancel keeps the conversation', async () => {
    await renderHistory([{ title: 'Lisbon' }])

    await requestDeletion('Lisbon')
    await pressButton('Cancel')

    expect(getRow('Lisbon')).toBeOnTheScreen()
  })
})

describe('search', () => {
  beforeEach(async () => {
    await renderHistory([
      { title: 'Europa facts' },
      { title: 'Moons', answer: 'Io and **Europa** orbit Jupiter.' },
      { title: 'Lisbon' },
    ])
  })

  test('shows title matches and then message matches with a snippet', async () => {
    await typeText('Search', 'europa')
    await advanceTime(100)

    expect(screen.getAllByText(/^In /).map((heading) => heading.props.children)).toEqual([
      'In titles',
      'In messages',
    ])
    expect(screen.getByText('Io and Europa orbit Jupiter.')).toBeOnTheScreen()
    expect(screen.queryByText('Lisbon')).toBeNull()
  })

  test('opens a conversation at the match', async () => {
    const navigateSpy = jest.spyOn(router, 'navigate').mockImplementationOnce(() => undefined)
    await typeText('Search', 'ORBIT')

    await pressButton(getRow('Moons'))

    expect(navigateSpy).toHaveBeenLastCalledWith({
      pathname: '/chat/[conversationId]',
      params: expect.objectContaining({ messageId: expect.any(String), passage: 'orbit' }),
    })
  })

  test('says so if nothing matches', async () => {
    await typeText('Search', 'zeppelin')

    expect(screen.getByText('No matches')).toBeOnTheScreen()
  })

  test('returns to the whole list when cleared', async () => {
    await typeText('Search', 'zeppelin')

    await pressButton('Clear search')

    expect(getRow('Lisbon')).toBeOnTheScreen()
  })
})

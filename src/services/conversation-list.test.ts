import type { ConversationCursor } from '@/domain/conversation-summary'

import { createTopics, storeConversations } from '../../test/support/stored-conversations'
import { completeTurn, startServices } from '../../test/support/test-services'
import { CONVERSATION_PAGE_SIZE, loadConversationPage } from './conversation-list'
import { loadConversation } from './conversations'

test('lists the most recently updated conversation first', async () => {
  const { services } = await startServices()
  const conversationId = await completeTurn(services, 'First')
  await completeTurn(services, 'Second')
  await completeTurn(services, 'A follow-up', { conversationId })

  const { conversations } = await loadConversationPage(services, null)

  expect(conversations.map((row) => row.title)).toEqual(['First', 'Second'])
})

test('summarises the providers and the total cost of a conversation', async () => {
  const { services } = await startServices()
  const conversationId = await completeTurn(services, 'First')
  const detail = await loadConversation(services, conversationId)

  const { conversations } = await loadConversationPage(services, null)

  expect(conversations).toMatchObject([
    { mode: 'compare', providerIds: ['openai', 'anthropic'], totalCost: detail?.totalCost },
  ])
})

test('pages through conversations with equal timestamps without a gap or a duplicate', async () => {
  const { services } = await startServices()
  const topics = createTopics(2 * CONVERSATION_PAGE_SIZE + 1, { updatedAt: 1000 })
  const expectedIds = await storeConversations(services, topics)

  const ids: string[] = []
  let cursor: ConversationCursor | null = null
  do {
    const page = await loadConversationPage(services, cursor)
    ids.push(...page.conversations.map((row) => row.id))
    cursor = page.nextCursor
  } while (cursor)

  expect(ids.toSorted()).toEqual(expectedIds.toSorted())
})

test('reads a later page without scanning a table', async () => {
  const { services, device } = await startServices()
  await storeConversations(services, createTopics(CONVERSATION_PAGE_SIZE + 1))
  const { nextCursor } = await loadConversationPage(services, null)
  const querySpy = jest.spyOn(device.connection, 'query')

  await loadConversationPage(services, nextCursor)

  const plans = await Promise.all(
    [...querySpy.mock.calls].map(([sql, parameters]) =>
      device.connection.query(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    ),
  )
  expect(JSON.stringify(plans)).toContain('conversations_by_update')
  expect(JSON.stringify(plans)).not.toContain('SCAN')
})

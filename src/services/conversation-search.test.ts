import { SEARCH_BATCH_SIZE } from '@/database/search-repository'

import { createTopics, storeConversations } from '../../test/support/stored-conversations'
import { startServices } from '../../test/support/test-services'
import {
  FIRST_SEARCH_CURSOR,
  normalizeSearchQuery,
  searchConversations,
  type SearchCursor,
  type SearchResult,
} from './conversation-search'
import { renameConversation } from './conversations'
import type { Services } from './services'

async function startWithHistory(items: Parameters<typeof storeConversations>[1]) {
  const app = await startServices({ keys: {} })
  return { ...app, ids: await storeConversations(app.services, items) }
}

async function searchAllPages(services: Services, typedQuery: string) {
  const query = normalizeSearchQuery(typedQuery)
  const results: SearchResult[] = []
  let cursor: SearchCursor | null = FIRST_SEARCH_CURSOR
  while (cursor) {
    const page = await searchConversations(services, query, cursor, new AbortController().signal)
    results.push(...page.results)
    cursor = page.nextCursor
  }
  return results
}

async function searchTitles(services: Services, typedQuery: string) {
  return (await searchAllPages(services, typedQuery)).map((result) => result.conversation.title)
}

test('lists title matches before message matches, each newest first', async () => {
  const { services } = await startWithHistory([
    { title: 'Old Jupiter' },
    { title: 'Old planets', answer: 'Jupiter is large.' },
    { title: 'New Jupiter' },
    { title: 'New planets', answer: 'Jupiter has rings.' },
    { title: 'Lisbon' },
  ])

  expect(await searchTitles(services, 'jupiter')).toEqual([
    'New Jupiter',
    'Old Jupiter',
    'New planets',
    'Old planets',
  ])
})

test('lists a conversation once if its title and messages all match', async () => {
  const { services } = await startWithHistory([{ title: 'Jupiter', answer: 'Jupiter is large.' }])

  expect(await searchTitles(services, 'jupiter')).toEqual(['Jupiter'])
})

test.each([
  ['CREME brulee', 'Crème Brûlée'],
  ['größe', 'GRÖßE'],
  ['木星', '关于木星的问题'],
  ['  two   words ', 'Two words'],
])('finds %j in %j', async (query, title) => {
  const { services } = await startWithHistory([{ title }, { title: 'Other' }])

  expect(await searchTitles(services, query)).toEqual([title])
})

test.each(['%', '_', "'", '"', '\\', '*'])('treats %s as an ordinary character', async (query) => {
  const { services } = await startWithHistory([
    { title: 'No match' },
    { title: 'Message match', answer: `a${query}b` },
    { title: `a${query}b` },
  ])

  expect(await searchTitles(services, query)).toEqual([`a${query}b`, 'Message match'])
})

test('finds a renamed conversation by its new title', async () => {
  const { services, ids } = await startWithHistory([{ title: 'Draft' }])
  await renameConversation(services, ids[0]!, 'Éclair')

  expect(await searchTitles(services, 'eclair')).toEqual(['Éclair'])
})

test('returns a snippet of an answer without its Markdown marks', async () => {
  const { services } = await startWithHistory([{ title: 'Moons', answer: '1. **Europa** has ice' }])

  const [result] = await searchAllPages(services, 'europa')

  expect(result?.messageMatch?.snippet).toEqual({ prefix: '', match: 'Europa', suffix: ' has ice' })
})

test.each(['topic', 'an answer'])('finds every match of %j across batches', async (query) => {
  const topics = createTopics(SEARCH_BATCH_SIZE + 5)
  const { services } = await startWithHistory(topics)

  expect(await searchTitles(services, query)).toEqual(topics.map((row) => row.title).reverse())
})

test('finds a title behind a batch that has no match', async () => {
  const { services } = await startWithHistory([
    { title: 'Jupiter' },
    ...createTopics(SEARCH_BATCH_SIZE),
  ])

  expect(await searchAllPages(services, 'jupiter')).toEqual([
    { conversation: expect.objectContaining({ title: 'Jupiter' }) },
  ])
})

test('lets a write finish before a search of several batches', async () => {
  const { services } = await startWithHistory(createTopics(SEARCH_BATCH_SIZE))

  const firstToFinish = await Promise.race([
    searchAllPages(services, 'absent').then(() => 'search'),
    services.database.write(async () => 'write'),
  ])

  expect(firstToFinish).toBe('write')
})

test('reads no further batch after the signal aborts', async () => {
  const { services } = await startWithHistory(createTopics(3))
  const readSpy = jest.spyOn(services.database, 'read')
  const controller = new AbortController()

  const search = searchConversations(services, 'absent', FIRST_SEARCH_CURSOR, controller.signal)
  controller.abort()
  await search

  expect(readSpy).toHaveBeenCalledTimes(1)
})

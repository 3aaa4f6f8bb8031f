import { insertConversation, insertTurn } from '@/database/conversation-repository'
import { insertMessages } from '@/database/message-repository'
import { normalizeSearchText } from '@/domain/search-text'
import type { Services } from '@/services/services'

interface StoredConversation {
  title: string
  answer?: string
  updatedAt?: number
}

const MODEL = { providerId: 'openai', modelId: 'gpt-6.2-sol' } as const

/** Stores one finished Single turn for each item, oldest first, and returns the conversation ids. */
export function storeConversations(
  { database, dependencies }: Services,
  items: StoredConversation[],
) {
  const { createId, getTime } = dependencies
  return database.write(async (session) => {
    const ids: string[] = []
    for (const [index, item] of items.entries()) {
      const { title, answer = 'An answer.', updatedAt = getTime() - items.length + index } = item
      const [conversationId, threadId, promptGroupId] = [createId(), createId(), createId()]
      const createdAt = updatedAt
      await insertConversation(
        session,
        { id: conversationId, title, mode: 'single', instructions: '', createdAt, updatedAt },
        [{ id: threadId, conversationId, position: 0, ...MODEL }],
      )
      const turn = { id: promptGroupId, conversationId, position: 0, preferredMessageId: null }
      await insertTurn(session, turn)
      const shared = { ...MODEL, threadId, promptGroupId, createdAt, status: 'done' as const }
      const describeText = (text: string) => ({ text, searchText: normalizeSearchText(text) })
      await insertMessages(session, [
        { ...shared, id: createId(), role: 'user', ...describeText(title) },
        { ...shared, id: createId(), role: 'assistant', ...describeText(answer) },
      ])
      ids.push(conversationId)
    }
    return ids
  })
}

/** Returns conversations titled "Topic 0", "Topic 1" and so on. */
export function createTopics(count: number, values: Partial<StoredConversation> = {}) {
  return Array.from({ length: count }, (_, index) => ({ title: `Topic ${index}`, ...values }))
}

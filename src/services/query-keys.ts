import type { QueryKey } from '@tanstack/react-query'

import type { Services } from './services'

/** Key prefixes. A query appends its own parameters. */
export const queryKeys = {
  /** Home's list and search results. */
  conversationList: ['conversation-list'],
  conversation: (conversationId: string) => ['conversation', conversationId],
  thread: (threadId: string) => ['thread', threadId],
  /** Everything that is computed from usage records or best-answer marks. */
  usage: ['usage'],
  models: ['models'],
  modelFetch: ['model-fetch'],
  prices: ['prices'],
} as const

// Cancelling a fetch would release another caller that waits for it before its data arrives.
const JOIN_RUNNING_FETCH = { cancelRefetch: false }

/** Resolves once the mounted queries under `keys` hold the new data. */
export async function invalidateQueries(
  { queryClient }: Services,
  ...keys: QueryKey[]
): Promise<void> {
  await Promise.all(
    keys.map(async (queryKey) => {
      // A fetch in flight may have read the earlier data: it finishes, and then a new one starts.
      await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, JOIN_RUNNING_FETCH)
      await queryClient.invalidateQueries({ queryKey }, JOIN_RUNNING_FETCH)
    }),
  )
}

/** Invalidates a conversation, its row on Home, and the threads whose messages changed. */
export function invalidateConversation(
  services: Services,
  conversationId: string,
  threadIds: readonly string[] = [],
): Promise<void> {
  // Nothing waits for these: a search in progress can take long.
  void invalidateQueries(services, queryKeys.conversationList, queryKeys.usage)
  return invalidateQueries(
    services,
    queryKeys.conversation(conversationId),
    ...threadIds.map(queryKeys.thread),
  )
}

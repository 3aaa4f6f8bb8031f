import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useStore } from 'zustand'

import type { ConversationCursor, ConversationSummary } from '@/domain/conversation-summary'
import { useServices } from '@/hooks/use-services'
import { loadConversationPage } from '@/services/conversation-list'
import { queryKeys } from '@/services/query-keys'

/**
 * Under another screen, the list is read when a prompt is sent and when the last stream ends, not
 * for each reply. It is therefore already current when a back gesture reveals it.
 */
export function useConversationPages(): UseInfiniteQueryResult<ConversationSummary[]> {
  const services = useServices()
  const isFocused = useIsFocused()
  const isEnabled = useStore(
    services.liveReplies,
    (replies) => isFocused || Object.keys(replies).length === 0,
  )
  return useInfiniteQuery({
    queryKey: [...queryKeys.conversationList, 'pages'],
    queryFn: ({ pageParam }) => loadConversationPage(services, pageParam),
    initialPageParam: null as ConversationCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.conversations),
    enabled: isEnabled,
  })
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { type ConversationDetail, loadConversation } from '@/services/conversations'
import { queryKeys } from '@/services/query-keys'

import { useServices } from './use-services'

/** `data` is null for a conversation whose first prompt is not sent yet. */
export function useConversation(conversationId: string): UseQueryResult<ConversationDetail | null> {
  const services = useServices()
  return useQuery({
    queryKey: queryKeys.conversation(conversationId),
    queryFn: () => loadConversation(services, conversationId),
  })
}

import { keepPreviousData, useQuery } from '@tanstack/react-query'

import { findMessage } from '@/database/message-repository'

import { type PassageTarget, useConversationParams } from './conversation-route'
import { useServices } from './use-services'

export interface PassageLocation extends PassageTarget {
  threadId: string
  turnPosition: number
}

/** Returns where the passage that the route names is, or undefined if it names none. */
export function usePassageLocation(): PassageLocation | undefined {
  const services = useServices()
  const { messageId, passage = '', revealId } = useConversationParams()
  const { data } = useQuery({
    queryKey: ['passage', messageId, passage, revealId],
    placeholderData: keepPreviousData,
    queryFn: async () => {
      if (!messageId) return null
      const found = await services.database.read((session) => findMessage(session, messageId))
      if (!found) return null
      const { message, turn } = found
      return {
        messageId,
        passage,
        revealId,
        threadId: message.threadId,
        turnPosition: turn.position,
      }
    },
  })
  return data ?? undefined
}

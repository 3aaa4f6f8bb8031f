import { useStore } from 'zustand'
import { useShallow } from 'zustand/shallow'

import type { Message, MessageStatus } from '@/domain/message'
import type { LiveReply } from '@/services/services'

import { useServices } from './use-services'

/** Returns the reply with its live status and figures, which change about once a second. */
export function useReplyState(reply: Message): Message {
  const state = useStore(useServices().liveReplies, (replies) => replies[reply.id]?.state)
  return state ? { ...reply, ...state } : reply
}

export function useReplyStates(storedReplies: readonly Message[]): Message[] {
  const states = useStore(
    useServices().liveReplies,
    useShallow((replies) => storedReplies.map((reply) => replies[reply.id]?.state)),
  )
  return storedReplies.map((reply, index) => ({ ...reply, ...states[index] }))
}

export function useReplyStatuses(storedReplies: readonly Message[]): MessageStatus[] {
  return useStore(
    useServices().liveReplies,
    useShallow((replies) =>
      storedReplies.map(({ id, status }) => replies[id]?.state.status ?? status),
    ),
  )
}

/** Renders again only when the result of `select` changes, which is up to 20 times a second. */
export function useReplyContent<Value>(
  reply: Message,
  select: (content: LiveReply['content']) => Value,
): Value {
  return useStore(useServices().liveReplies, (replies) =>
    select(replies[reply.id]?.content ?? reply),
  )
}

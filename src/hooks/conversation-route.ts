import { type Href, useLocalSearchParams } from 'expo-router'

import type { ConversationMode } from '@/domain/conversation'

/** A passage that a conversation scrolls to and highlights when it opens. */
export interface PassageTarget {
  messageId: string
  passage: string
  /** Distinguishes two requests for the same passage on a screen that stays open. */
  revealId?: string
}

/** A conversation that does not exist yet has the same route: its first prompt creates it. */
export function getConversationHref(
  mode: ConversationMode,
  conversationId: string,
  target?: PassageTarget,
): Href {
  const pathname = mode === 'compare' ? '/compare/[conversationId]' : '/chat/[conversationId]'
  return { pathname, params: { conversationId, ...target } }
}

export function useConversationParams(): { conversationId: string } & Partial<PassageTarget> {
  return useLocalSearchParams<{
    conversationId: string
    messageId?: string
    passage?: string
    revealId?: string
  }>()
}

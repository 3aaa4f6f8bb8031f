import { router, useLocalSearchParams } from 'expo-router'

import { getConversationHref, type PassageTarget } from './conversation-route'

/** Opening the route sends no request. */
export function openSynthesis(turnId: string): void {
  router.navigate({ pathname: '/synthesis/[turnId]', params: { turnId } })
}

/** `revealId` is new on each call, so that the same passage twice is still a change of route. */
export function revealPassage(
  conversationId: string,
  target: PassageTarget & { revealId: string },
): void {
  router.dismissTo(getConversationHref('compare', conversationId, target))
}

export function useRevealId(): string | undefined {
  return useLocalSearchParams<{ revealId?: string }>().revealId
}

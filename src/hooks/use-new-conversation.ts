import { router } from 'expo-router'

import type { ConversationMode } from '@/domain/conversation'
import { MIN_COMPARE_PROVIDER_COUNT } from '@/domain/limits'
import { listUsableProviderIds } from '@/domain/settings'
import { getNewConversationId } from '@/services/drafts'

import { getConversationHref } from './conversation-route'
import { useServices } from './use-services'
import { useSettings } from './use-settings'

interface NewConversationControls {
  canStart: Record<ConversationMode, boolean>
  startConversation(mode: ConversationMode): void
}

export function useNewConversation(): NewConversationControls {
  const services = useServices()
  const providerCount = listUsableProviderIds(useSettings()).length
  return {
    canStart: { single: providerCount > 0, compare: providerCount >= MIN_COMPARE_PROVIDER_COUNT },
    startConversation: (mode) =>
      router.push(getConversationHref(mode, getNewConversationId(services, mode))),
  }
}

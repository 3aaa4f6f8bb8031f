import type { ReactElement } from 'react'

import { ConversationsScreen } from '@/features/conversations/conversations-screen'
import { OnboardingCard } from '@/features/onboarding/onboarding-card'
import { OnboardingScreen } from '@/features/onboarding/onboarding-screen'

export default function ChatsRoute(): ReactElement {
  return (
    <ConversationsScreen
      onboardingScreen={<OnboardingScreen />}
      onboardingCard={<OnboardingCard />}
    />
  )
}

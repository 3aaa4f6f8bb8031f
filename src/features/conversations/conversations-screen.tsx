import Plus from 'lucide-react-native/icons/plus'
import { type ReactElement, useState } from 'react'
import { StyleSheet } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'

import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { TabHeader } from '@/components/ui/tab-header'
import { hasAnyKey } from '@/domain/key-status'
import { useSettings } from '@/hooks/use-settings'
import { radius } from '@/theme/tokens'

import { ConversationHistory } from './conversation-history'
import { NewConversationMenu } from './new-conversation-menu'
import { useConversationPages } from './use-conversation-pages'

interface ConversationsScreenProps {
  /** Replaces this screen while there is neither a key nor a conversation. */
  onboardingScreen: ReactElement
  /** Precedes the list while there are conversations but no key. */
  onboardingCard: ReactElement
}

export function ConversationsScreen({
  onboardingScreen,
  onboardingCard,
}: ConversationsScreenProps): ReactElement {
  const pages = useConversationPages()
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const hasKey = hasAnyKey(useSettings())

  // Until the first page arrives, it is unknown which of the two headers applies.
  if (!hasKey && pages.isPending) return <Screen>{null}</Screen>
  if (!hasKey && pages.data?.length === 0) return onboardingScreen
  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.content}>
        <TabHeader title="Chats">
          <Button
            label="New"
            icon={Plus}
            size="small"
            onPress={() => setIsMenuOpen(true)}
            style={styles.newButton}
          />
        </TabHeader>
        <ConversationHistory pages={pages} listHeader={hasKey ? null : onboardingCard} />
      </KeyboardAvoidingView>
      {isMenuOpen && <NewConversationMenu onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  newButton: { borderRadius: radius.full },
})

import MessagesSquare from 'lucide-react-native/icons/messages-square'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/ui/button'
import { StateView } from '@/components/ui/state-view'
import { TextButton } from '@/components/ui/text-button'
import { openSettings } from '@/hooks/settings-route'
import { useNewConversation } from '@/hooks/use-new-conversation'

export function EmptyHistory(): ReactElement {
  const { canStart, startConversation } = useNewConversation()
  return (
    <StateView
      icon={MessagesSquare}
      title="No conversations yet"
      message={
        canStart.single
          ? 'Compare answers, or chat with one model.'
          : 'No provider is ready. Test your key or turn a provider on in Settings.'
      }
    >
      <Button
        label="New Compare"
        disabled={!canStart.compare}
        onPress={() => startConversation('compare')}
      />
      <Button
        label="New Single"
        variant={canStart.compare ? 'secondary' : 'primary'}
        disabled={!canStart.single}
        onPress={() => startConversation('single')}
      />
      {!canStart.compare && (
        <TextButton
          label="Compare needs two providers"
          accessibilityHint="Opens Settings"
          color="info"
          onPress={openSettings}
          style={styles.hint}
        />
      )}
    </StateView>
  )
}

const styles = StyleSheet.create({
  hint: { justifyContent: 'center' },
})

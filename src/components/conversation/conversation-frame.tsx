import { type ComponentType, type ReactElement, useEffect, useRef } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { DropTarget } from '@/components/attachments/drop-target'
import { Screen } from '@/components/ui/screen'
import { StackHeader } from '@/components/ui/stack-header'
import { ErrorState, LoadingState } from '@/components/ui/state-view'
import type { ConversationMode, DraftTarget } from '@/domain/conversation'
import { useConversationParams } from '@/hooks/conversation-route'
import { useConversation } from '@/hooks/use-conversation'
import { useIsReplying } from '@/hooks/use-is-replying'
import type { ConversationDetail } from '@/services/conversations'
import { useTheme } from '@/theme/use-theme'

export interface ConversationContentProps {
  target: DraftTarget
  /** Null until the first prompt is sent. */
  detail: ConversationDetail | null
}

interface ConversationFrameProps {
  mode: ConversationMode
  Content: ComponentType<ConversationContentProps>
}

function CompletionAnnouncer({ conversationId }: { conversationId: string }): null {
  const isReplying = useIsReplying(conversationId)
  const wasReplying = useRef(isReplying)
  useEffect(() => {
    if (wasReplying.current && !isReplying) {
      AccessibilityInfo.announceForAccessibility('Finished answering')
    }
    wasReplying.current = isReplying
  }, [isReplying])
  return null
}

/** Loads the route's conversation, and keeps `Content` above the keyboard and the home bar. */
export function ConversationFrame({ mode, Content }: ConversationFrameProps): ReactElement {
  const { conversationId } = useConversationParams()
  const { colors } = useTheme()
  const { bottom } = useSafeAreaInsets()
  const { data: detail, error, refetch } = useConversation(conversationId)
  const surface = mode === 'compare' ? 'background' : 'card'
  const target = { conversationId, newConversationMode: detail ? null : mode }
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.frame, { backgroundColor: colors[surface] }]}
    >
      <Screen surface={surface} isFullWidth={mode === 'compare'}>
        {detail !== undefined ? (
          <DropTarget target={target}>
            <Content target={target} detail={detail} />
          </DropTarget>
        ) : (
          <>
            <StackHeader title={<View />} />
            {error ? (
              <ErrorState
                title="This conversation couldn't be opened"
                error={error}
                onRetry={refetch}
              />
            ) : (
              <LoadingState label="Opening the conversation" />
            )}
          </>
        )}
        <View style={{ height: bottom }} />
      </Screen>
      <CompletionAnnouncer conversationId={conversationId} />
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
})

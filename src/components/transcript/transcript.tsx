import {
  type ComponentType,
  type ReactElement,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { ModelDivider } from '@/components/message/model-divider'
import { InViewContext } from '@/components/message/use-displayed-text'
import { ErrorState } from '@/components/ui/state-view'
import { TextButton } from '@/components/ui/text-button'
import type { Exchange, Thread } from '@/domain/conversation'
import { isPending } from '@/domain/message'
import { isSameModel } from '@/domain/model'
import type { PassageLocation } from '@/hooks/use-passage-location'
import { useStableCallback } from '@/hooks/use-stable-callback'
import { spacing } from '@/theme/tokens'

import { ExchangeView, type ReplyFooterProps } from './exchange-view'
import { JumpButton } from './jump-button'
import { useFollowScroll } from './use-follow-scroll'
import { useThreadWindow } from './use-thread-window'

/** Index 0 is the paging header, which must not be the anchor when earlier turns are inserted. */
const SCROLL_ANCHORING = { minIndexForVisible: 1 }

interface TranscriptProps {
  thread: Thread
  latestExchange: Exchange
  /** Read once, on mount. Without it the transcript opens at its end. */
  initialLocation?: PassageLocation
  /** Hides a thread's only prompt, which the screen shows above the transcript. */
  isPromptPinned?: boolean
  ReplyFooter: ComponentType<ReplyFooterProps>
  onChooseModel(): void
}

/** One thread's messages. It pages in both directions and follows a streaming reply. */
export function Transcript(props: TranscriptProps): ReactElement {
  const { thread, latestExchange, isPromptPinned = false, ReplyFooter } = props
  const { turn: latestTurn, reply: latestReply } = latestExchange
  const [location] = useState(props.initialLocation)
  const { query, showEarlier, showLater, showLatest } = useThreadWindow(
    thread,
    latestTurn.position,
    location?.turnPosition ?? latestTurn.position,
  )
  const isStreaming = isPending(latestReply.status)
  const {
    scrollViewRef,
    scrollViewProps,
    isFarFromEnd,
    followEnd,
    setLatestTurnOffset,
    scrollToView,
  } = useFollowScroll({
    isInitiallyFollowing: location === undefined,
    isStreaming,
    isInView: use(InViewContext),
    onApproachStart: showEarlier,
    onApproachEnd: showLater,
  })

  const hasReachedTarget = useRef(false)
  const handleTargetLayout = useStableCallback((view: View) => {
    if (!hasReachedTarget.current) scrollToView(view)
    hasReachedTarget.current = true
  })
  const handleChooseModel = useStableCallback(props.onChooseModel)

  const [initialAttemptId] = useState(latestReply.attemptId)
  const followNewAttempt = useEffectEvent(followEnd)
  useEffect(() => {
    if (latestReply.attemptId !== initialAttemptId) followNewAttempt()
  }, [latestReply.attemptId, initialAttemptId])

  if (query.isError) {
    return (
      <ErrorState
        title="These messages couldn't be loaded"
        error={query.error}
        onRetry={query.refetch}
      />
    )
  }
  const exchanges = query.data ?? []
  return (
    <View style={styles.transcript}>
      <ScrollView
        {...scrollViewProps}
        ref={scrollViewRef}
        testID="transcript"
        nestedScrollEnabled
        // On Android a tap focuses selectable text, which would scroll its paragraph into view.
        scrollsChildToFocus={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={styles.content}
      >
        <View collapsable={false} style={styles.paging}>
          {showEarlier && (
            <TextButton label="Show earlier messages" color="secondary" onPress={showEarlier} />
          )}
        </View>
        {exchanges.map((exchange, index) => {
          const previousReply = exchanges[index - 1]?.reply
          const isLatest = exchange.turn.position >= latestTurn.position
          return (
            <View
              key={exchange.turn.id}
              onLayout={
                isLatest
                  ? ({ nativeEvent }) => setLatestTurnOffset(nativeEvent.layout.y)
                  : undefined
              }
            >
              <ExchangeView
                exchange={exchange}
                isLatest={isLatest}
                isPromptShown={!(isPromptPinned && latestTurn.position === 0)}
                hasModelChanged={
                  previousReply !== undefined && !isSameModel(previousReply, exchange.reply)
                }
                ReplyFooter={ReplyFooter}
                target={exchange.turn.position === location?.turnPosition ? location : undefined}
                onTargetLayout={handleTargetLayout}
                onChooseModel={handleChooseModel}
              />
            </View>
          )
        })}
        {showLater ? (
          <TextButton
            label="Show later messages"
            color="secondary"
            onPress={showLater}
            style={styles.later}
          />
        ) : (
          !isSameModel(thread, latestReply) && <ModelDivider model={thread} />
        )}
      </ScrollView>
      {(isFarFromEnd || showLater) && (
        <JumpButton
          onPress={() => {
            if (showLater) showLatest()
            followEnd()
          }}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  transcript: { flex: 1 },
  content: { paddingBottom: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  paging: { alignItems: 'center' },
  later: { alignSelf: 'center' },
})

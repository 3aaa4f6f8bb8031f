import { type ReactElement, useRef, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { type PassageLocation, usePassageLocation } from '@/hooks/use-passage-location'
import { useStableCallback } from '@/hooks/use-stable-callback'
import type { ConversationDetail } from '@/services/conversations'
import { MAX_READING_WIDTH, spacing } from '@/theme/tokens'

import { calculateColumnLayout } from './column-layout'
import { type ColumnsHandle, CompareColumns } from './compare-columns'
import { CompareOverview } from './compare-overview'
import { PinnedPrompt } from './pinned-prompt'
import { ProviderTabBar } from './provider-tab-bar'

const WIDE_TAB_WIDTH = 64

interface CompareAnswersProps {
  detail: ConversationDetail
  isOverview: boolean
  /** Puts the prompt and the tab bar in one row, as a tablet does. */
  isWindowShort: boolean
  /** The keyboard leaves too little height for the prompt as well. */
  isPromptHidden: boolean
  onShowColumns(): void
}

/** The pinned prompt, and under it the columns with their tab bar, or the overview. */
export function CompareAnswers(props: CompareAnswersProps): ReactElement {
  const { detail, isOverview, isPromptHidden, onShowColumns } = props
  const { threads, latestExchanges } = detail
  const { width } = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const layout = calculateColumnLayout(width - insets.left - insets.right, threads.length)
  const hasSeveralInView = layout.visibleCount > 1
  const isWide = hasSeveralInView || props.isWindowShort
  const columnsRef = useRef<ColumnsHandle>(null)
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0)
  const findColumnIndex = (threadId: string): number =>
    threads.findIndex((thread) => thread.id === threadId)

  const location = usePassageLocation()
  const [shownLocation, setShownLocation] = useState<PassageLocation>()
  if (location !== shownLocation) {
    setShownLocation(location)
    if (location) setFirstVisibleIndex(findColumnIndex(location.threadId))
  }

  const openColumn = useStableCallback((threadId: string) => {
    setFirstVisibleIndex(findColumnIndex(threadId))
    onShowColumns()
  })

  const prompt = latestExchanges[0]?.prompt
  return (
    <>
      <View style={[styles.top, isOverview ? styles.overviewTop : isWide && styles.wideTop]}>
        {prompt && !isPromptHidden && (
          <View style={isWide && !isOverview && styles.widePrompt}>
            <PinnedPrompt key={prompt.id} prompt={prompt} isCompact={props.isWindowShort} />
          </View>
        )}
        {!isOverview && (
          <ProviderTabBar
            replies={latestExchanges.map((exchange) => exchange.reply)}
            selectedThreadId={hasSeveralInView ? undefined : threads[firstVisibleIndex]?.id}
            onSelect={(threadId) => columnsRef.current?.scrollToColumn(findColumnIndex(threadId))}
            style={isWide && { width: threads.length * WIDE_TAB_WIDTH }}
          />
        )}
      </View>
      <View style={styles.answers}>
        {isOverview ? (
          <CompareOverview detail={detail} onOpenColumn={openColumn} />
        ) : (
          <CompareColumns
            ref={columnsRef}
            detail={detail}
            layout={layout}
            firstVisibleIndex={firstVisibleIndex}
            location={location}
            onScrollToIndex={setFirstVisibleIndex}
          />
        )}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  top: { gap: spacing.md - 2, paddingBottom: spacing.md - 2, paddingHorizontal: spacing.lg },
  wideTop: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xl,
    justifyContent: 'flex-end',
  },
  overviewTop: { alignSelf: 'center', maxWidth: MAX_READING_WIDTH, width: '100%' },
  widePrompt: { flex: 1 },
  answers: { flex: 1 },
})

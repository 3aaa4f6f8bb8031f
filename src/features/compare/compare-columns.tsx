import {
  type ReactElement,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react'
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native'

import { InViewContext } from '@/components/message/use-displayed-text'
import type { PassageLocation } from '@/hooks/use-passage-location'
import type { ConversationDetail } from '@/services/conversations'

import { AnswerColumn } from './answer-column'
import { COLUMN_GAP, COLUMN_INSET, type ColumnLayout } from './column-layout'

export interface ColumnsHandle {
  scrollToColumn(index: number): void
}

interface CompareColumnsProps {
  ref: Ref<ColumnsHandle>
  detail: ConversationDetail
  layout: ColumnLayout
  /** The leftmost column in view. It stays in view when the layout changes. */
  firstVisibleIndex: number
  location: PassageLocation | undefined
  onScrollToIndex(index: number): void
}

export function CompareColumns({ ref, ...props }: CompareColumnsProps): ReactElement {
  const { detail, layout, firstVisibleIndex, location, onScrollToIndex } = props
  const scrollViewRef = useRef<ScrollView>(null)
  const snapInterval = layout.columnWidth + COLUMN_GAP

  // Between two snap points, a neighbour is partly on screen too.
  const [isBetweenColumns, setIsBetweenColumns] = useState(false)
  const swipeMargin = isBetweenColumns ? 1 : 0

  function handleScroll(offset: number): void {
    const index = Math.round(offset / snapInterval)
    setIsBetweenColumns(Math.abs(offset - index * snapInterval) > COLUMN_GAP)
    onScrollToIndex(index)
  }

  function scrollToIndex(index: number, animated: boolean): void {
    scrollViewRef.current?.scrollTo({ x: index * snapInterval, animated })
  }
  useImperativeHandle(ref, () => ({
    scrollToColumn(index) {
      void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
        scrollToIndex(index, !isReduced),
      )
    },
  }))

  const restoreColumn = useEffectEvent(() => scrollToIndex(firstVisibleIndex, false))
  useEffect(() => restoreColumn(), [location])

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      directionalLockEnabled
      disableIntervalMomentum
      decelerationRate="fast"
      snapToInterval={snapInterval}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={(event) => handleScroll(event.nativeEvent.contentOffset.x)}
      onContentSizeChange={() => scrollToIndex(firstVisibleIndex, false)}
      contentContainerStyle={styles.columns}
    >
      {detail.threads.map((thread, index) => {
        const latestExchange = detail.latestExchanges[index]
        const isInView =
          index >= firstVisibleIndex - swipeMargin &&
          index < firstVisibleIndex + layout.visibleCount + swipeMargin
        return (
          latestExchange && (
            <InViewContext key={thread.id} value={isInView}>
              <AnswerColumn
                thread={thread}
                latestExchange={latestExchange}
                width={layout.columnWidth}
                location={location?.threadId === thread.id ? location : undefined}
              />
            </InViewContext>
          )
        )
      })}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  columns: { gap: COLUMN_GAP, paddingHorizontal: COLUMN_INSET },
})

import { type RefObject, useRef, useState } from 'react'
import type { NativeScrollEvent, ScrollView, ScrollViewProps, View } from 'react-native'

import { spacing } from '@/theme/tokens'

/** Following resumes within this distance of the end. */
const END_TOLERANCE = 32
/** Absorbs the rounding of offsets to device pixels. */
const ROUNDING_TOLERANCE = 2
/** The jump button shows beyond this many viewports from the end. */
const JUMP_BUTTON_VIEWPORTS = { streaming: 0.25, finished: 2 }
const PAGING_DISTANCE = 400

interface FollowScrollOptions {
  isInitiallyFollowing: boolean
  isStreaming: boolean
  isInView: boolean
  onApproachStart?(): void
  onApproachEnd?(): void
}

interface FollowScroll {
  scrollViewRef: RefObject<ScrollView | null>
  scrollViewProps: ScrollViewProps
  isFarFromEnd: boolean
  followEnd(): void
  setLatestTurnOffset(offset: number): void
  scrollToView(view: View): void
}

/** Keeps a scroll view at its end while content grows, only as long as the reader stays there. */
export function useFollowScroll(options: FollowScrollOptions): FollowScroll {
  const scrollViewRef = useRef<ScrollView>(null)
  const position = useRef({ offset: 0, contentHeight: 0, viewportHeight: 0 })
  const isFollowing = useRef(options.isInitiallyFollowing)
  const latestTurnOffset = useRef(0)
  const isDragging = useRef(false)
  const [isFarFromEnd, setIsFarFromEnd] = useState(false)

  function getEndDistance(): number {
    const { offset, contentHeight, viewportHeight } = position.current
    return contentHeight - viewportHeight - offset
  }

  function updateJumpButton(): void {
    const viewportCount = JUMP_BUTTON_VIEWPORTS[options.isStreaming ? 'streaming' : 'finished']
    const minDistance = position.current.viewportHeight * viewportCount
    setIsFarFromEnd(minDistance > 0 && !isFollowing.current && getEndDistance() > minDistance)
  }

  /** An answer that ends out of view must not scroll past lines that nobody has read. */
  function scrollToUnreadText(): void {
    const { offset } = position.current
    const unreadOffset = Math.max(offset, latestTurnOffset.current)
    const endOffset = offset + getEndDistance()
    scrollViewRef.current?.scrollTo({ y: Math.min(unreadOffset, endOffset), animated: false })
    if (unreadOffset < endOffset) isFollowing.current = false
  }

  function handleResize(): void {
    if (isFollowing.current && !isDragging.current && getEndDistance() > 0) {
      if (options.isInView || options.isStreaming)
        scrollViewRef.current?.scrollToEnd({ animated: false })
      else scrollToUnreadText()
    }
    updateJumpButton()
  }

  function handleScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const isMovingUp = contentOffset.y < position.current.offset
    position.current = {
      offset: contentOffset.y,
      contentHeight: contentSize.height,
      viewportHeight: layoutMeasurement.height,
    }
    const endDistance = getEndDistance()
    if (isMovingUp && endDistance > ROUNDING_TOLERANCE) isFollowing.current = false
    else if (endDistance < END_TOLERANCE) isFollowing.current = true

    if (isMovingUp && contentOffset.y < PAGING_DISTANCE) options.onApproachStart?.()
    if (!isMovingUp && endDistance < PAGING_DISTANCE && options.onApproachEnd) {
      // The end of the loaded turns is not the end of the thread.
      isFollowing.current = false
      options.onApproachEnd()
    }
    updateJumpButton()
  }

  function followEnd(): void {
    isFollowing.current = true
    handleResize()
  }

  function setLatestTurnOffset(offset: number): void {
    latestTurnOffset.current = offset
  }

  function scrollToView(view: View): void {
    isFollowing.current = false
    scrollViewRef.current?.getNativeScrollRef()?.measureInWindow((_left, viewportTop) => {
      view.measureInWindow((_viewLeft, viewTop) => {
        const y = position.current.offset + viewTop - viewportTop - spacing.sm
        scrollViewRef.current?.scrollTo({ y: Math.max(y, 0), animated: false })
      })
    })
  }

  const scrollViewProps: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll: (event) => handleScroll(event.nativeEvent),
    onLayout(event) {
      position.current.viewportHeight = event.nativeEvent.layout.height
      handleResize()
    },
    onContentSizeChange(_width, height) {
      position.current.contentHeight = height
      handleResize()
    },
    onScrollBeginDrag() {
      isDragging.current = true
    },
    onScrollEndDrag() {
      isDragging.current = false
    },
    onTouchStart() {
      // What a tap expands in a finished thread, such as its reasoning, must not scroll away.
      if (!options.isStreaming) isFollowing.current = false
    },
  }

  return {
    scrollViewRef,
    scrollViewProps,
    isFarFromEnd,
    followEnd,
    setLatestTurnOffset,
    scrollToView,
  }
}

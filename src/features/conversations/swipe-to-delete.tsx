import { useRecyclingState } from '@shopify/flash-list'
import Trash from 'lucide-react-native/icons/trash'
import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'

import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { Touchable } from '@/components/ui/touchable'
import { MAX_CHROME_FONT_SCALE, spacing, SPRING } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

const ACTION_WIDTH = 88

interface SwipeToDeleteProps {
  /** The list recycles this component. A change of `itemId` closes it without animation. */
  itemId: string
  onDelete(): void
  /** While `isSwiped` is true, the content must ignore presses: a release ends the swipe. */
  children(isSwiped: boolean): ReactNode
}

export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { colors } = useTheme()
  const swipeableRef = useRef<SwipeableMethods>(null)
  const [isOpen, setIsOpen] = useRecyclingState(false, [itemId])

  useLayoutEffect(() => {
    if (!isOpen) return
    const swipeable = swipeableRef.current
    return () => swipeable?.reset()
  }, [isOpen])

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      animationOptions={SPRING}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
      childrenContainerStyle={{ backgroundColor: colors.card }}
      renderRightActions={() => (
        <View style={[styles.action, { backgroundColor: colors.danger }]}>
          {isOpen && (
            <Touchable
              aria-label="Delete"
              onPress={() => {
                swipeableRef.current?.close()
                onDelete()
              }}
              style={styles.button}
            >
              <Icon glyph={Trash} color="inverse" />
              <AppText
                variant="caption"
                font="medium"
                color="inverse"
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                Delete
              </AppText>
            </Touchable>
          )}
        </View>
      )}
    >
      {children(isOpen)}
    </Swipeable>
  )
}

const styles = StyleSheet.create({
  action: { width: ACTION_WIDTH },
  button: { alignItems: 'center', flex: 1, gap: spacing.xs, justifyContent: 'center' },
})

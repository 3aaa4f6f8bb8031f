import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { MAX_READING_WIDTH } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

interface ScreenProps {
  surface?: 'card' | 'background'
  /** Uses the whole window instead of the reading width. */
  isFullWidth?: boolean
  children: ReactNode
}

/** Keeps its content clear of the top and side insets. The bottom inset is the content's to apply. */
export function Screen({
  surface = 'card',
  isFullWidth = false,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme()
  const { top, left, right } = useSafeAreaInsets()
  const insets = { paddingTop: top, paddingLeft: left, paddingRight: right }
  return (
    <View style={[styles.screen, insets, { backgroundColor: colors[surface] }]}>
      <View style={[styles.content, !isFullWidth && styles.readingWidth]}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { alignItems: 'center', flex: 1 },
  content: { flex: 1, width: '100%' },
  readingWidth: { maxWidth: MAX_READING_WIDTH },
})

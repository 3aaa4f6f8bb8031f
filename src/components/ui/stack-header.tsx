import { router } from 'expo-router'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '@/theme/tokens'

import { AppText } from './app-text'
import { IconButton } from './icon-button'

interface StackHeaderProps {
  title: string | ReactElement
  /** At most two icon buttons. */
  children?: ReactNode
}

/** Opens Home if a link started the app on this screen. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

/** The header of a pushed screen. */
export function StackHeader({ title, children }: StackHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton label="Back" icon={ChevronLeft} size={26} onPress={navigateBack} />
      </View>
      {typeof title === 'string' ? (
        <AppText
          variant="section"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      ) : (
        title
      )}
      <View style={[styles.side, styles.actions]}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: 48,
    paddingHorizontal: spacing.xs,
  },
  side: { flexBasis: MIN_TOUCH_SIZE * 2, flexDirection: 'row', flexGrow: 1, flexShrink: 0 },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
})

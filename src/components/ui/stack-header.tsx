import { router } from 'expo-router'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import { Children, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '@/theme/tokens'

import { AppText } from './app-text'
import { IconButton } from './icon-button'

interface StackHeaderProps {
  title: string | ReactElement
  /** Icon buttons. */
  children?: ReactNode
}

/** Opens Home if a link started the app on this screen. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

/** The header of a pushed screen. */
export function StackHeader({ title, children }: StackHeaderProps): ReactElement {
  // Equal sides centre the title. A long title then takes the space beside Back.
  const flexBasis = Math.max(Children.count(children), 1) * MIN_TOUCH_SIZE
  return (
    <View style={styles.header}>
      <View style={[styles.back, { flexBasis }]}>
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
      <View style={[styles.actions, { flexBasis }]}>{children}</View>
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
  back: { flexGrow: 1, flexShrink: 100, minWidth: MIN_TOUCH_SIZE },
  actions: { flexDirection: 'row', flexGrow: 1, justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
})

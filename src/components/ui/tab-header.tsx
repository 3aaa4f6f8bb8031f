import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { MAX_CHROME_FONT_SCALE, spacing } from '@/theme/tokens'

import { AppText } from './app-text'

/** The large title of a tab's screen. `children` are its trailing controls. */
export function TabHeader({
  title,
  children,
}: {
  title: string
  children?: ReactNode
}): ReactElement {
  return (
    <View style={styles.header}>
      <AppText variant="title" role="heading" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {title}
      </AppText>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
})

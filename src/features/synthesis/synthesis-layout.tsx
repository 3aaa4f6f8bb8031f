import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

interface SynthesisLayoutProps {
  /** Stays above the home bar while `children` scroll. */
  footer: ReactNode
  children: ReactNode
}

export function SynthesisLayout({ footer, children }: SynthesisLayoutProps): ReactElement {
  const { colors } = useTheme()
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md)
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      {footer && (
        <View style={[styles.footer, { borderTopColor: colors.separator, paddingBottom }]}>
          {footer}
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  footer: {
    borderTopWidth: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md - 2,
  },
})

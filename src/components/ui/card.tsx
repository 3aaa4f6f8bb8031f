import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

import { radius } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

export function Card({ style, ...props }: ViewProps): ReactElement {
  const { colors } = useTheme()
  return (
    <View
      {...props}
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.separator }, style]}
    />
  )
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.xl, borderWidth: 1, overflow: 'hidden' },
})

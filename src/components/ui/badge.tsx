import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { AppText } from './app-text'

export function Badge({ label }: { label: string }): ReactElement {
  const { colors } = useTheme()
  return (
    <View style={[styles.badge, { backgroundColor: colors.fill }]}>
      <AppText variant="caption" font="medium" color="secondary" numberOfLines={1}>
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.sm, paddingHorizontal: spacing.sm, paddingVertical: 1 },
})

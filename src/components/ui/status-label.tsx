import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { type ColorName, radius } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { AppText } from './app-text'

export function StatusLabel({ label, color }: { label: string; color: ColorName }): ReactElement {
  const { colors } = useTheme()
  return (
    <View style={styles.row}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <AppText variant="caption" font="medium" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 5 },
  dot: { borderRadius: radius.full, height: 7, width: 7 },
  label: { flexShrink: 1 },
})

import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

const LINE_WIDTHS = ['92%', '58%'] as const

/** Stands for an answer whose first words have not arrived. */
export function WaitingLines(): ReactElement {
  const { colors } = useTheme()
  return (
    <View accessible role="progressbar" aria-label="Waiting for the answer" style={styles.lines}>
      {LINE_WIDTHS.map((width) => (
        <View key={width} style={[styles.line, { backgroundColor: colors.fill, width }]} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  lines: { gap: spacing.md, paddingVertical: spacing.xs },
  line: { borderRadius: radius.full, height: 10 },
})

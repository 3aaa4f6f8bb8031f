import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { radius } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

interface ShareBarProps {
  /** The filled part of the width. A value above 1 fills all of it. */
  ratio: number
  color: string
  height?: number
}

/** Decorative: the text beside it gives the figure. */
export function ShareBar({ ratio, color, height = 3 }: ShareBarProps): ReactElement {
  const { colors } = useTheme()
  const size = { minWidth: ratio > 0 ? height : 0, width: `${Math.min(ratio, 1) * 100}%` } as const
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.fill }]}>
      <View style={[styles.bar, size, { backgroundColor: color, height }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.full },
})

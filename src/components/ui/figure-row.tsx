import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/theme/tokens'

import { AppText } from './app-text'

interface FigureRowProps {
  label: string
  description?: string
  figure: string
  leading?: ReactNode
}

/** A read-only row of a `RowGroup`. */
export function FigureRow({ label, description, figure, leading }: FigureRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      {leading}
      <View style={styles.labels}>
        <AppText variant="compact">{label}</AppText>
        {description && (
          <AppText variant="caption" color="secondary">
            {description}
          </AppText>
        )}
      </View>
      <AppText variant="code">{figure}</AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md - 2,
  },
  labels: { flex: 1 },
})

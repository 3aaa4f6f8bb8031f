import { type ReactElement, use } from 'react'
import { StyleSheet, View } from 'react-native'

import { radius, spacing } from '@/theme/tokens'

import { CursorColorContext } from './markdown-context'

const DOT_SIZE = 9

/** The dot after the last character. The outer view pads, as an inline view ignores margins. */
export function Cursor(): ReactElement | null {
  const color = use(CursorColorContext)
  if (!color) return null
  return (
    <View testID="markdown-cursor" style={styles.cursor}>
      <View style={[styles.dot, { backgroundColor: color }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  cursor: { paddingHorizontal: spacing.xs },
  dot: { borderRadius: radius.full, height: DOT_SIZE, width: DOT_SIZE },
})

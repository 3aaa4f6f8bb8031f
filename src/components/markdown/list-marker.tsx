import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import type { ReactElement } from 'react'
import { StyleSheet, Text, View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { radius, spacing, typography } from '@/theme/tokens'

import type { MarkdownContextValue } from './markdown-context'

const BULLET_SIZE = 5
const CHECKBOX_SIZE = 16
const MARKER_WIDTH = 22
const DIGIT_WIDTH = 9

interface ListMarkerOptions {
  /** Null in a bullet list. */
  number: number | null
  /** The digits of the list's last number, so that all its items align. */
  digitCount: number
  isChecked: boolean | null
  isNested: boolean
  isRightToLeft: boolean
}

export function renderListMarker(
  { number, digitCount, isChecked, isNested, isRightToLeft }: ListMarkerOptions,
  { theme, fontScale }: MarkdownContextValue,
): ReactElement {
  const minWidth = (MARKER_WIDTH + (digitCount - 1) * DIGIT_WIDTH) * fontScale
  const height = typography.answer.lineHeight * fontScale

  if (isChecked !== null) {
    return (
      <View
        accessible
        role="img"
        aria-label={isChecked ? 'Done' : 'Not done'}
        style={[styles.checkbox, isRightToLeft && styles.checkboxRightToLeft, { height, minWidth }]}
      >
        <Icon
          glyph={isChecked ? SquareCheck : Square}
          size={CHECKBOX_SIZE * fontScale}
          color={isChecked ? 'success' : 'secondary'}
        />
      </View>
    )
  }

  const color = isNested || number !== null ? theme.colors.secondary : theme.colors.primary
  if (number === null) {
    const size = BULLET_SIZE * fontScale
    const trailingSpace = minWidth - size - spacing.xs
    return (
      <View
        style={{
          backgroundColor: isNested ? undefined : color,
          borderColor: color,
          borderRadius: radius.full,
          borderWidth: 1,
          height: size,
          marginLeft: isRightToLeft ? trailingSpace : spacing.xs,
          marginRight: isRightToLeft ? spacing.xs : trailingSpace,
          marginTop: (height - size) / 2,
          width: size,
        }}
      />
    )
  }
  return (
    <Text style={[styles.number, isRightToLeft && styles.rightToLeft, { color, minWidth }]}>
      {`${number}.`}
    </Text>
  )
}

const styles = StyleSheet.create({
  number: { ...typography.answer, fontVariant: ['tabular-nums'] },
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
  checkbox: { justifyContent: 'center' },
  checkboxRightToLeft: { alignItems: 'flex-end' },
})

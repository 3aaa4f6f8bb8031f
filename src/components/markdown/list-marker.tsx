import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import { memo, type ReactElement, use } from 'react'
import { StyleSheet, Text, View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { spacing, typography } from '@/theme/tokens'

import { MarkdownContext } from './markdown-context'

const CHECKBOX_SIZE = 16
const MARKER_WIDTH = 22
const DIGIT_WIDTH = 9

interface ListMarkerProps {
  /** Null in a bullet list. */
  number: number | null
  /** The digits of the list's last number, so that all its items align. */
  digitCount: number
  isChecked: boolean | null
  isNested: boolean
  isRightToLeft: boolean
}

export const ListMarker = memo(function ListMarker(props: ListMarkerProps): ReactElement {
  const { number, digitCount, isChecked, isNested, isRightToLeft } = props
  const { theme, fontScale } = use(MarkdownContext)
  const minWidth = (MARKER_WIDTH + (digitCount - 1) * DIGIT_WIDTH) * fontScale

  if (isChecked !== null) {
    const height = typography.answer.lineHeight * fontScale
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

  const color = number === null && !isNested ? theme.colors.primary : theme.colors.secondary
  const bullet = isNested ? '–' : '•'
  return (
    <Text
      aria-hidden={number === null}
      style={[
        styles.marker,
        number === null && styles.bullet,
        isRightToLeft && styles.rightToLeft,
        { color, minWidth },
      ]}
    >
      {number === null ? bullet : `${number}.`}
    </Text>
  )
})

const styles = StyleSheet.create({
  marker: { ...typography.answer, fontVariant: ['tabular-nums'] },
  bullet: { paddingHorizontal: spacing.xs },
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
  checkbox: { justifyContent: 'center' },
  checkboxRightToLeft: { alignItems: 'flex-end' },
})

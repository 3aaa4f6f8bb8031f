import { selectionAsync } from 'expo-haptics'
import type { ReactElement, ReactNode } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { AppText } from './app-text'
import { Touchable } from './touchable'

const TRACK_PADDING = 3

interface Segment<Value> {
  value: Value
  label: string
  /** Shown instead of `label`, which remains the screen reader's name. */
  content?: ReactNode
}

interface SegmentedControlProps<Value> {
  segments: readonly Segment<Value>[]
  selectedValue: Value | undefined
  onSelect(value: Value): void
  style?: StyleProp<ViewStyle>
}

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onSelect,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme()
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.fill }, style]}>
      {segments.map(({ value, label, content }) => (
        <Touchable
          key={value}
          role="tab"
          aria-label={label}
          aria-selected={value === selectedValue}
          hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
          onPress={() => {
            void selectionAsync()
            onSelect(value)
          }}
          style={[styles.segment, value === selectedValue && { backgroundColor: colors.card }]}
        >
          {content ?? (
            <AppText variant="compact" font="medium" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
              {label}
            </AppText>
          )}
        </Touchable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.lg, flexDirection: 'row', padding: TRACK_PADDING },
  segment: {
    alignItems: 'center',
    borderRadius: radius.md,
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
  },
})

import { selectionAsync } from 'expo-haptics'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated'

import { Touchable } from '@/components/ui/touchable'
import { MIN_TOUCH_SIZE, radius, SPRING } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

const THUMB_SIZE = 22
const THUMB_TRAVEL = 18
const TRACK_PADDING = 3

interface ToggleProps {
  label: string
  isOn: boolean
  onChange(isOn: boolean): void
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  const { colors } = useTheme()
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRING) }],
  }))
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => {
        void selectionAsync()
        onChange(!isOn)
      }}
      style={styles.target}
    >
      <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.fill }]}>
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: isOn ? colors.inverse : colors.secondary },
            thumbPosition,
          ]}
        />
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  track: {
    borderRadius: radius.full,
    padding: TRACK_PADDING,
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
  },
  thumb: { borderRadius: radius.full, height: THUMB_SIZE, width: THUMB_SIZE },
})

import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'
import { type ReactElement, type ReactNode, useState } from 'react'
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'

import { SPRING } from '@/theme/tokens'

const PRESSED_OPACITY = 0.6
const PRESSED_SCALE = 0.97

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

/** A row, link or icon that dims while it is pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && { opacity: PRESSED_OPACITY }]}
    />
  )
}

interface SpringTouchableProps extends TouchableProps {
  hasHaptic?: boolean
}

/** A filled control that shrinks on a spring while pressed. Reanimated honours Reduce Motion. */
export function SpringTouchable({
  style,
  hasHaptic = false,
  onPress,
  ...props
}: SpringTouchableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false)
  const scale = useSharedValue(1)
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))

  function updatePressed(isNowPressed: boolean): void {
    setIsPressed(isNowPressed)
    scale.set(withSpring(isNowPressed ? PRESSED_SCALE : 1, SPRING))
  }

  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPress={(event) => {
        if (hasHaptic) void impactAsync(ImpactFeedbackStyle.Light)
        onPress?.(event)
      }}
      onPressIn={() => updatePressed(true)}
      onPressOut={() => updatePressed(false)}
      style={[style, scaleStyle, isPressed && { opacity: PRESSED_OPACITY }]}
    />
  )
}

import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { type ColorName, MIN_TOUCH_SIZE } from '@/theme/tokens'

import { Icon } from './icon'
import { Touchable, type TouchableProps } from './touchable'

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  label: string
  icon: LucideIcon
  size?: number
  color?: ColorName
}

export function IconButton({
  label,
  icon,
  size = 22,
  color = 'primary',
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, style]}>
      <Icon glyph={icon} size={size} color={props.disabled ? 'disabled' : color} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
  },
})

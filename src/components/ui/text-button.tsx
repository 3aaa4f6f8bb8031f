import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { type ColorName, MIN_TOUCH_SIZE } from '@/theme/tokens'

import { AppText } from './app-text'
import { Icon } from './icon'
import { Touchable, type TouchableProps } from './touchable'

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  label: string
  icon?: LucideIcon
  isIconFilled?: boolean
  color?: ColorName
}

/** A button without a surface. */
export function TextButton({
  label,
  icon,
  isIconFilled,
  color = 'primary',
  style,
  ...props
}: TextButtonProps): ReactElement {
  const contentColor = props.disabled ? 'disabled' : color
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, style]}>
      {icon && <Icon glyph={icon} size={15} color={contentColor} isFilled={isIconFilled} />}
      <AppText variant="compact" font="medium" color={contentColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', flexDirection: 'row', gap: 6, minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
})

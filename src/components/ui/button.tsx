import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'

import { type ColorName, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { AppText } from './app-text'
import { Icon } from './icon'
import { SpringTouchable, type TouchableProps } from './touchable'

const PALETTES = {
  primary: { surface: 'primary', content: 'inverse' },
  secondary: { surface: 'fill', content: 'primary' },
  danger: { surface: 'fill', content: 'danger' },
  disabled: { surface: 'fill', content: 'disabled' },
} satisfies Record<string, Record<string, ColorName>>

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string
  icon?: LucideIcon
  variant?: 'primary' | 'secondary' | 'danger'
  size?: 'small' | 'medium' | 'large'
  isLoading?: boolean
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'medium',
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme()
  const { surface, content } = PALETTES[disabled ? 'disabled' : variant]
  return (
    <SpringTouchable
      aria-label={label}
      aria-busy={isLoading}
      hitSlop={size === 'small' ? spacing.xs : undefined}
      {...props}
      disabled={disabled || isLoading}
      hasHaptic={variant === 'primary'}
      style={[styles.button, styles[size], { backgroundColor: colors[surface] }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[content]} />}
      {icon && !isLoading && <Icon glyph={icon} size={16} color={content} />}
      <AppText
        variant={size === 'small' ? 'compact' : 'body'}
        font="medium"
        color={content}
        style={styles.label}
      >
        {label}
      </AppText>
    </SpringTouchable>
  )
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.lg,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  small: { borderRadius: radius.md, minHeight: 36, paddingHorizontal: spacing.md },
  medium: { minHeight: MIN_TOUCH_SIZE },
  large: { minHeight: 50 },
  label: { flexShrink: 1, textAlign: 'center' },
})

import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native'

import { useAnnouncement } from '@/hooks/use-announcement'
import { type ColorName, MIN_TOUCH_SIZE, radius, spacing, typography } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { AppText } from './app-text'
import { Icon } from './icon'

interface TextFieldProps extends TextInputProps {
  /** The screen reader's name for the field. */
  label: string
  icon?: LucideIcon
  /** `background` suits a field on a card, and `card` a field in a sheet or on the background. */
  surface?: ColorName
  errorText?: string
  trailing?: ReactNode
}

export function TextField({
  label,
  icon,
  surface = 'background',
  errorText,
  trailing,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme()
  const borderColor = errorText ? colors.danger : colors.separator
  useAnnouncement(errorText)
  return (
    <View style={styles.field}>
      <View style={[styles.box, { backgroundColor: colors[surface], borderColor }]}>
        {icon && <Icon glyph={icon} size={16} color="secondary" />}
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.secondary}
          {...props}
          style={[styles.input, { color: colors.primary }, style]}
        />
        {trailing}
      </View>
      {errorText && (
        <AppText variant="compact" color="danger" role="alert">
          {errorText}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    alignItems: 'center',
    borderRadius: radius.lg,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  // No line height: on iOS it moves a single line of input off the field's centre.
  input: {
    flex: 1,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 0,
    paddingLeft: 0,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
})

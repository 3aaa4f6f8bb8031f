import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { type ColorName, spacing } from '@/theme/tokens'

import { AppText } from './app-text'
import { Icon } from './icon'
import { Touchable } from './touchable'

export interface ListRowProps {
  label: string
  icon?: LucideIcon
  description?: string
  /** The current value of a row that opens another screen. It adds a chevron, even if empty. */
  value?: string
  isDestructive?: boolean
  disabled?: boolean
  onPress(): void
}

export function ListRow({
  label,
  icon,
  description,
  value,
  isDestructive = false,
  disabled = false,
  onPress,
}: ListRowProps): ReactElement {
  const enabledColor: ColorName = isDestructive ? 'danger' : 'primary'
  const color = disabled ? 'disabled' : enabledColor
  return (
    <Touchable
      aria-label={[label, description, value].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <Icon glyph={icon} color={color} />}
      <View style={styles.labels}>
        <AppText color={color}>{label}</AppText>
        {description && (
          <AppText variant="caption" color="secondary">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <View style={styles.value}>
          <AppText variant="compact" color="secondary" numberOfLines={1} style={styles.valueText}>
            {value}
          </AppText>
          <Icon glyph={ChevronRight} size={16} color="secondary" />
        </View>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1, gap: 2 },
  value: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs, maxWidth: '50%' },
  valueText: { flexShrink: 1 },
})

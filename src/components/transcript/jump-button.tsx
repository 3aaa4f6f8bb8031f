import ArrowDown from 'lucide-react-native/icons/arrow-down'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { SpringTouchable } from '@/components/ui/touchable'
import { radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

export function JumpButton({ onPress }: { onPress(): void }): ReactElement {
  const { colors } = useTheme()
  return (
    <SpringTouchable
      aria-label="Jump to latest"
      hitSlop={spacing.xs}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.card, borderColor: colors.disabled }]}
    >
      <Icon glyph={ArrowDown} />
    </SpringTouchable>
  )
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.full,
    borderWidth: StyleSheet.hairlineWidth,
    bottom: spacing.md,
    height: 36,
    justifyContent: 'center',
    position: 'absolute',
    right: spacing.md,
    width: 36,
  },
})

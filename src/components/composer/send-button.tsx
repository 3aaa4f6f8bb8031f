import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Square from 'lucide-react-native/icons/square'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { SpringTouchable } from '@/components/ui/touchable'
import { radius } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

interface SendButtonProps {
  action: 'send' | 'stop'
  disabled?: boolean
  onPress(): void
}

export function SendButton({ action, disabled = false, onPress }: SendButtonProps): ReactElement {
  const { colors } = useTheme()
  return (
    <SpringTouchable
      aria-label={action === 'send' ? 'Send' : 'Stop'}
      disabled={disabled}
      hasHaptic
      hitSlop={2}
      onPress={onPress}
      style={[styles.button, { backgroundColor: disabled ? colors.fill : colors.primary }]}
    >
      {action === 'send' ? (
        <Icon glyph={ArrowUp} size={20} color={disabled ? 'disabled' : 'inverse'} />
      ) : (
        <Icon glyph={Square} size={14} color="inverse" isFilled />
      )}
    </SpringTouchable>
  )
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.full,
    height: 40,
    justifyContent: 'center',
    margin: 2,
    width: 40,
  },
})

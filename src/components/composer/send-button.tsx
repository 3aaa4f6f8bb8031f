import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Square from 'lucide-react-native/icons/square'
import { type ReactElement, useRef } from 'react'
import { StyleSheet } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { SpringTouchable } from '@/components/ui/touchable'
import { useServices } from '@/hooks/use-services'
import { radius } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

/** Send becomes Stop in place, so the second tap of a double tap would undo the first. */
const DOUBLE_TAP_MS = 350

interface SendButtonProps {
  action: 'send' | 'stop'
  disabled?: boolean
  onPress(): void
}

export function SendButton({ action, disabled = false, onPress }: SendButtonProps): ReactElement {
  const { colors } = useTheme()
  const { getTime } = useServices().dependencies
  const sentAt = useRef(0)

  function handlePress(): void {
    if (action === 'stop' && getTime() - sentAt.current < DOUBLE_TAP_MS) return
    if (action === 'send') sentAt.current = getTime()
    onPress()
  }

  return (
    <SpringTouchable
      aria-label={action === 'send' ? 'Send' : 'Stop'}
      disabled={disabled}
      hasHaptic
      hitSlop={2}
      onPress={handlePress}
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

import type { LucideIcon } from 'lucide-react-native'
import Check from 'lucide-react-native/icons/check'
import Circle from 'lucide-react-native/icons/circle'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Square from 'lucide-react-native/icons/square'
import type { ReactElement } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import { STATUS_APPEARANCES } from '@/components/message/status-chip'
import { Icon } from '@/components/ui/icon'
import { ProviderLogo } from '@/components/ui/provider-logo'
import { SegmentedControl } from '@/components/ui/segmented-control'
import type { Message, MessageStatus } from '@/domain/message'
import { PROVIDER_NAMES } from '@/domain/provider'
import { useReplyStatuses } from '@/hooks/use-live-reply'

/** Each status has its own shape, so that colour is never the only sign. */
const STATUS_SHAPES: Record<
  MessageStatus,
  { glyph: LucideIcon; size: number; isFilled?: boolean }
> = {
  queued: { glyph: Circle, size: 9 },
  streaming: { glyph: Circle, size: 9, isFilled: true },
  done: { glyph: Check, size: 14 },
  stopped: { glyph: Square, size: 10, isFilled: true },
  error: { glyph: CircleAlert, size: 14 },
}

interface ProviderTabBarProps {
  replies: Message[]
  selectedThreadId: string | undefined
  onSelect(threadId: string): void
  style?: StyleProp<ViewStyle>
}

export function ProviderTabBar({
  replies,
  selectedThreadId,
  ...props
}: ProviderTabBarProps): ReactElement {
  const statuses = useReplyStatuses(replies)
  const segments = replies.map((reply, index) => {
    const status = statuses[index] ?? reply.status
    const { label, color } = STATUS_APPEARANCES[status]
    return {
      value: reply.threadId,
      label: `${PROVIDER_NAMES[reply.providerId]}, ${label}`,
      content: (
        <>
          <ProviderLogo providerId={reply.providerId} size={18} hasTile={false} />
          <View style={styles.status}>
            <Icon {...STATUS_SHAPES[status]} color={color} />
          </View>
        </>
      ),
    }
  })
  return <SegmentedControl {...props} segments={segments} selectedValue={selectedThreadId} />
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', marginLeft: -2, width: 14 },
})

import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { ReplyButtons } from '@/components/message/reply-buttons'
import { ReplyFigures } from '@/components/message/reply-figures'
import { StatusChip } from '@/components/message/status-chip'
import type { ReplyFooterProps } from '@/components/transcript/exchange-view'
import { isPending } from '@/domain/message'
import { useReplyState } from '@/hooks/use-live-reply'
import { spacing } from '@/theme/tokens'

export function ChatReplyFooter({ exchange, isLatest }: ReplyFooterProps): ReactElement | null {
  const { status } = useReplyState(exchange.reply)
  if (isPending(status)) return null
  return (
    <>
      {status === 'stopped' && (
        <View style={styles.status}>
          <StatusChip reply={exchange.reply} />
        </View>
      )}
      <View style={styles.footer}>
        <ReplyFigures reply={exchange.reply} layout="inline" style={styles.figures} />
        <ReplyButtons exchange={exchange} isLatest={isLatest} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', flexDirection: 'row' },
  status: { marginTop: spacing.sm },
  figures: { flex: 1 },
})

import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { formatCost, sumCosts } from '@/domain/cost'
import { isPending } from '@/domain/message'
import { useReplyStates } from '@/hooks/use-live-reply'
import type { ConversationDetail } from '@/services/conversations'
import { MAX_CHROME_FONT_SCALE, MAX_READING_WIDTH, spacing } from '@/theme/tokens'

import { useSynthesisAction } from './use-synthesis-action'

export function CompareFooter({ detail }: { detail: ConversationDetail }): ReactElement {
  const synthesisAction = useSynthesisAction(detail.latestTurn)
  const storedReplies = detail.latestExchanges.map((exchange) => exchange.reply)
  const replies = useReplyStates(storedReplies)
  // A reply has its usage record, and so its part of `totalCost`, only once its row has ended.
  const unrecordedReplies = useReplyStates(storedReplies.filter((reply) => isPending(reply.status)))
  const totalText = formatCost(sumCosts([detail.totalCost, ...unrecordedReplies]))
  const doneCount = replies.filter((reply) => reply.status === 'done').length
  const unpricedCount = detail.unpricedRequestCount
  return (
    <View style={styles.footer}>
      <View accessible style={styles.totals}>
        <AppText
          font="mono"
          accessibilityLabel={`Total cost ${totalText}`}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {totalText}
        </AppText>
        <AppText variant="caption" color="secondary" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {doneCount} of {replies.length} done
          {unpricedCount > 0 && ` · ${unpricedCount} with no known price`}
        </AppText>
      </View>
      <Button {...synthesisAction} style={styles.button} />
    </View>
  )
}

const styles = StyleSheet.create({
  footer: {
    alignItems: 'center',
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    maxWidth: MAX_READING_WIDTH,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    width: '100%',
  },
  totals: { flex: 1 },
  button: { maxWidth: '64%' },
})

import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { findLeadingReplies } from '@/domain/reply-marks'
import type { ConversationDetail } from '@/services/conversations'
import { MAX_READING_WIDTH, spacing } from '@/theme/tokens'

import { OverviewCard } from './overview-card'

interface CompareOverviewProps {
  detail: ConversationDetail
  onOpenColumn(threadId: string): void
}

/** The latest turn as stacked cards, so that every answer is on one screen. */
export function CompareOverview({ detail, onOpenColumn }: CompareOverviewProps): ReactElement {
  const replies = detail.latestExchanges.map((exchange) => exchange.reply)
  const { fastestId, cheapestId } = findLeadingReplies(replies)
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.cards}
    >
      {detail.threads.map((thread, index) => {
        const reply = replies[index]
        return (
          reply && (
            <OverviewCard
              key={thread.id}
              thread={thread}
              reply={reply}
              isPreferred={reply.id === detail.latestTurn.preferredMessageId}
              isFastest={reply.id === fastestId}
              isCheapest={reply.id === cheapestId}
              onOpen={onOpenColumn}
            />
          )
        )
      })}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  cards: {
    alignSelf: 'center',
    gap: spacing.sm,
    maxWidth: MAX_READING_WIDTH,
    paddingHorizontal: spacing.md,
    width: '100%',
  },
})

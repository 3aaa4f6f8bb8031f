import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Badge } from '@/components/ui/badge'
import { ProviderLogo } from '@/components/ui/provider-logo'
import { Separator } from '@/components/ui/separator'
import { StatusLabel } from '@/components/ui/status-label'
import { Touchable } from '@/components/ui/touchable'
import type { ConversationSummary } from '@/domain/conversation-summary'
import { formatCost } from '@/domain/cost'
import { PROVIDER_NAMES } from '@/domain/provider'
import { getConversationHref } from '@/hooks/conversation-route'
import { useIsReplying } from '@/hooks/use-is-replying'
import type { SearchResult } from '@/services/conversation-search'
import { MAX_CHROME_FONT_SCALE, spacing } from '@/theme/tokens'

import { formatUpdateTime } from './date-labels'
import { SnippetText } from './snippet-text'
import { SwipeToDelete } from './swipe-to-delete'

const MODE_LABELS = { single: 'Single', compare: 'Compare' }
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }]

interface ConversationRowProps extends SearchResult {
  today: number
  onDelete(conversation: ConversationSummary): void
}

export function ConversationRow({
  conversation,
  messageMatch,
  today,
  onDelete,
}: ConversationRowProps): ReactElement {
  const { id, title, mode, providerIds, updatedAt, totalCost } = conversation
  const isReplying = useIsReplying(id)
  const isTextLarge = useWindowDimensions().fontScale > MAX_CHROME_FONT_SCALE
  const snippet = messageMatch?.snippet
  const timeText = formatUpdateTime(updatedAt, today)
  const costText = formatCost(totalCost)
  // The name starts with the visible text in its order, so that voice control can address the row.
  const labelParts = [
    title,
    isReplying ? 'Streaming' : timeText,
    snippet && snippet.prefix + snippet.match + snippet.suffix,
    MODE_LABELS[mode],
    totalCost.costNanoUsd === null ? 'Cost unknown' : costText,
    ...providerIds.map((providerId) => PROVIDER_NAMES[providerId]),
  ]

  function openConversation(): void {
    const target = messageMatch && {
      messageId: messageMatch.messageId,
      passage: messageMatch.snippet.match,
    }
    router.navigate(getConversationHref(mode, id, target))
  }

  return (
    <SwipeToDelete itemId={id} onDelete={() => onDelete(conversation)}>
      {(isSwiped) => (
        <>
          <Touchable
            aria-label={labelParts.filter(Boolean).join(', ')}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => {
              if (nativeEvent.actionName === 'delete') onDelete(conversation)
            }}
            onPress={isSwiped ? undefined : openConversation}
            style={styles.row}
          >
            <View style={styles.line}>
              <AppText font="medium" numberOfLines={isTextLarge ? 3 : 1} style={styles.title}>
                {title}
              </AppText>
              {isReplying ? (
                <StatusLabel label="Streaming" color="info" />
              ) : (
                <AppText variant="caption" color="secondary">
                  {timeText}
                </AppText>
              )}
            </View>
            {snippet && <SnippetText snippet={snippet} />}
            <View style={[styles.line, styles.details]}>
              <Badge label={MODE_LABELS[mode]} />
              <View style={styles.logos}>
                {providerIds.map((providerId, index) => (
                  <ProviderLogo key={index} providerId={providerId} size={18} />
                ))}
              </View>
              <AppText variant="figure" color="secondary">
                {costText}
              </AppText>
            </View>
          </Touchable>
          <Separator style={styles.separator} />
        </>
      )}
    </SwipeToDelete>
  )
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  line: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  details: { flexWrap: 'wrap' },
  logos: { flexDirection: 'row', flexGrow: 1, gap: 3 },
  separator: { marginHorizontal: spacing.lg },
})

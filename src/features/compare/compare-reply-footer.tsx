import Star from 'lucide-react-native/icons/star'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { ReplyButtons } from '@/components/message/reply-buttons'
import { ReplyFigures } from '@/components/message/reply-figures'
import { StatusChip } from '@/components/message/status-chip'
import type { ReplyFooterProps } from '@/components/transcript/exchange-view'
import { Button } from '@/components/ui/button'
import { TextButton } from '@/components/ui/text-button'
import type { Turn } from '@/domain/conversation'
import { useActionRunner } from '@/hooks/use-action-runner'
import { togglePreferredReply } from '@/services/conversations'
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens'

import { useSynthesisAction } from './use-synthesis-action'

function EarlierSynthesisButton({ turn }: { turn: Turn }): ReactElement | null {
  const action = useSynthesisAction(turn)
  if (action.disabled) return null
  return (
    <Button
      {...action}
      aria-label={`${action.label} for prompt ${turn.position + 1}`}
      variant="secondary"
      size="small"
      style={styles.synthesis}
    />
  )
}

/** The latest reply's status and figures are in the column's header and footer instead. */
export function CompareReplyFooter({ exchange, isLatest }: ReplyFooterProps): ReactElement {
  const runAction = useActionRunner()
  const { turn, reply } = exchange
  const isPreferred = turn.preferredMessageId === reply.id
  return (
    <View>
      <View style={styles.row}>
        {reply.status === 'done' && (
          <TextButton
            label={isPreferred ? 'Best answer' : 'Pick as best'}
            icon={Star}
            isIconFilled={isPreferred}
            color={isPreferred ? 'primary' : 'secondary'}
            onPress={() => runAction((services) => togglePreferredReply(services, exchange))}
          />
        )}
        <ReplyButtons exchange={exchange} isLatest={isLatest} />
      </View>
      {!isLatest && (
        <View style={[styles.row, styles.summary]}>
          <StatusChip reply={reply} />
          <ReplyFigures reply={reply} layout="spread" style={styles.figures} />
        </View>
      )}
      {!isLatest && <EarlierSynthesisButton turn={turn} />}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  summary: { marginBottom: spacing.xs, minHeight: MIN_TOUCH_SIZE },
  figures: { flex: 1 },
  synthesis: { alignSelf: 'flex-start', marginBottom: spacing.sm },
})

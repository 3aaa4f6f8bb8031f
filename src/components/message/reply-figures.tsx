import { type ReactElement, useState } from 'react'
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Touchable } from '@/components/ui/touchable'
import { formatCost } from '@/domain/cost'
import type { Message } from '@/domain/message'
import { formatElapsedTime, listTokenTexts } from '@/domain/number-format'
import { useReplyState } from '@/hooks/use-live-reply'
import { useModelName } from '@/hooks/use-models'
import { MIN_TOUCH_SIZE, spacing, typography } from '@/theme/tokens'

import { ReplyDetailSheet } from './reply-detail-sheet'

interface ReplyFiguresProps {
  reply: Message
  /** `inline` is one line that starts with the model's name. `spread` ends with the cost. */
  layout: 'inline' | 'spread'
  style?: StyleProp<ViewStyle>
}

/** A reply's tokens and cost. A tap shows their detail. */
export function ReplyFigures({
  reply: storedReply,
  layout,
  style,
}: ReplyFiguresProps): ReactElement | null {
  const reply = useReplyState(storedReply)
  const modelName = useModelName(reply)
  const [isDetailOpen, setIsDetailOpen] = useState(false)
  const { inputTokens, outputTokens, isUsageEstimated } = reply
  if (inputTokens === null || outputTokens === null) return null

  const tokenTexts = listTokenTexts({ inputTokens, outputTokens, isUsageEstimated })
  return (
    <>
      <Touchable
        accessibilityHint="Shows token, time and price details"
        onPress={() => setIsDetailOpen(true)}
        style={[styles.figures, style]}
      >
        {layout === 'inline' ? (
          <>
            <AppText variant="figure" color="secondary">
              {modelName}
            </AppText>
            <AppText variant="figure" color="secondary">
              {[...tokenTexts, formatCost(reply)].join(' · ')}
            </AppText>
          </>
        ) : (
          <>
            <AppText variant="figure" color="secondary" style={styles.tokens}>
              {[...tokenTexts, formatElapsedTime(reply.durationMs ?? 0)].join('  ')}
            </AppText>
            <AppText variant="figure">{formatCost(reply)}</AppText>
          </>
        )}
      </Touchable>
      {isDetailOpen && <ReplyDetailSheet reply={reply} onClose={() => setIsDetailOpen(false)} />}
    </>
  )
}

const styles = StyleSheet.create({
  figures: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',

    columnGap: spacing.md,
    paddingVertical: (MIN_TOUCH_SIZE - typography.figure.lineHeight) / 2,
  },
  tokens: { flexGrow: 1 },
})

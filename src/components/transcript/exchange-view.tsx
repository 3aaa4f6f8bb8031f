import { type ComponentType, memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { ModelDivider } from '@/components/message/model-divider'
import { PromptBubble } from '@/components/message/prompt-bubble'
import { ReplyBody } from '@/components/message/reply-body'
import type { Exchange } from '@/domain/conversation'
import { containsPassage } from '@/domain/markdown/passage'
import type { PassageTarget } from '@/hooks/conversation-route'
import { spacing } from '@/theme/tokens'

import { ScrollTarget } from './scroll-target'

export interface ReplyFooterProps {
  exchange: Exchange
  isLatest: boolean
}

interface ExchangeViewProps extends ReplyFooterProps {
  isPromptShown: boolean
  hasModelChanged: boolean
  ReplyFooter: ComponentType<ReplyFooterProps>
  /** What the transcript opens at, if that is in this exchange. */
  target?: PassageTarget
  onTargetLayout(view: View): void
  onChooseModel(): void
}

export const ExchangeView = memo(function ExchangeView(props: ExchangeViewProps): ReactElement {
  const { exchange, target, onTargetLayout, ReplyFooter } = props
  const { prompt, reply } = exchange
  const isPromptTarget = target?.messageId === prompt.id
  const isReplyTarget = target?.messageId === reply.id
  const hasPassage = isReplyTarget && containsPassage(reply.text, target.passage)
  return (
    <View testID="exchange" style={styles.exchange}>
      {props.hasModelChanged && <ModelDivider model={reply} />}
      {props.isPromptShown && (
        <ScrollTarget onReady={isPromptTarget ? onTargetLayout : undefined}>
          <PromptBubble prompt={prompt} isHighlighted={isPromptTarget} />
        </ScrollTarget>
      )}
      <ScrollTarget onReady={isReplyTarget && !hasPassage ? onTargetLayout : undefined}>
        <ReplyBody
          exchange={exchange}
          highlight={hasPassage ? target.passage : undefined}
          onHighlightLayout={onTargetLayout}
          onChooseModel={props.onChooseModel}
        />
        <ReplyFooter exchange={exchange} isLatest={props.isLatest} />
      </ScrollTarget>
    </View>
  )
})

const styles = StyleSheet.create({
  exchange: { gap: spacing.lg, marginBottom: spacing.sm },
})

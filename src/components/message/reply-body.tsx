import Info from 'lucide-react-native/icons/info'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { MissingPdfNote } from '@/components/attachments/missing-pdf-note'
import { ReplyImages } from '@/components/attachments/reply-images'
import { Banner } from '@/components/ui/banner'
import type { Exchange } from '@/domain/conversation'
import { listReplyNotes } from '@/domain/reply-notes'
import { useReplyState } from '@/hooks/use-live-reply'
import { useModelInfo } from '@/hooks/use-model-info'
import { spacing } from '@/theme/tokens'

import { ReasoningRow } from './reasoning-row'
import { ReplyFailure } from './reply-failure'
import { type HighlightProps, ReplyText } from './reply-text'
import { WaitingLines } from './waiting-lines'

interface ReplyBodyProps extends HighlightProps {
  exchange: Exchange
  onChooseModel(): void
}

export function ReplyBody({
  exchange,
  onChooseModel,
  ...highlightProps
}: ReplyBodyProps): ReactElement {
  const reply = useReplyState(exchange.reply)
  const model = useModelInfo(reply)
  const canLackPdf = model?.supportsPdfIn === false && exchange.turn.position > 0
  return (
    <View style={styles.body}>
      {reply.status === 'queued' && !model?.supportsImagesOut && <WaitingLines />}
      <ReasoningRow reply={reply} />
      <ReplyText key={reply.attemptId} reply={reply} {...highlightProps} />
      <ReplyImages reply={reply} />
      {canLackPdf && reply.text !== '' && (
        <MissingPdfNote threadId={reply.threadId} turnPosition={exchange.turn.position} />
      )}
      {listReplyNotes(reply).map((note) => (
        <Banner key={note} icon={Info} iconColor="secondary" text={note} />
      ))}
      {reply.status === 'error' && (
        <ReplyFailure
          conversationId={exchange.turn.conversationId}
          reply={reply}
          onChooseModel={onChooseModel}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  body: { gap: spacing.md },
})

import { memo, type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { ReplyImages } from '@/components/attachments/reply-images'
import { ReplyFailure } from '@/components/message/reply-failure'
import { ReplyFigures } from '@/components/message/reply-figures'
import { StatusChip } from '@/components/message/status-chip'
import { WaitingLines } from '@/components/message/waiting-lines'
import { AppText } from '@/components/ui/app-text'
import { Badge } from '@/components/ui/badge'
import { Card } from '@/components/ui/card'
import { ProviderLogo } from '@/components/ui/provider-logo'
import { Touchable } from '@/components/ui/touchable'
import type { Thread } from '@/domain/conversation'
import { convertOpeningToPlainText, convertToPlainText } from '@/domain/markdown/plain-text'
import { isPending, type Message } from '@/domain/message'
import { listReplyNotes } from '@/domain/reply-notes'
import { useReplyContent, useReplyState } from '@/hooks/use-live-reply'
import { useModelInfo } from '@/hooks/use-model-info'
import { useModelName } from '@/hooks/use-models'
import { spacing } from '@/theme/tokens'

import { ThreadModelPicker } from './thread-model-picker'

const PREVIEW_LENGTH = 400

interface OverviewCardProps {
  thread: Thread
  reply: Message
  isPreferred: boolean
  isFastest: boolean
  isCheapest: boolean
  onOpen(threadId: string): void
}

function ReplyPreview({ reply }: { reply: Message }): ReactElement | null {
  const opening = useReplyContent(reply, (content) => content.text.slice(0, PREVIEW_LENGTH))
  const isWhole = !isPending(reply.status) && opening.length < PREVIEW_LENGTH
  const plainText = isWhole ? convertToPlainText(opening) : convertOpeningToPlainText(opening)
  const previewText = plainText || listReplyNotes(reply)[0]
  const isImageModel = useModelInfo(reply)?.supportsImagesOut
  if (!previewText) return isPending(reply.status) && !isImageModel ? <WaitingLines /> : null
  return (
    <AppText variant="compact" numberOfLines={2}>
      {previewText}
    </AppText>
  )
}

export const OverviewCard = memo(function OverviewCard(props: OverviewCardProps): ReactElement {
  const { thread, onOpen } = props
  const reply = useReplyState(props.reply)
  const modelName = useModelName(reply)
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  return (
    <Card testID={`overview-${thread.providerId}`} style={styles.card}>
      <Touchable
        accessibilityHint="Opens this column"
        onPress={() => onOpen(thread.id)}
        style={styles.summary}
      >
        <View style={styles.header}>
          <ProviderLogo providerId={reply.providerId} size={24} />
          <AppText font="semibold" style={styles.name}>
            {modelName}
          </AppText>
          <View style={styles.marks}>
            {props.isPreferred && <Badge label="Your pick" />}
            {props.isFastest && <Badge label="Fastest" />}
            {props.isCheapest && <Badge label="Cheapest" />}
            <StatusChip reply={reply} />
          </View>
        </View>
        <ReplyPreview reply={reply} />
      </Touchable>
      <ReplyImages reply={reply} isCompact />
      {reply.status === 'error' && (
        <ReplyFailure
          conversationId={thread.conversationId}
          reply={reply}
          onChooseModel={() => setIsPickerOpen(true)}
        />
      )}
      <ReplyFigures reply={reply} layout="spread" style={styles.figures} />
      {isPickerOpen && <ThreadModelPicker thread={thread} onClose={() => setIsPickerOpen(false)} />}
    </Card>
  )
})

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs, paddingHorizontal: spacing.md + 2 },
  summary: { gap: spacing.xs, paddingBottom: spacing.sm, paddingTop: spacing.md - 2 },
  header: { alignItems: 'center', columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
  name: { flexShrink: 1 },
  marks: { alignItems: 'center', flexDirection: 'row', gap: 6, marginLeft: 'auto' },
  figures: { marginBottom: -spacing.sm, marginTop: -spacing.lg },
})

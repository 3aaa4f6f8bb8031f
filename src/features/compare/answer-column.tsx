import { memo, type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { MissingModelBanner } from '@/components/conversation/missing-model-banner'
import { ReplyFigures } from '@/components/message/reply-figures'
import { StatusChip } from '@/components/message/status-chip'
import { ModelButton } from '@/components/model-picker/model-button'
import { Transcript } from '@/components/transcript/transcript'
import { Card } from '@/components/ui/card'
import type { Exchange, Thread } from '@/domain/conversation'
import { isPending } from '@/domain/message'
import type { PassageLocation } from '@/hooks/use-passage-location'
import { spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { ColumnMenu } from './column-menu'
import { CompareReplyFooter } from './compare-reply-footer'
import { ThreadModelPicker } from './thread-model-picker'

interface AnswerColumnProps {
  thread: Thread
  latestExchange: Exchange
  width: number
  /** The passage to open at, if it is in this column. */
  location?: PassageLocation
}

/** A finished column opens at the start of its latest answer, where comparing begins. */
function locateLatestReply({ turn, reply }: Exchange): PassageLocation | undefined {
  if (isPending(reply.status)) return undefined
  return { messageId: reply.id, passage: '', threadId: reply.threadId, turnPosition: turn.position }
}

export const AnswerColumn = memo(function AnswerColumn(props: AnswerColumnProps): ReactElement {
  const { thread, latestExchange, width, location } = props
  const { reply } = latestExchange
  const { colors } = useTheme()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const openPicker = (): void => setIsPickerOpen(true)
  return (
    <Card testID={`column-${thread.providerId}`} style={{ width }}>
      <View style={styles.header}>
        <ModelButton model={thread} onPress={openPicker} />
        <View style={styles.status}>
          <StatusChip reply={reply} />
        </View>
        <ColumnMenu thread={thread} latestReply={reply} onChooseModel={openPicker} />
      </View>
      <Transcript
        key={location && location.messageId + location.revealId}
        thread={thread}
        latestExchange={latestExchange}
        initialLocation={location ?? locateLatestReply(latestExchange)}
        isPromptPinned
        ReplyFooter={CompareReplyFooter}
        onChooseModel={openPicker}
      />
      <MissingModelBanner model={thread} onChooseModel={openPicker} />
      <ReplyFigures
        reply={reply}
        layout="spread"
        style={[styles.figures, { borderTopColor: colors.separator }]}
      />
      {isPickerOpen && <ThreadModelPicker thread={thread} onClose={() => setIsPickerOpen(false)} />}
    </Card>
  )
})

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: spacing.md + 2,
    paddingTop: spacing.xs,
  },
  status: { marginLeft: 'auto', marginRight: -spacing.xs, paddingLeft: spacing.sm },
  figures: { borderTopWidth: 1, paddingHorizontal: spacing.lg },
})

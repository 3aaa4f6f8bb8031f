import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Markdown } from '@/components/markdown/markdown'
import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { Touchable } from '@/components/ui/touchable'
import { isPending, type Message } from '@/domain/message'
import { useReplyContent } from '@/hooks/use-live-reply'
import { spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

function ReasoningText({
  reply,
  isThinking,
}: {
  reply: Message
  isThinking: boolean
}): ReactElement {
  const { colors } = useTheme()
  const reasoningText = useReplyContent(reply, (content) => content.reasoningText)
  return (
    <View style={[styles.reasoning, { borderLeftColor: colors.separator }]}>
      <Markdown text={reasoningText} isStreaming={isThinking} />
    </View>
  )
}

export function ReasoningRow({ reply }: { reply: Message }): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false)
  const hasReasoning = useReplyContent(reply, (content) => content.reasoningText !== '')
  const hasText = useReplyContent(reply, (content) => content.text !== '')
  if (!hasReasoning) return null

  const isThinking = isPending(reply.status) && !hasText
  const seconds = Math.max(Math.round((reply.reasoningMs ?? 0) / 1000), 1)
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        hitSlop={spacing.md}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <AppText variant="compact" color="secondary">
          {isThinking ? 'Thinking…' : `Thought for ${seconds} s`}
        </AppText>
        <Icon glyph={isExpanded ? ChevronDown : ChevronRight} size={14} color="secondary" />
      </Touchable>
      {isExpanded && <ReasoningText reply={reply} isThinking={isThinking} />}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', alignSelf: 'flex-start', flexDirection: 'row', gap: spacing.xs },
  reasoning: { borderLeftWidth: 2, marginTop: spacing.sm, opacity: 0.8, paddingLeft: spacing.md },
})

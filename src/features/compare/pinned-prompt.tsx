import { type ReactElement, useState } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'

import { AttachmentTile } from '@/components/attachments/attachment-tile'
import { AppText } from '@/components/ui/app-text'
import { Touchable } from '@/components/ui/touchable'
import type { Message } from '@/domain/message'
import { truncateText } from '@/domain/title'
import { spacing } from '@/theme/tokens'

const COLLAPSED_LENGTH = 600
const EXPANDED_LENGTH = 20_000
const MAX_HEIGHT_RATIO = 0.3

interface PinnedPromptProps {
  prompt: Message
  /** Clamps to two lines instead of three. */
  isCompact: boolean
}

export function PinnedPrompt({ prompt, isCompact }: PinnedPromptProps): ReactElement {
  const { height } = useWindowDimensions()
  const [isExpanded, setIsExpanded] = useState(false)
  const collapsedLineCount = isCompact ? 2 : 3
  const visibleText = truncateText(prompt.text, isExpanded ? EXPANDED_LENGTH : COLLAPSED_LENGTH)
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.prompt, { maxHeight: height * MAX_HEIGHT_RATIO }]}
      contentContainerStyle={styles.content}
    >
      {prompt.text !== '' && (
        <Touchable
          aria-expanded={isExpanded}
          hitSlop={spacing.md}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <AppText font="medium" numberOfLines={isExpanded ? undefined : collapsedLineCount}>
            {visibleText === prompt.text ? visibleText : `${visibleText}…`}
          </AppText>
        </Touchable>
      )}
      {prompt.attachments.length > 0 && (
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.content}
        >
          {prompt.attachments.map((attachment) => (
            <AttachmentTile key={attachment.id} attachment={attachment} />
          ))}
        </ScrollView>
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 0 },
  content: { gap: spacing.sm },
})

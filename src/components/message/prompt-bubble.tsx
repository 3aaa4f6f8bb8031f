import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { PromptAttachments } from '@/components/attachments/prompt-attachments'
import { AppText } from '@/components/ui/app-text'
import { TextButton } from '@/components/ui/text-button'
import type { Message } from '@/domain/message'
import { truncateText } from '@/domain/title'
import { radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

const COLLAPSED_LENGTH = 600
/** One more press shows this much more: laying out 500,000 characters at once would freeze. */
const EXPANSION_LENGTH = 20_000

interface PromptBubbleProps {
  prompt: Message
  isHighlighted?: boolean
}

export function PromptBubble({ prompt, isHighlighted = false }: PromptBubbleProps): ReactElement {
  const { colors } = useTheme()
  const [visibleLength, setVisibleLength] = useState(COLLAPSED_LENGTH)
  const visibleText = truncateText(prompt.text, visibleLength)
  const isTruncated = visibleText !== prompt.text
  return (
    <View style={styles.prompt}>
      <PromptAttachments attachments={prompt.attachments} />
      {prompt.text !== '' && (
        <View
          style={[
            styles.bubble,
            { backgroundColor: isHighlighted ? colors.highlight : colors.fill },
          ]}
        >
          <AppText selectable>{isTruncated ? `${visibleText}…` : visibleText}</AppText>
          {isTruncated && (
            <TextButton
              label="Show more"
              onPress={() => setVisibleLength(visibleLength + EXPANSION_LENGTH)}
            />
          )}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  prompt: { alignItems: 'flex-end', gap: spacing.xs, paddingLeft: spacing.xxl },
  bubble: {
    borderBottomRightRadius: radius.sm,
    borderRadius: radius.xl,
    maxWidth: '100%',
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm + 1,
  },
})

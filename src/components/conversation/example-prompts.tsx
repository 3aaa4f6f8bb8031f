import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Touchable } from '@/components/ui/touchable'
import type { DraftTarget } from '@/domain/conversation'
import { hasContent } from '@/domain/history'
import { useDraft } from '@/hooks/use-draft'
import { useServices } from '@/hooks/use-services'
import { editDraft } from '@/services/drafts'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

interface ExamplePromptsProps {
  target: DraftTarget
  prompts: readonly string[]
}

/** A tap fills the composer. They hide once it has content, so that they never replace it. */
export function ExamplePrompts({ target, prompts }: ExamplePromptsProps): ReactElement | null {
  const { colors } = useTheme()
  const services = useServices()
  if (hasContent(useDraft(target))) return null
  return (
    <View style={styles.examples}>
      <AppText variant="caption" color="secondary" style={styles.heading}>
        Try asking
      </AppText>
      {prompts.map((text) => (
        <Touchable
          key={text}
          onPress={() => editDraft(services, target, { text })}
          style={[styles.example, { backgroundColor: colors.fill }]}
        >
          <AppText variant="compact">{text}</AppText>
        </Touchable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  examples: { alignItems: 'flex-start', gap: spacing.sm },
  heading: { paddingHorizontal: spacing.xs },
  example: {
    borderRadius: radius.xl,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
})

import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { ExamplePrompts } from '@/components/conversation/example-prompts'
import { AppText } from '@/components/ui/app-text'
import { ProviderLogo } from '@/components/ui/provider-logo'
import type { DraftTarget } from '@/domain/conversation'
import type { ModelRef } from '@/domain/model'
import { useModelName } from '@/hooks/use-models'
import { spacing } from '@/theme/tokens'

const EXAMPLE_PROMPTS = [
  'Explain Bayes with a worked example',
  'Three days in Lisbon with a toddler',
]

export function ChatWelcome({
  target,
  model,
}: {
  target: DraftTarget
  model: ModelRef
}): ReactElement {
  const modelName = useModelName(model)
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={styles.greeting}>
        <ProviderLogo providerId={model.providerId} size={56} />
        <AppText variant="heading" role="heading" style={styles.text}>
          Ask {modelName}
        </AppText>
        <AppText variant="compact" color="secondary" style={styles.text}>
          Switch model at any time from the title.
        </AppText>
      </View>
      <ExamplePrompts target={target} prompts={EXAMPLE_PROMPTS} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  greeting: { alignItems: 'center', flexGrow: 1, gap: spacing.sm, justifyContent: 'center' },
  text: { textAlign: 'center' },
})

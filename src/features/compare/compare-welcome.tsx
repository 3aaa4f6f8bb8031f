import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down'
import { type ReactElement, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { ExamplePrompts } from '@/components/conversation/example-prompts'
import { ModelPickerSheet } from '@/components/model-picker/model-picker-sheet'
import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { ProviderLogo } from '@/components/ui/provider-logo'
import { RowGroup } from '@/components/ui/row-group'
import { Touchable } from '@/components/ui/touchable'
import type { DraftTarget } from '@/domain/conversation'
import type { ModelRef } from '@/domain/model'
import { PROVIDER_NAMES } from '@/domain/provider'
import { useModelName } from '@/hooks/use-models'
import { MAX_READING_WIDTH, spacing } from '@/theme/tokens'

const EXAMPLE_PROMPTS = [
  'Name three moons of Jupiter',
  'Does coffee after lunch really affect sleep?',
  'Is it safe to keep a laptop plugged in all day, or should I let the battery drain?',
]

interface CompareWelcomeProps {
  target: DraftTarget
  models: ModelRef[]
  onChangeModel(model: ModelRef): void
}

function RecipientRow({ model, onPress }: { model: ModelRef; onPress(): void }): ReactElement {
  const modelName = useModelName(model)
  return (
    <Touchable
      aria-label={`Model: ${modelName}, ${PROVIDER_NAMES[model.providerId]}`}
      onPress={onPress}
      style={styles.row}
    >
      <ProviderLogo providerId={model.providerId} />
      <AppText font="medium" style={styles.modelName}>
        {modelName}
      </AppText>
      <AppText variant="compact" color="secondary">
        {PROVIDER_NAMES[model.providerId]}
      </AppText>
      <Icon glyph={ChevronsUpDown} size={14} color="secondary" />
    </Touchable>
  )
}

export function CompareWelcome({
  target,
  models,
  onChangeModel,
}: CompareWelcomeProps): ReactElement {
  const [editedModel, setEditedModel] = useState<ModelRef | null>(null)
  return (
    <>
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.recipients}>
          <AppText variant="heading" role="heading" style={styles.heading}>
            {models.length} models will answer
          </AppText>
          <RowGroup>
            {models.map((model) => (
              <RecipientRow
                key={model.providerId}
                model={model}
                onPress={() => setEditedModel(model)}
              />
            ))}
          </RowGroup>
        </View>
        <ExamplePrompts target={target} prompts={EXAMPLE_PROMPTS} />
      </ScrollView>
      {editedModel && (
        <ModelPickerSheet
          providerIds={[editedModel.providerId]}
          selectedModel={editedModel}
          onSelect={onChangeModel}
          onClose={() => setEditedModel(null)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    flexGrow: 1,
    gap: spacing.xl,
    justifyContent: 'space-between',
    maxWidth: MAX_READING_WIDTH,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    width: '100%',
  },
  recipients: { gap: spacing.md, paddingTop: spacing.sm },
  heading: { paddingHorizontal: spacing.xs },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
  modelName: { flex: 1, marginLeft: spacing.xs },
})

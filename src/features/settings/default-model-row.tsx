import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down'
import { type ReactElement, useState } from 'react'
import { StyleSheet } from 'react-native'

import { ModelPickerSheet } from '@/components/model-picker/model-picker-sheet'
import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { Touchable } from '@/components/ui/touchable'
import { getModelName, type ModelRef } from '@/domain/model'
import { PROVIDER_NAMES, type ProviderId } from '@/domain/provider'
import { useActionRunner } from '@/hooks/use-action-runner'
import { useModels } from '@/hooks/use-models'
import { useSettings } from '@/hooks/use-settings'
import { updateProviderSettings } from '@/services/settings'
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens'

export function DefaultModelRow({ providerId }: { providerId: ProviderId }): ReactElement {
  const runAction = useActionRunner()
  const models = useModels()
  const { defaultModelId } = useSettings().providers[providerId]
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const defaultModel = defaultModelId === null ? null : { providerId, modelId: defaultModelId }
  const modelName = defaultModel ? getModelName(models, defaultModel) : 'None yet'

  function saveDefaultModel({ modelId }: ModelRef): void {
    runAction((services) =>
      updateProviderSettings(services, providerId, { defaultModelId: modelId }),
    )
  }

  return (
    <>
      <Touchable
        aria-label={`${PROVIDER_NAMES[providerId]} default model, ${modelName}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.row}
      >
        <AppText style={styles.label}>Default model</AppText>
        <AppText variant="compact" color="secondary" numberOfLines={1} style={styles.value}>
          {modelName}
        </AppText>
        <Icon glyph={ChevronsUpDown} size={16} color="secondary" />
      </Touchable>
      {isPickerOpen && (
        <ModelPickerSheet
          providerIds={[providerId]}
          selectedModel={defaultModel}
          onSelect={saveDefaultModel}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, minHeight: MIN_TOUCH_SIZE },
  label: { maxWidth: '50%' },
  value: { flex: 1, textAlign: 'right' },
})

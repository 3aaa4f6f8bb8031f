import GitMerge from 'lucide-react-native/icons/git-merge'
import ListChecks from 'lucide-react-native/icons/list-checks'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import WandSparkles from 'lucide-react-native/icons/wand-sparkles'
import { type ReactElement, useState } from 'react'

import { ListRow } from '@/components/ui/list-row'
import { MenuSheet } from '@/components/ui/menu-sheet'
import { getModelName } from '@/domain/model'
import { listUsableProviderIds } from '@/domain/settings'
import { useModels } from '@/hooks/use-models'
import { useSettings } from '@/hooks/use-settings'
import { useSynthesisModel } from '@/hooks/use-synthesis-model'
import { selectAutomaticModel } from '@/services/synthesis/synthesis-model'

import { SynthesisModelPicker } from './synthesis-model-picker'

/** Shows and changes the model that writes syntheses, and says why if it is unusable. */
export function SynthesisModelRow(): ReactElement {
  const settings = useSettings()
  const models = useModels()
  const { model, problem, saveModel, saveError } = useSynthesisModel()
  const [openSheet, setOpenSheet] = useState<'menu' | 'picker' | null>(null)
  const automaticModel = selectAutomaticModel(settings, models)
  const isAutomatic = settings.synthesisModel === null
  const warning = saveError ?? problem

  return (
    <>
      <ListRow
        label="Synthesis model"
        icon={model && warning ? TriangleAlert : GitMerge}
        description={warning ?? (isAutomatic ? 'Automatic' : undefined)}
        value={model && !warning ? getModelName(models, model) : ''}
        disabled={listUsableProviderIds(settings).length === 0}
        onPress={() => setOpenSheet(isAutomatic ? 'picker' : 'menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title="Synthesis model"
          items={[
            { label: 'Choose a model', icon: ListChecks, onPress: () => setOpenSheet('picker') },
            {
              label: 'Choose automatically',
              icon: WandSparkles,
              description: automaticModel && `Currently ${automaticModel.displayName}`,
              onPress: () => saveModel(null),
            },
          ]}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'picker' && (
        <SynthesisModelPicker
          selectedModel={model}
          onSelect={saveModel}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  )
}

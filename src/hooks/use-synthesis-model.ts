import { useState } from 'react'

import { describeError } from '@/domain/error-description'
import type { ModelRef } from '@/domain/model'
import { updateSettings } from '@/services/settings'
import {
  resolveSynthesisModel,
  type SynthesisModelChoice,
} from '@/services/synthesis/synthesis-model'

import { useModels } from './use-models'
import { useServices } from './use-services'
import { useSettings } from './use-settings'

type SynthesisModelSetting = SynthesisModelChoice & {
  /** A null `model` returns to the automatic choice. */
  saveModel(model: ModelRef | null): void
  /** For users. It is not a toast, which the Synthesis sheet would hide. */
  saveError: string | null
}

export function useSynthesisModel(): SynthesisModelSetting {
  const services = useServices()
  const choice = resolveSynthesisModel(useSettings(), useModels())
  const [saveError, setSaveError] = useState<string | null>(null)

  function saveModel(synthesisModel: ModelRef | null): void {
    setSaveError(null)
    updateSettings(services, { synthesisModel }).catch((error) =>
      setSaveError(describeError(error)),
    )
  }
  return { ...choice, saveModel, saveError }
}

import { findModel, type ModelInfo, type ModelRef } from '@/domain/model'
import { PROVIDER_NAMES } from '@/domain/provider'
import { listDefaultModels, type Settings } from '@/domain/settings'
import { selectDefaultModel } from '@/providers/default-model'

/** `problem` says, in the user's words, why no request can go to `model`. */
export type SynthesisModelChoice =
  { model: ModelRef; problem: null } | { model: ModelRef | null; problem: string }

/** Takes the first usable provider's default text model, preferring one with a schema mode. */
export function selectAutomaticModel(
  settings: Settings,
  models: readonly ModelInfo[],
): ModelInfo | undefined {
  const candidates = listDefaultModels(settings).flatMap((ref) => {
    const defaultModel = findModel(models, ref)
    if (defaultModel && !defaultModel.supportsImagesOut) return defaultModel
    return selectDefaultModel(models.filter((model) => model.providerId === ref.providerId)) ?? []
  })
  return candidates.find((model) => model.jsonMode === 'schema') ?? candidates[0]
}

function describeProblem(
  settings: Settings,
  models: readonly ModelInfo[],
  model: ModelRef,
): string | null {
  const { keyStatus, isEnabled } = settings.providers[model.providerId]
  const providerName = PROVIDER_NAMES[model.providerId]
  if (keyStatus !== 'configured') return `${providerName} has no working key. Choose another model.`
  if (!isEnabled) return `${providerName} is turned off. Choose another model.`
  return findModel(models, model) ? null : 'This model is no longer available. Choose another.'
}

/** An unusable choice is never replaced silently: that would send the answers to another company. */
export function resolveSynthesisModel(
  settings: Settings,
  models: readonly ModelInfo[],
): SynthesisModelChoice {
  const model = settings.synthesisModel ?? selectAutomaticModel(settings, models)
  if (!model) return { model: null, problem: 'Needs a provider with a working key.' }
  const problem = describeProblem(settings, models, model)
  return problem === null ? { model, problem: null } : { model, problem }
}

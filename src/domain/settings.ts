import { z } from 'zod'

import type { ModelRef } from './model'
import { mapProviders, PROVIDER_IDS, type ProviderId } from './provider'

const providerIdSchema = z.enum(PROVIDER_IDS)
const modelRefSchema = z.object({ providerId: providerIdSchema, modelId: z.string() })

const providerSettingsSchema = z.object({
  /** `unverified` is a saved key whose Test has not succeeded yet. */
  keyStatus: z.enum(['missing', 'unverified', 'configured', 'rejected']).default('missing'),
  isEnabled: z.boolean().default(true),
  defaultModelId: z.string().nullable().default(null),
  lastModelFetchAt: z.number().nullable().default(null),
})

/** Every field has a default, so settings that an earlier release stored still parse. */
export const settingsSchema = z.object({
  providers: z.object(mapProviders(() => providerSettingsSchema.prefault({}))).prefault({}),
  /** Null selects a model automatically. */
  synthesisModel: modelRefSchema.nullable().default(null),
  /** The model that the latest single chat chose, with which the next one starts. */
  lastSingleModel: modelRefSchema.nullable().default(null),
  /** The limit for the rolling 30 days; null for none. */
  budgetNanoUsd: z.number().nullable().default(null),
})

export type Settings = z.infer<typeof settingsSchema>
export type ProviderSettings = z.infer<typeof providerSettingsSchema>

function isProviderUsable(provider: ProviderSettings): boolean {
  return provider.isEnabled && provider.keyStatus === 'configured'
}

export function listUsableProviderIds(settings: Settings): ProviderId[] {
  return PROVIDER_IDS.filter((providerId) => isProviderUsable(settings.providers[providerId]))
}

/** Returns the default model of each usable provider: the columns of a new comparison. */
export function listDefaultModels(settings: Settings): ModelRef[] {
  return listUsableProviderIds(settings).flatMap((providerId) => {
    const modelId = settings.providers[providerId].defaultModelId
    return modelId === null ? [] : [{ providerId, modelId }]
  })
}

/** Returns the model with which a new single chat starts, if any provider is usable. */
export function selectSingleChatModel(settings: Settings): ModelRef | undefined {
  const { lastSingleModel } = settings
  const isLastUsable =
    lastSingleModel && isProviderUsable(settings.providers[lastSingleModel.providerId])
  return isLastUsable ? lastSingleModel : listDefaultModels(settings)[0]
}

/** Returns the models of `threads` to which a prompt can go. */
export function listRecipients(settings: Settings, threads: readonly ModelRef[]): ModelRef[] {
  return threads
    .filter(({ providerId }) => isProviderUsable(settings.providers[providerId]))
    .map(({ providerId, modelId }) => ({ providerId, modelId }))
}

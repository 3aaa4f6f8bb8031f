import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds'

import type { ConversationMode } from '@/domain/conversation'
import { PROVIDER_IDS, type ProviderId } from '@/domain/provider'
import { listDefaultModels } from '@/domain/settings'
import { saveApiKey } from '@/services/api-keys'
import type { AppDependencies } from '@/services/app-dependencies'
import { loadConversation, togglePreferredReply } from '@/services/conversations'
import { createServices } from '@/services/create-services'
import { selectDraft } from '@/services/drafts'
import { submitPrompt } from '@/services/generation/submit-prompt'
import type { Services } from '@/services/services'

import { createFakeProvider } from './fake-provider/fake-provider'
import { PROMPTS } from './fake-provider/scripted-answers'
import { TEST_KEYS } from './fake-provider/test-keys'

interface Sample {
  ageHours: number
  providerIds: readonly ProviderId[]
  prompts: string[]
  preferredProviderId?: ProviderId
}

const SAMPLES: Sample[] = [
  {
    ageHours: 620,
    providerIds: ['openai', 'google'],
    prompts: [PROMPTS.bayes],
    preferredProviderId: 'openai',
  },
  { ageHours: 110, providerIds: ['google'], prompts: [PROMPTS.lisbon] },
  {
    ageHours: 75,
    providerIds: ['openai', 'xai', 'groq'],
    prompts: [PROMPTS.moons],
    preferredProviderId: 'groq',
  },
  { ageHours: 50, providerIds: ['anthropic'], prompts: [PROMPTS.slowQuery, PROMPTS.index] },
  {
    ageHours: 27,
    providerIds: ['openai', 'anthropic', 'google'],
    prompts: [PROMPTS.sleep],
    preferredProviderId: 'anthropic',
  },
  {
    ageHours: 0.2,
    providerIds: PROVIDER_IDS,
    prompts: [PROMPTS.battery],
    preferredProviderId: 'anthropic',
  },
]

async function addSample(services: Services, sample: Sample): Promise<void> {
  const conversationId = services.dependencies.createId()
  const mode: ConversationMode = sample.providerIds.length > 1 ? 'compare' : 'single'
  const models = listDefaultModels(services.settings.getState()).filter((model) =>
    sample.providerIds.includes(model.providerId),
  )
  for (const [index, text] of sample.prompts.entries()) {
    const target = { conversationId, newConversationMode: index === 0 ? mode : null }
    await submitPrompt(services, { ...selectDraft({}, target), text }, models)
    await Promise.all(services.tasks.getState().map((task) => task.completion))
  }
  const detail = await loadConversation(services, conversationId)
  const preferredExchange = detail?.latestExchanges.find(
    ({ reply }) => reply.providerId === sample.preferredProviderId,
  )
  if (preferredExchange) await togglePreferredReply(services, preferredExchange)
}

/** Uses the app's own services with a simulated clock, so that samples are what the app stores. */
export async function seedSampleData(dependencies: AppDependencies): Promise<void> {
  let simulatedTime = Date.now()
  const services = await createServices({
    ...dependencies,
    networkMonitor: { subscribe: () => undefined },
    appStateMonitor: { subscribe: () => undefined },
    getTime: () => simulatedTime,
    createChatProvider: (providerId, apiKey) =>
      createFakeProvider(providerId, apiKey, async (delayMs) => {
        simulatedTime += delayMs
      }),
  })
  for (const providerId of PROVIDER_IDS) await saveApiKey(services, providerId, TEST_KEYS.ok)
  for (const sample of SAMPLES) {
    simulatedTime = Date.now() - hoursToMilliseconds(sample.ageHours)
    await addSample(services, sample)
  }
}

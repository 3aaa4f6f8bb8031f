import type { Attachment } from '@/domain/attachment'
import type { ConversationMode } from '@/domain/conversation'
import type { ProviderId } from '@/domain/provider'
import { listDefaultModels } from '@/domain/settings'
import { saveApiKey } from '@/services/api-keys'
import { loadConversation } from '@/services/conversations'
import { selectDraft } from '@/services/drafts'
import { submitPrompt } from '@/services/generation/submit-prompt'
import type { Services } from '@/services/services'

import { TEST_KEYS } from '../../dev/fake-provider/test-keys'
import { launchServices } from './app-launch'
import { advanceUntilSettled, installFakeClock } from './test-clock'
import { createTestDevice, type TestDevice } from './test-device'

export interface StartOptions {
  /** The key to save for each provider. The default is `test-ok` for OpenAI and Anthropic. */
  keys?: Partial<Record<ProviderId, string>>
  device?: TestDevice
  now?: Date
}

const DEFAULT_KEYS = { openai: TEST_KEYS.ok, anthropic: TEST_KEYS.ok }

/** Installs the fake clock, launches the services and saves the keys. */
export async function startServices({ keys = DEFAULT_KEYS, now, ...options }: StartOptions = {}) {
  installFakeClock(now)
  const device = options.device ?? createTestDevice()
  const launch = await launchServices(device)
  for (const [providerId, apiKey] of Object.entries(keys)) {
    await advanceUntilSettled(saveApiKey(launch.services, providerId as ProviderId, apiKey))
  }
  return { ...launch, device }
}

interface PromptOptions {
  /** Continues this conversation. Otherwise a new one starts in `mode`. */
  conversationId?: string
  mode?: ConversationMode
  attachments?: Attachment[]
}

/** Submits `text` and returns the conversation's id while the replies are still queued. */
export async function sendPrompt(services: Services, text: string, options: PromptOptions = {}) {
  const { mode = 'compare', attachments = [] } = options
  const conversationId = options.conversationId ?? services.dependencies.createId()
  const target = { conversationId, newConversationMode: options.conversationId ? null : mode }
  const models = listDefaultModels(services.settings.getState())
  const draft = { ...selectDraft({}, target), text, attachments }
  await submitPrompt(services, draft, mode === 'single' ? models.slice(0, 1) : models)
  return conversationId
}

export async function waitForTasks(services: Services) {
  await advanceUntilSettled(Promise.all(services.tasks.getState().map((task) => task.completion)))
}

/** Submits `text`, waits for every reply and returns the conversation's id. */
export async function completeTurn(services: Services, text: string, options?: PromptOptions) {
  const conversationId = await sendPrompt(services, text, options)
  await waitForTasks(services)
  return conversationId
}

/** Returns the stored replies of the latest turn, in column order. */
export async function readReplies(services: Services, conversationId: string) {
  const detail = await loadConversation(services, conversationId)
  return detail?.latestExchanges.map((exchange) => exchange.reply) ?? []
}

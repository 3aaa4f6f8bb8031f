import type { ConversationMode } from '@/domain/conversation'
import type { ModelRef } from '@/domain/model'
import { mapProviders } from '@/domain/provider'
import { attachFiles } from '@/services/attachments/draft-attachments'
import { loadConversation } from '@/services/conversations'
import { selectDraft } from '@/services/drafts'
import { submitPrompt } from '@/services/generation/submit-prompt'

import { TEST_KEYS } from '../../dev/fake-provider/test-keys'
import type { TestFile } from './memory-pickers'
import { createTestDevice } from './test-device'
import { readReplies, startServices, waitForTasks } from './test-services'

export const TEST_MODELS = {
  vision: { providerId: 'openai', modelId: 'gpt-6.2-sol' },
  anthropic: { providerId: 'anthropic', modelId: 'claude-haiku-5-5' },
  google: { providerId: 'google', modelId: 'gemini-3.8-flash' },
  noPdf: { providerId: 'xai', modelId: 'grok-4.7' },
  groqVision: { providerId: 'groq', modelId: 'qwen/qwen3.8-27b' },
  textOnly: { providerId: 'groq', modelId: 'openai/gpt-oss-120b' },
  openAiImage: { providerId: 'openai', modelId: 'gpt-image-2' },
  googleImage: { providerId: 'google', modelId: 'gemini-3-pro-image' },
  xaiImage: { providerId: 'xai', modelId: 'grok-imagine-image' },
} satisfies Record<string, ModelRef>

export const ALL_KEYS = mapProviders(() => TEST_KEYS.ok)

/** Starts an unsent conversation with one thread for each of `models`. */
export async function startDraft(
  models: ModelRef[] = [TEST_MODELS.vision],
  device = createTestDevice(),
) {
  const app = await startServices({ keys: ALL_KEYS, device })
  const { services } = app
  const conversationId = 'conversation'
  const mode: ConversationMode = models.length > 1 ? 'compare' : 'single'
  const target = { conversationId, newConversationMode: mode as ConversationMode | null }
  const getDraft = () => selectDraft(services.drafts.getState(), target)

  function attachTestFiles(...files: TestFile[]) {
    return attachFiles(services, { ...target }, files.map(device.createSourceFile))
  }

  return {
    ...app,
    conversationId,
    target,
    getDraft,
    attachTestFiles,
    listFileNames: () => getDraft().attachments.map((attachment) => attachment.fileName),
    listFailures: () => services.attachments.failures.getState()[conversationId] ?? [],
    /** Attaches `files`, sends them with `text` and returns the final replies. */
    async send(text: string, ...files: TestFile[]) {
      await attachTestFiles(...files)
      await submitPrompt(services, { ...getDraft(), text }, models)
      target.newConversationMode = null
      await waitForTasks(services)
      return readReplies(services, conversationId)
    },
    getLastParts: () => device.requests.at(-1)!.messages.flatMap((message) => message.parts),
    getFirstThread: async () => (await loadConversation(services, conversationId))!.threads[0]!,
  }
}

import { saveApiKey } from '@/services/api-keys'
import { changeThreadModel, loadConversation, togglePreferredReply } from '@/services/conversations'
import { retryReply } from '@/services/generation/retry-reply'
import { stopReplies } from '@/services/generation/submit-prompt'

import { launchServices } from './app-launch'
import { createManualStreams } from './manual-streams'
import { createTestDevice } from './test-device'
import { readReplies, sendPrompt, startServices } from './test-services'

/** Sends a prompt whose responses the test writes. `stream` is the request to OpenAI. */
export async function startTestGeneration(
  mode: 'single' | 'compare' = 'single',
  prompt = 'Moons?',
) {
  const { createChatProvider, getStream } = createManualStreams()
  const device = createTestDevice({ createChatProvider })
  const { services, terminateApp } = await startServices({ device })
  const conversationId = await sendPrompt(services, prompt, { mode })
  const readDetail = async () => (await loadConversation(services, conversationId))!
  const readReply = async () => (await readReplies(services, conversationId))[0]!

  return {
    device,
    services,
    conversationId,
    getStream,
    stream: await getStream(),
    readReply,
    readTurn: async () => (await readDetail()).latestTurn,
    markAsBest: async () =>
      togglePreferredReply(services, (await readDetail()).latestExchanges[0]!),
    switchModel: async (modelId: string) =>
      changeThreadModel(services, (await readDetail()).threads[0]!, {
        providerId: 'openai',
        modelId,
      }),
    stopGeneration: () => stopReplies(services, conversationId),
    saveKey: (apiKey: string) => saveApiKey(services, 'openai', apiKey),
    /** Starts Retry or Regenerate on the first column, and returns the new request. */
    async startRetry() {
      void retryReply(services, conversationId, (await readReply()).id)
      return getStream()
    },
    async sendFollowUp(text: string) {
      await sendPrompt(services, text, { conversationId })
      return getStream()
    },
    /** Kills the app, launches it again and returns the first column's reply. */
    async restartAndReadReply() {
      await terminateApp()
      const launch = await launchServices(device)
      return (await readReplies(launch.services, conversationId))[0]
    },
  }
}

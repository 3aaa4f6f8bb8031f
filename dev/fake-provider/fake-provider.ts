import type { ProviderId } from '@/domain/provider'
import { RequestError } from '@/domain/request-error'
import { estimateTokenCount, type ReportedUsage } from '@/domain/token-usage'
import type { ChatProvider, ChatRequest, StreamEvent } from '@/providers/chat-provider'

import { composeImageEvents } from './fake-image'
import { listFakeModels } from './fake-models'
import { composeReply, type ReplyScript } from './reply-script'
import { TEST_KEYS } from './test-keys'

type Sleep = (delayMs: number) => Promise<void>

const PACES: Record<ProviderId, { firstChunkMs: number; chunkMs: number }> = {
  openai: { firstChunkMs: 700, chunkMs: 60 },
  anthropic: { firstChunkMs: 900, chunkMs: 75 },
  google: { firstChunkMs: 500, chunkMs: 50 },
  xai: { firstChunkMs: 1400, chunkMs: 65 },
  groq: { firstChunkMs: 200, chunkMs: 15 },
}

const MODEL_LIST_DELAY_MS = 400
const IMAGE_DELAY_MS = 3000
const RETRY_AFTER_SECONDS = 12
const MESSAGE_OVERHEAD_TOKENS = 8
const ATTACHMENT_TOKENS = 1100

const sleepInRealTime: Sleep = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs))

function assertKeyAccepted(apiKey: string): void {
  const isKnown = Object.values<string>(TEST_KEYS).includes(apiKey)
  if (!isKnown || apiKey === TEST_KEYS.rejected) {
    throw new RequestError('key_rejected', 'Incorrect API key provided.')
  }
}

/** Splits `text` into deltas of two words. */
function splitIntoEvents(type: 'text' | 'reasoning', text: string): StreamEvent[] {
  return (text.match(/\s*\S+(?:\s+\S+)?|\s+/g) ?? []).map((chunk) => ({ type, text: chunk }))
}

function countUsage(request: ChatRequest, script: ReplyScript): ReportedUsage {
  const inputTokens = request.messages
    .flatMap((message) => message.parts)
    .map((part) =>
      part.type === 'text' ? estimateTokenCount(part.text.length) : ATTACHMENT_TOKENS,
    )
    .reduce((sum, tokens) => sum + tokens + MESSAGE_OVERHEAD_TOKENS, 0)
  const reasoningTokens = estimateTokenCount(script.reasoningText.length)
  return {
    inputTokens: inputTokens + estimateTokenCount(request.instructions.length),
    outputTokens: estimateTokenCount(script.text.length) + reasoningTokens,
    reasoningTokens,
  }
}

/** Streams scripted replies, or the failure that `apiKey` selects from `TEST_KEYS`. */
export function createFakeProvider(
  providerId: ProviderId,
  apiKey: string,
  sleep: Sleep = sleepInRealTime,
): ChatProvider {
  const pace = PACES[providerId]

  async function waitForResponse({ signal }: ChatRequest): Promise<void> {
    await sleep(pace.firstChunkMs)
    assertKeyAccepted(apiKey)
    if (apiKey === TEST_KEYS.rateLimited) {
      throw new RequestError('rate_limited', '', RETRY_AFTER_SECONDS)
    }
    if (apiKey === TEST_KEYS.timeout) {
      await new Promise((resolve) => signal.addEventListener('abort', resolve))
    }
  }

  async function generateImage(request: ChatRequest): Promise<StreamEvent[]> {
    await waitForResponse(request)
    await sleep(IMAGE_DELAY_MS)
    if (apiKey === TEST_KEYS.droppedConnection) throw new RequestError('network')
    return composeImageEvents(request)
  }

  return {
    async listModels() {
      await sleep(MODEL_LIST_DELAY_MS)
      assertKeyAccepted(apiKey)
      return listFakeModels(providerId)
    },

    generateImage,

    async *stream(request) {
      if (request.model.supportsImagesOut) {
        yield await generateImage(request)
        return
      }
      await waitForResponse(request)

      const script = composeReply(request)
      const events = [
        ...splitIntoEvents('reasoning', script.reasoningText),
        ...splitIntoEvents('text', script.text),
      ]
      for (const [index, event] of events.entries()) {
        if (request.signal.aborted) return
        if (apiKey === TEST_KEYS.droppedConnection && index > events.length / 2) {
          throw new RequestError('network')
        }
        yield [event]
        await sleep(pace.chunkMs)
      }
      if (apiKey !== TEST_KEYS.noUsage)
        yield [{ type: 'usage', usage: countUsage(request, script) }]
      yield [{ type: 'finish', finishReason: 'stop' }]
    },
  }
}

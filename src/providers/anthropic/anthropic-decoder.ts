import { z } from 'zod'

import type { FinishReason } from '@/domain/message'

import type { EmitEvent, StreamDecoder } from '../http/event-stream'
import {
  allowInvalid,
  createUsageEvent,
  isJsonObject,
  parseWireData,
  sumReportedCounts,
  tokenCountSchema,
} from '../wire-data'

const textSchema = z.string().nullish()

const usageSchema = allowInvalid(
  z.object({
    input_tokens: tokenCountSchema,
    cache_read_input_tokens: tokenCountSchema,
    cache_creation_input_tokens: tokenCountSchema,
    output_tokens: tokenCountSchema,
    output_tokens_details: allowInvalid(z.object({ thinking_tokens: tokenCountSchema })),
  }),
)

const messageStartSchema = z.object({ message: allowInvalid(z.object({ usage: usageSchema })) })

const messageDeltaSchema = z.object({
  delta: allowInvalid(z.object({ stop_reason: z.string().nullish() })),
  usage: usageSchema,
})

function mapStopReason(stopReason: string | null | undefined): FinishReason {
  switch (stopReason) {
    case 'refusal':
      return 'refusal'
    case 'max_tokens':
    case 'model_context_window_exceeded':
      return 'length'
    default:
      return 'stop'
  }
}

export function createAnthropicDecoder(emit: EmitEvent): StreamDecoder {
  let stopReason: string | null | undefined
  // The input count is a sum of three fields, any of which a later event may omit.
  let uncachedTokens: number | null | undefined
  let cachedInputTokens: number | null | undefined
  let cacheWriteTokens: number | null | undefined

  function emitUsage(usage: z.infer<typeof usageSchema>): void {
    if (!usage) return
    uncachedTokens = usage.input_tokens ?? uncachedTokens
    cachedInputTokens = usage.cache_read_input_tokens ?? cachedInputTokens
    cacheWriteTokens = usage.cache_creation_input_tokens ?? cacheWriteTokens
    emit(
      createUsageEvent({
        inputTokens: sumReportedCounts(uncachedTokens, cachedInputTokens, cacheWriteTokens),
        outputTokens: usage.output_tokens,
        cachedInputTokens,
        cacheWriteTokens,
        reasoningTokens: usage.output_tokens_details?.thinking_tokens,
      }),
    )
  }

  function emitText(type: 'text' | 'reasoning', value: unknown): void {
    const text = parseWireData(textSchema, value)
    if (text) emit({ type, text })
  }

  function decodeContentDelta(delta: unknown): void {
    if (!isJsonObject(delta)) return
    if (delta.type === 'text_delta') emitText('text', delta.text)
    if (delta.type === 'thinking_delta') emitText('reasoning', delta.thinking)
  }

  return {
    decodePayload(payload) {
      switch (payload.type) {
        case 'content_block_delta':
          return decodeContentDelta(payload.delta)
        case 'message_start':
          return emitUsage(parseWireData(messageStartSchema, payload).message?.usage)
        case 'message_delta': {
          const { delta, usage } = parseWireData(messageDeltaSchema, payload)
          stopReason = delta?.stop_reason ?? stopReason
          return emitUsage(usage)
        }
        case 'message_stop':
          return emit({ type: 'finish', finishReason: mapStopReason(stopReason) })
      }
    },
  }
}

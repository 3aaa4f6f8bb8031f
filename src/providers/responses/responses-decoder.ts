import { z } from 'zod'

import type { FinishReason } from '@/domain/message'

import { classifyError } from '../errors/classify-error'
import type { EmitEvent, StreamDecoder } from '../http/event-stream'
import { createImageEvent } from '../image-generation'
import {
  allowInvalid,
  createUsageEvent,
  type JsonObject,
  parseWireData,
  tokenCountSchema,
} from '../wire-data'

const deltaSchema = z.string().nullish()

const imageItemSchema = z.object({
  type: z.literal('image_generation_call'),
  result: z.string().min(1),
})

const usageSchema = z.object({
  input_tokens: tokenCountSchema,
  output_tokens: tokenCountSchema,
  input_tokens_details: allowInvalid(
    z.object({ cached_tokens: tokenCountSchema, cache_write_tokens: tokenCountSchema }),
  ),
  output_tokens_details: allowInvalid(z.object({ reasoning_tokens: tokenCountSchema })),
})

const responseSchema = z.object({
  status: allowInvalid(z.string()),
  error: z.unknown().optional(),
  incomplete_details: allowInvalid(z.object({ reason: z.string() })),
  usage: allowInvalid(usageSchema),
})

/** Decodes the Responses API stream of OpenAI and xAI. */
export function createResponsesDecoder(emit: EmitEvent): StreamDecoder {
  let hasRefusal = false
  let hasSummaryPart = false

  function emitDelta(type: 'text' | 'reasoning', payload: JsonObject): void {
    const text = parseWireData(deltaSchema, payload.delta)
    if (text) emit({ type, text })
  }

  function emitUsage(usage: z.infer<typeof usageSchema>): void {
    emit(
      createUsageEvent({
        inputTokens: usage.input_tokens,
        outputTokens: usage.output_tokens,
        cachedInputTokens: usage.input_tokens_details?.cached_tokens,
        cacheWriteTokens: usage.input_tokens_details?.cache_write_tokens,
        reasoningTokens: usage.output_tokens_details?.reasoning_tokens,
      }),
    )
  }

  function decodeTerminalEvent(payload: JsonObject): void {
    const response = parseWireData(responseSchema, payload.response ?? {})
    if (response.usage) emitUsage(response.usage)
    if (payload.type === 'response.failed' || response.status === 'failed') {
      throw classifyError({ error: response.error })
    }
    const isRefused = hasRefusal || response.incomplete_details?.reason === 'content_filter'
    const isTruncated = payload.type === 'response.incomplete' || response.status === 'incomplete'
    const completionReason: FinishReason = isTruncated ? 'length' : 'stop'
    emit({ type: 'finish', finishReason: isRefused ? 'refusal' : completionReason })
  }

  return {
    decodePayload(payload) {
      switch (payload.type) {
        case 'response.output_text.delta':
          return emitDelta('text', payload)
        case 'response.reasoning_summary_text.delta':
        case 'response.reasoning_text.delta':
          return emitDelta('reasoning', payload)
        case 'response.refusal.delta':
          hasRefusal = true
          return emitDelta('text', payload)
        case 'response.reasoning_summary_part.added':
          if (hasSummaryPart) emit({ type: 'reasoning', text: '\n\n' })
          hasSummaryPart = true
          return
        case 'response.output_item.done': {
          const imageItem = imageItemSchema.safeParse(payload.item).data
          if (imageItem) emit(createImageEvent(imageItem.result))
          return
        }
        case 'response.completed':
        case 'response.incomplete':
        case 'response.failed':
        case 'response.done':
          return decodeTerminalEvent(payload)
      }
    },
  }
}

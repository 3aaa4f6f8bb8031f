import { z } from 'zod'

import type { FinishReason } from '@/domain/message'

import type { StreamEvent } from '../chat-provider'
import { classifyError } from '../errors/classify-error'
import type { EmitEvent, StreamDecoder } from '../http/event-stream'
import { allowInvalid, createUsageEvent, parseWireData, tokenCountSchema } from '../wire-data'
import { ThinkTagSplitter } from './think-tag-splitter'

const choiceSchema = z.object({
  delta: z.object({ content: z.string().nullish(), reasoning: z.string().nullish() }).nullish(),
  finish_reason: z.string().nullish(),
})

const usageSchema = z.object({
  prompt_tokens: tokenCountSchema,
  completion_tokens: tokenCountSchema,
  prompt_tokens_details: allowInvalid(z.object({ cached_tokens: tokenCountSchema })),
  completion_tokens_details: allowInvalid(z.object({ reasoning_tokens: tokenCountSchema })),
})

/** Compiled because it runs once a delta. */
const chunkSchema = z.compile(
  z.object({
    choices: z.array(choiceSchema).nullish(),
    usage: allowInvalid(usageSchema),
    x_groq: z.object({ usage: allowInvalid(usageSchema), error: z.unknown().optional() }).nullish(),
  }),
)

function mapFinishReason(reason: string): FinishReason {
  if (reason === 'length') return 'length'
  return reason === 'content_filter' ? 'refusal' : 'stop'
}

function decodeUsage(usage: z.infer<typeof usageSchema>): StreamEvent {
  return createUsageEvent({
    inputTokens: usage.prompt_tokens,
    outputTokens: usage.completion_tokens,
    cachedInputTokens: usage.prompt_tokens_details?.cached_tokens,
    reasoningTokens: usage.completion_tokens_details?.reasoning_tokens,
  })
}

export function createGroqDecoder(emit: EmitEvent): StreamDecoder {
  const splitter = new ThinkTagSplitter(emit)
  let finishReason: FinishReason | null = null

  return {
    decodePayload(payload) {
      const chunk = parseWireData(chunkSchema, payload)
      const choice = chunk.choices?.[0]
      if (choice?.delta?.reasoning) emit({ type: 'reasoning', text: choice.delta.reasoning })
      if (choice?.delta?.content) splitter.pushDelta(choice.delta.content)

      const usage = chunk.usage ?? chunk.x_groq?.usage
      if (usage) emit(decodeUsage(usage))
      if (chunk.x_groq?.error) throw classifyError({ error: chunk.x_groq.error })
      if (choice?.finish_reason) finishReason = mapFinishReason(choice.finish_reason)
    },
    // Usage can follow `finish_reason` in an event of its own.
    decodeEnd() {
      splitter.flushPendingText()
      if (finishReason) emit({ type: 'finish', finishReason })
    },
  }
}

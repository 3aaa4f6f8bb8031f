import { z } from 'zod'

import type { FinishReason } from '@/domain/message'

import type { StreamEvent } from '../chat-provider'
import type { EmitEvent, StreamDecoder } from '../http/event-stream'
import {
  allowInvalid,
  createUsageEvent,
  parseWireData,
  sumReportedCounts,
  tokenCountSchema,
} from '../wire-data'

const REFUSAL_REASON_PATTERN =
  /^(SAFETY|RECITATION|LANGUAGE|PROHIBITED_CONTENT|BLOCKLIST|SPII|MODEL_ARMOR|IMAGE_.+)$/

const partSchema = z.object({
  text: z.string().nullish(),
  thought: z.boolean().nullish(),
  thoughtSignature: z.string().nullish(),
  inlineData: z.object({ mimeType: z.string().nullish(), data: z.string().nullish() }).nullish(),
})

const candidateSchema = z.object({
  content: z.object({ parts: z.array(partSchema).nullish() }).nullish(),
  finishReason: z.string().nullish(),
})

const usageSchema = z.object({
  promptTokenCount: tokenCountSchema,
  cachedContentTokenCount: tokenCountSchema,
  candidatesTokenCount: tokenCountSchema,
  thoughtsTokenCount: tokenCountSchema,
  candidatesTokensDetails: allowInvalid(
    z.array(z.object({ modality: z.string().nullish(), tokenCount: tokenCountSchema })),
  ),
})

/** Compiled because it runs once a delta. */
const chunkSchema = z.compile(
  z.object({
    candidates: z.array(candidateSchema).nullish(),
    promptFeedback: z.object({ blockReason: z.string().nullish() }).nullish(),
    usageMetadata: allowInvalid(usageSchema),
  }),
)

function mapFinishReason(reason: string): FinishReason {
  if (reason === 'MAX_TOKENS' || reason === 'CONTINUATION') return 'length'
  return REFUSAL_REASON_PATTERN.test(reason) ? 'refusal' : 'stop'
}

function decodeUsage(usage: z.infer<typeof usageSchema>): StreamEvent {
  const imageDetail = usage.candidatesTokensDetails?.find(({ modality }) => modality === 'IMAGE')
  return createUsageEvent({
    inputTokens: usage.promptTokenCount,
    outputTokens: sumReportedCounts(usage.candidatesTokenCount, usage.thoughtsTokenCount),
    cachedInputTokens: usage.cachedContentTokenCount,
    reasoningTokens: usage.thoughtsTokenCount,
    imageOutputTokens: imageDetail?.tokenCount,
  })
}

export function createGoogleDecoder(emit: EmitEvent): StreamDecoder {
  let finishReason: FinishReason | null = null

  function decodePart(part: z.infer<typeof partSchema>): void {
    const { text, inlineData } = part
    if (text) emit({ type: part.thought ? 'reasoning' : 'text', text })
    // An image inside a thought is a draft, not part of the answer.
    if (part.thought) return

    const signature = part.thoughtSignature ?? undefined
    if (inlineData?.data && inlineData.mimeType?.startsWith('image/')) {
      const { mimeType, data: base64 } = inlineData
      emit({ type: 'image', image: { type: 'image', mimeType, base64, signature } })
    } else if (signature) {
      emit({ type: 'signature', signature })
    }
  }

  return {
    decodePayload(payload) {
      const { candidates, promptFeedback, usageMetadata } = parseWireData(chunkSchema, payload)
      const candidate = candidates?.[0]
      candidate?.content?.parts?.forEach(decodePart)
      if (usageMetadata) emit(decodeUsage(usageMetadata))
      if (candidate?.finishReason) finishReason = mapFinishReason(candidate.finishReason)
      if (promptFeedback?.blockReason) finishReason = 'refusal'
    },
    // Text or an error can still follow a `finishReason`, so only the end of the body is final.
    decodeEnd() {
      if (finishReason) emit({ type: 'finish', finishReason })
    },
  }
}

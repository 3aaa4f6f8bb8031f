import { z } from 'zod'

import { RequestError } from '@/domain/request-error'

import type { ChatRequest, StreamEvent } from './chat-provider'
import type { ApiClient } from './http/api-client'
import { createPdfUnsupportedError, formatDataUrl, joinTextParts } from './request-content'
import { allowInvalid, createUsageEvent, type JsonObject, tokenCountSchema } from './wire-data'

const USD_TICKS_PER_NANO_USD = 10

const imageTokensSchema = allowInvalid(z.object({ image_tokens: tokenCountSchema }))

/** OpenAI reports tokens; xAI reports only the billed amount. */
const usageSchema = z.object({
  input_tokens: tokenCountSchema,
  output_tokens: tokenCountSchema,
  input_tokens_details: imageTokensSchema,
  output_tokens_details: imageTokensSchema,
  cost_in_usd_ticks: allowInvalid(z.number().nonnegative()),
})

const imageResponseSchema = z.object({
  data: z.array(
    z.object({ b64_json: z.string().nullish(), respect_moderation: z.boolean().nullish() }),
  ),
  usage: allowInvalid(usageSchema),
})

/** Reads the file signature, since these APIs do not always name the format. */
function detectMimeType(base64: string): string {
  if (base64.startsWith('/9j/')) return 'image/jpeg'
  if (base64.startsWith('UklGR')) return 'image/webp'
  return 'image/png'
}

export function createImageEvent(base64: string): StreamEvent {
  return { type: 'image', image: { type: 'image', mimeType: detectMimeType(base64), base64 } }
}

function decodeUsage(usage: z.infer<typeof usageSchema>): StreamEvent {
  const ticks = usage.cost_in_usd_ticks
  return createUsageEvent({
    inputTokens: usage.input_tokens,
    outputTokens: usage.output_tokens,
    imageInputTokens: usage.input_tokens_details?.image_tokens,
    imageOutputTokens: usage.output_tokens_details?.image_tokens ?? usage.output_tokens,
    billedNanoUsd: ticks && Math.round(ticks / USD_TICKS_PER_NANO_USD),
  })
}

function decodeImageResponse({ data, usage }: z.infer<typeof imageResponseSchema>): StreamEvent[] {
  const allowedImages = data.filter((image) => image.respect_moderation !== false)
  const imageEvents = allowedImages.flatMap(({ b64_json }) =>
    b64_json ? createImageEvent(b64_json) : [],
  )
  const isRefused = allowedImages.length < data.length
  if (imageEvents.length === 0 && !isRefused) {
    throw new RequestError('provider_error', 'The provider returned no image.')
  }
  return [
    ...imageEvents,
    ...(usage ? [decodeUsage(usage)] : []),
    { type: 'finish', finishReason: isRefused ? 'refusal' : 'stop' },
  ]
}

/**
 * Calls the Images API of OpenAI or xAI with the last message: an edit if that has images, else a
 * generation. `buildProviderFields` returns the body fields in which the two APIs differ.
 */
export async function requestImage(
  client: ApiClient,
  { model, messages, signal }: ChatRequest,
  buildProviderFields: (imageUrls: string[]) => JsonObject,
): Promise<StreamEvent[]> {
  const parts = messages.at(-1)?.parts ?? []
  if (parts.some((part) => part.type === 'pdf')) throw createPdfUnsupportedError()
  const imageUrls = parts.filter((part) => part.type === 'image').map(formatDataUrl)
  const path = imageUrls.length > 0 ? '/images/edits' : '/images/generations'
  const body = {
    model: model.modelId,
    prompt: joinTextParts(parts),
    ...buildProviderFields(imageUrls),
  }
  return decodeImageResponse(await client.requestJson({ path, body, signal }, imageResponseSchema))
}

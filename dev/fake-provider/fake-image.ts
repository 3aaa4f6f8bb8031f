import { toBase64 } from '@exodus/bytes/base64.js'

import type { ProviderId } from '@/domain/provider'
import type { ChatRequest, StreamEvent } from '@/providers/chat-provider'

import { type Color, encodePng } from './png-encoder'

const IMAGE_SIZE = 384
const RIDGE_COUNT = 4
const SUN_COLOR: Color = [255, 248, 226]
const IMAGE_TOKENS = 1120
const PROMPT_TOKENS = 24
const PRICE_PER_IMAGE_NANO_USD = 20_000_000

type Palette = Record<'sky' | 'horizon' | 'ground', Color>

const DAWN: Palette = { sky: [38, 104, 128], horizon: [250, 214, 165], ground: [12, 48, 60] }
const PALETTES: Partial<Record<ProviderId, Palette>> = {
  google: { sky: [82, 140, 232], horizon: [226, 240, 255], ground: [24, 62, 110] },
  xai: { sky: [48, 32, 92], horizon: [250, 150, 120], ground: [26, 16, 48] },
}

/** `ratio` is clamped to the range from 0, which gives `from`, to 1. */
function mixColors(from: Color, to: Color, ratio: number): Color {
  const weight = Math.min(1, Math.max(0, ratio))
  const mixChannel = (index: 0 | 1 | 2): number =>
    Math.round(from[index] + (to[index] - from[index]) * weight)
  return [mixChannel(0), mixChannel(1), mixChannel(2)]
}

/** Draws mountain ridges under a sun. `seed` moves both. */
function drawLandscape({ sky, horizon, ground }: Palette, seed: number): Uint8Array {
  const sunX = 0.5 + 0.22 * Math.sin(seed)
  return encodePng(IMAGE_SIZE, (x, y) => {
    const sunDepth = 0.1 - Math.hypot(x - sunX, y - 0.38)
    let color = mixColors(mixColors(sky, horizon, y / 0.6), SUN_COLOR, sunDepth * IMAGE_SIZE)
    for (let ridge = 1; ridge <= RIDGE_COUNT; ridge++) {
      const phase = seed + ridge * 2.3
      const ridgeY =
        0.42 + ridge * 0.11 + 0.045 * Math.sin(x * 6 + phase) + 0.014 * Math.sin(x * 17 + phase * 3)
      if (y < ridgeY) continue
      const ridgeColor = mixColors(horizon, ground, 0.2 + (0.8 * ridge) / RIDGE_COUNT)
      color = mixColors(color, ridgeColor, (y - ridgeY) * IMAGE_SIZE)
    }
    return color
  })
}

/** Returns an image and its usage, in the form in which each provider reports them. */
export function composeImageEvents({ model, messages }: ChatRequest): StreamEvent[] {
  const { providerId } = model
  const seed = messages.flatMap((message) => message.parts).length + providerId.length
  const base64 = toBase64(drawLandscape(PALETTES[providerId] ?? DAWN, seed))
  const signature = providerId === 'google' ? `signature-${seed}` : undefined
  const usage =
    providerId === 'xai'
      ? { billedNanoUsd: PRICE_PER_IMAGE_NANO_USD }
      : { inputTokens: PROMPT_TOKENS, outputTokens: IMAGE_TOKENS, imageOutputTokens: IMAGE_TOKENS }
  return [
    { type: 'image', image: { type: 'image', mimeType: 'image/png', base64, signature } },
    { type: 'usage', usage },
    { type: 'finish', finishReason: 'stop' },
  ]
}

import type { Attachment } from './attachment'
import type { Cost, PriceEntry } from './cost'
import type { ModelRef } from './model'
import type { FailureDetails } from './request-error'

export type MessageStatus = 'queued' | 'streaming' | 'done' | 'error' | 'stopped'

export type FinishReason = 'stop' | 'length' | 'refusal'

/** The measurements of one attempt. Token counts are null if it consumed none. */
export interface ReplyMetrics extends Cost {
  inputTokens: number | null
  outputTokens: number | null
  cachedInputTokens: number | null
  reasoningTokens: number | null
  imageOutputTokens: number | null
  price: PriceEntry | null
  firstTokenMs: number | null
  reasoningMs: number | null
  durationMs: number | null
}

export interface Message extends ModelRef, ReplyMetrics, FailureDetails {
  id: string
  threadId: string
  /** The id of the turn, which links the copies of one prompt and their replies. */
  promptGroupId: string
  role: 'user' | 'assistant'
  text: string
  reasoningText: string
  status: MessageStatus
  finishReason: FinishReason | null
  /** Changes on each Retry and Regenerate. Null for a prompt. */
  attemptId: string | null
  /** The provider's signature of `text`, which a follow-up replays. */
  signature: string | null
  /** The number of earlier files that the model's limits excluded from the request. */
  omittedFileCount: number
  createdAt: number
  attachments: Attachment[]
}

export const EMPTY_METRICS: ReplyMetrics = {
  inputTokens: null,
  outputTokens: null,
  cachedInputTokens: null,
  reasoningTokens: null,
  imageOutputTokens: null,
  costNanoUsd: null,
  isUsageEstimated: false,
  price: null,
  firstTokenMs: null,
  reasoningMs: null,
  durationMs: null,
}

export function isPending(status: MessageStatus): boolean {
  return status === 'queued' || status === 'streaming'
}

/** Divides by the whole request's time, since hidden reasoning tokens precede the first token. */
export function calculateTokensPerSecond({
  outputTokens,
  durationMs,
}: ReplyMetrics): number | null {
  return outputTokens && durationMs ? Math.round((outputTokens * 1000) / durationMs) : null
}

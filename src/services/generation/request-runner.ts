import { IMAGE_TIMEOUT_MS, STREAM_TIMEOUT_MS } from '@/domain/limits'
import { EMPTY_METRICS, type ReplyMetrics } from '@/domain/message'
import { RequestError, type RequestErrorKind } from '@/domain/request-error'
import { resolveTokenUsage } from '@/domain/token-usage'
import type { ChatProvider, ChatRequest, StreamEvent } from '@/providers/chat-provider'

import { runWithIdleTimeout } from '../idle-timeout'
import { loadPriceList, type PriceList } from '../pricing/price-list'
import { callProvider } from '../provider-access'
import type { Services } from '../services'
import {
  applyStreamEvent,
  createRequestProgress,
  hasOutput,
  type RequestProgress,
} from './request-progress'

/** The ways in which a connection that the system closed in the background ends. */
const LOST_CONNECTION_KINDS: RequestErrorKind[] = ['network', 'timeout', 'provider_error']

export type RequestContent = Omit<ChatRequest, 'signal'>

export interface RequestOutcome {
  status: 'done' | 'stopped' | 'error'
  error: RequestError | null
  progress: RequestProgress
  /** Has null token counts if the request consumed none, and then needs no usage record. */
  metrics: ReplyMetrics
}

interface RequestOptions {
  stopSignal: AbortSignal
  /** Called for each batch with content. `measureMetrics` returns the metrics at the time of its call. */
  onProgress?(progress: RequestProgress, measureMetrics: () => ReplyMetrics): void
}

function countInputCharacters({ instructions, messages }: RequestContent): number {
  return messages
    .flatMap((message) => message.parts)
    .reduce((sum, part) => sum + (part.type === 'text' ? part.text.length : 0), instructions.length)
}

function measureProgress(
  content: RequestContent,
  progress: RequestProgress,
  prices: PriceList,
  durationMs: number,
): ReplyMetrics {
  const usage = resolveTokenUsage({
    reportedUsage: progress.reportedUsage,
    inputCharacterCount: countInputCharacters(content),
    outputCharacterCount: progress.text.length + progress.reasoningText.length,
    isComplete: progress.finishReason !== null,
  })
  return {
    inputTokens: usage.inputTokens,
    outputTokens: usage.outputTokens,
    cachedInputTokens: usage.cachedInputTokens ?? null,
    reasoningTokens: usage.reasoningTokens ?? null,
    imageOutputTokens: usage.imageOutputTokens ?? null,
    isUsageEstimated: usage.isUsageEstimated,
    costNanoUsd: prices.calculateUsageCost(content.model, usage),
    price: prices.findPrice(content.model),
    firstTokenMs: progress.firstTokenMs,
    reasoningMs: progress.reasoningMs,
    durationMs,
  }
}

async function receiveBatches(
  provider: ChatProvider,
  request: ChatRequest,
  onBatch: (batch: StreamEvent[]) => void,
): Promise<void> {
  const batches =
    request.model.isImageOnly && provider.generateImage
      ? [await provider.generateImage(request)]
      : provider.stream(request)
  for await (const batch of batches) {
    // An attempt that has timed out or stopped can still deliver a late batch.
    if (request.signal.aborted) return
    onBatch(batch)
  }
}

function classifyFailure(thrown: unknown, wasInBackground: boolean): RequestError {
  const error = thrown instanceof RequestError ? thrown : new RequestError('provider_error')
  const wasLost = wasInBackground && LOST_CONNECTION_KINDS.includes(error.kind)
  return wasLost ? new RequestError('interrupted') : error
}

/**
 * Sends one request, for a reply or a synthesis, and applies the timeout, Stop, token counts and
 * cost. A failure of the request is an outcome and not a rejection.
 */
export async function runRequest(
  services: Services,
  content: RequestContent,
  { stopSignal, onProgress }: RequestOptions,
): Promise<RequestOutcome> {
  const { getTime } = services.dependencies
  const prices = await loadPriceList(services)
  const progress = createRequestProgress()
  const startedAt = getTime()
  const measureMetrics = (): ReplyMetrics =>
    measureProgress(content, progress, prices, getTime() - startedAt)

  let wasSent = false
  let wasInBackground = false
  const unsubscribe = services.device.subscribe((device) => {
    wasInBackground ||= !device.isForeground
  })
  const timeoutMs = content.model.isImageOnly ? IMAGE_TIMEOUT_MS : STREAM_TIMEOUT_MS
  try {
    await callProvider(services, content.model.providerId, (provider) =>
      runWithIdleTimeout(services, { timeoutMs, stopSignal }, ({ signal, markActivity }) => {
        wasSent = true
        return receiveBatches(provider, { ...content, signal }, (batch) => {
          markActivity()
          const elapsedMs = getTime() - startedAt
          for (const event of batch) applyStreamEvent(progress, event, elapsedMs)
          if (batch.length > 0) onProgress?.(progress, measureMetrics)
        })
      }),
    )
    const isDone = progress.finishReason !== null
    if (!isDone && !stopSignal.aborted) throw new RequestError('provider_error')
    return {
      status: isDone ? 'done' : 'stopped',
      error: null,
      progress,
      metrics: wasSent ? measureMetrics() : EMPTY_METRICS,
    }
  } catch (thrown) {
    const hasConsumedTokens = hasOutput(progress) || Boolean(progress.reportedUsage.inputTokens)
    return {
      status: 'error',
      error: classifyFailure(thrown, wasInBackground),
      progress,
      metrics: hasConsumedTokens ? measureMetrics() : EMPTY_METRICS,
    }
  } finally {
    unsubscribe()
  }
}

import { MAX_ANSWER_LENGTH } from '@/domain/limits'
import type { FinishReason } from '@/domain/message'
import { RequestError } from '@/domain/request-error'
import type { ReportedUsage } from '@/domain/token-usage'
import type { ImagePart, StreamEvent } from '@/providers/chat-provider'

/** What one request has received so far. `applyStreamEvent` mutates it. */
export interface RequestProgress {
  text: string
  reasoningText: string
  images: ImagePart[]
  signature: string | null
  reportedUsage: ReportedUsage
  /** Null until the provider's end event. */
  finishReason: FinishReason | null
  /** Milliseconds from the request's start to its first reasoning, text or image. */
  firstTokenMs: number | null
  /** Milliseconds from the request's start to its latest reasoning. */
  reasoningMs: number | null
}

export function createRequestProgress(): RequestProgress {
  return {
    text: '',
    reasoningText: '',
    images: [],
    signature: null,
    reportedUsage: {},
    finishReason: null,
    firstTokenMs: null,
    reasoningMs: null,
  }
}

export function hasOutput(progress: RequestProgress): boolean {
  return progress.firstTokenMs !== null
}

export function applyStreamEvent(
  progress: RequestProgress,
  event: StreamEvent,
  elapsedMs: number,
): void {
  switch (event.type) {
    case 'text':
      progress.firstTokenMs ??= elapsedMs
      progress.text += event.text
      if (progress.text.length > MAX_ANSWER_LENGTH) {
        progress.text = progress.text.slice(0, MAX_ANSWER_LENGTH)
        throw new RequestError('answer_too_long')
      }
      break
    case 'reasoning':
      progress.firstTokenMs ??= elapsedMs
      progress.reasoningMs = elapsedMs
      if (progress.reasoningText.length < MAX_ANSWER_LENGTH) progress.reasoningText += event.text
      break
    case 'image':
      progress.firstTokenMs ??= elapsedMs
      progress.images.push(event.image)
      break
    case 'signature':
      progress.signature = event.signature
      break
    case 'usage':
      Object.assign(progress.reportedUsage, event.usage)
      break
    case 'finish':
      progress.finishReason = event.finishReason
  }
}

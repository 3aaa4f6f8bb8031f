import { prepareGeneratedImage } from '../attachments/generated-images'
import { reportError } from '../notices'
import type { Services } from '../services'
import type { ReplyAttempt } from './reply-attempt'
import type { RequestOutcome } from './request-runner'
import { type ReplyResult, saveReply } from './save-reply'

export interface ReplyOutcome extends RequestOutcome {
  omittedFileCount: number
}

function convertOutcome(
  { status, error, progress, metrics, omittedFileCount }: ReplyOutcome,
  endedAt: number,
): ReplyResult {
  const retryAfterSeconds = error?.retryAfterSeconds ?? null
  return {
    ...metrics,
    status,
    omittedFileCount,
    text: progress.text,
    reasoningText: progress.reasoningText,
    signature: progress.signature,
    finishReason: status === 'done' ? progress.finishReason : null,
    errorKind: error?.kind ?? null,
    errorMessage: error?.message || null,
    retryAt: retryAfterSeconds === null ? null : endedAt + retryAfterSeconds * 1000,
  }
}

export async function finishReply(
  services: Services,
  attempt: ReplyAttempt,
  outcome: ReplyOutcome,
): Promise<void> {
  const hasAnswer = outcome.progress.text !== '' || outcome.progress.images.length > 0
  if (attempt.replacedReply && !hasAnswer) {
    if (outcome.error) reportError(services, outcome.error)
    await saveReply(services, attempt, attempt.replacedReply, outcome.metrics)
    return
  }
  const result = convertOutcome(outcome, services.dependencies.getTime())
  if (!hasAnswer) return saveReply(services, attempt, result, outcome.metrics)

  const images = await Promise.all(
    outcome.progress.images.map((part) =>
      prepareGeneratedImage(services, attempt.thread.conversationId, part),
    ),
  )
  const attachments = images.map((image) => image.attachment)
  await saveReply(services, attempt, { ...result, attachments }, outcome.metrics, {
    added: images,
    removed: attempt.earlierImages,
  })
}

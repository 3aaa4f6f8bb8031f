import type { Message } from '@/domain/message'
import { convertToFailure } from '@/domain/request-error'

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
  return {
    ...metrics,
    status,
    omittedFileCount,
    text: progress.text,
    reasoningText: progress.reasoningText,
    signature: progress.signature,
    finishReason: status === 'done' ? progress.finishReason : null,
    ...convertToFailure(error, endedAt),
  }
}

/** A failed reply takes the new failure. A finished one stays finished, and a notice shows it. */
function restoreReply(
  services: Services,
  attempt: ReplyAttempt,
  reply: Message,
  { error, metrics }: ReplyOutcome,
): Promise<void> {
  if (error && reply.status === 'error') {
    const failure = convertToFailure(error, services.dependencies.getTime())
    return saveReply(services, attempt, { ...reply, ...failure }, metrics)
  }
  if (error) reportError(services, error)
  return saveReply(services, attempt, reply, metrics)
}

export async function finishReply(
  services: Services,
  attempt: ReplyAttempt,
  outcome: ReplyOutcome,
): Promise<void> {
  const hasAnswer = outcome.progress.text !== '' || outcome.progress.images.length > 0
  if (attempt.replacedReply && !hasAnswer)
    return restoreReply(services, attempt, attempt.replacedReply, outcome)

  const result = convertOutcome(outcome, services.dependencies.getTime())
  if (!hasAnswer) return saveReply(services, attempt, result, outcome.metrics)

  const images = await Promise.all(
    outcome.progress.images.map((part) =>
      prepareGeneratedImage(services, attempt.thread.conversationId, part),
    ),
  )
  const attachments = images.map((image) => image.attachment)
  await saveReply(services, attempt, { ...result, attachments }, outcome.metrics, {
    addedImages: images,
    removedImages: attempt.replacedReply?.attachments ?? [],
  })
}

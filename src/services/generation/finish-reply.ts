import { reportError } from '../notices'
import type { Services } from '../services'
import type { ReplyAttempt } from './reply-attempt'
import type { RequestOutcome } from './request-runner'
import { type ReplyResult, saveReply } from './save-reply'

function convertOutcome(
  { status, error, progress, metrics }: RequestOutcome,
  endedAt: number,
): ReplyResult {
  const retryAfterSeconds = error?.retryAfterSeconds ?? null
  return {
    ...metrics,
    status,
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
  outcome: RequestOutcome,
): Promise<void> {
  const hasAnswer = outcome.progress.text !== '' || outcome.progress.images.length > 0
  if (attempt.replacedReply && !hasAnswer) {
    if (outcome.error) reportError(services, outcome.error)
    await saveReply(services, attempt, attempt.replacedReply, outcome.metrics)
    return
  }
  const result = convertOutcome(outcome, services.dependencies.getTime())
  await saveReply(services, attempt, result, outcome.metrics)
}

import { upsertSynthesis } from '@/database/synthesis-repository'
import type { Turn } from '@/domain/conversation'
import { describeError } from '@/domain/error-description'
import type { ModelRef } from '@/domain/model'
import { convertToFailure, RequestError } from '@/domain/request-error'
import type { Synthesis, SynthesisSource } from '@/domain/synthesis'
import { parseSynthesisReply } from '@/domain/synthesis-parser'

import type { RequestOutcome } from '../generation/request-runner'
import { recordUsage } from '../generation/usage-recording'
import { invalidateConversation } from '../query-keys'
import type { Services } from '../services'
import type { SynthesisRun } from './synthesis-run'
import { setSynthesisRun } from './synthesis-runs'

export interface SynthesisAttempt {
  attemptId: string
  turn: Turn
  model: ModelRef
  sources: SynthesisSource[]
  isRegeneration: boolean
}

/** A complete reply also fails if it is a refusal, is empty, or would replace a whole one with a part. */
function findError(
  { status, error, progress }: RequestOutcome,
  isRegeneration: boolean,
): RequestError | null {
  if (status !== 'done') return error
  if (progress.finishReason === 'refusal') return new RequestError('bad_request')
  if (isRegeneration && progress.finishReason === 'length')
    return new RequestError('provider_error', "The reply was cut off at the model's length limit.")
  return progress.text.trim() === '' ? new RequestError('provider_error') : null
}

function createSynthesis(
  { attemptId, turn, model, sources }: SynthesisAttempt,
  { progress, metrics }: RequestOutcome,
  createdAt: number,
): Synthesis {
  return {
    ...parseSynthesisReply(progress.text),
    id: attemptId,
    conversationId: turn.conversationId,
    promptGroupId: turn.id,
    providerId: model.providerId,
    modelId: model.modelId,
    sources,
    inputTokens: metrics.inputTokens ?? 0,
    outputTokens: metrics.outputTokens ?? 0,
    costNanoUsd: metrics.costNanoUsd,
    isUsageEstimated: metrics.isUsageEstimated,
    createdAt,
  }
}

/**
 * Writes the usage record and, if the attempt succeeded, its synthesis in one transaction. If that
 * fails, the run becomes `unsaved`, so that a paid result is not lost to a full disk.
 */
export async function finishSynthesis(
  services: Services,
  attempt: SynthesisAttempt,
  outcome: RequestOutcome,
): Promise<void> {
  const { attemptId, turn, model } = attempt
  const { conversationId } = turn
  const at = services.dependencies.getTime()
  const error = findError(outcome, attempt.isRegeneration)
  const synthesis =
    outcome.status === 'done' && !error ? createSynthesis(attempt, outcome, at) : null
  const unsuccessfulRun: SynthesisRun = error
    ? { status: 'failed', model, failure: convertToFailure(error, at) }
    : { status: 'stopped' }

  async function saveResult(): Promise<void> {
    try {
      await services.database.write(async (session) => {
        if (synthesis) await upsertSynthesis(session, synthesis)
        const usage = { attemptId, conversationId, kind: 'synthesis' as const, model, at }
        await recordUsage(session, usage, outcome.metrics)
      })
      await invalidateConversation(services, conversationId)
      setSynthesisRun(services, turn.id, synthesis ? null : unsuccessfulRun)
    } catch (writeError) {
      const message = describeError(writeError)
      const run = { status: 'unsaved' as const, synthesis, message, retrySave: saveResult }
      setSynthesisRun(services, turn.id, run)
    }
  }
  await saveResult()
}

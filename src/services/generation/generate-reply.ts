import { findConversation } from '@/database/conversation-repository'
import { listThreadExchanges } from '@/database/message-repository'
import { listHistoryMessages } from '@/domain/history'
import { EMPTY_METRICS } from '@/domain/message'
import { RequestError } from '@/domain/request-error'

import { planRequest } from '../attachments/request-plan'
import type { Services } from '../services'
import { buildChatMessages } from './chat-messages'
import { finishReply, type ReplyOutcome } from './finish-reply'
import { createProgressReporter } from './progress-reporter'
import type { ReplyAttempt } from './reply-attempt'
import { createRequestProgress } from './request-progress'
import { type RequestContent, runRequest } from './request-runner'
import { getUsableModel } from './usable-model'

async function buildRequestContent(
  services: Services,
  { thread, turn, readContent }: ReplyAttempt,
): Promise<{ content: RequestContent; omittedFileCount: number }> {
  const model = await getUsableModel(services, thread)
  const { conversation, exchanges } = await services.database.read(async (session) => ({
    conversation: await findConversation(session, thread.conversationId),
    exchanges: await listThreadExchanges(session, thread, { first: 0, last: turn.position }),
  }))
  const instructions = conversation?.instructions ?? ''
  const plan = planRequest(listHistoryMessages(exchanges), instructions, model)
  const messages = await buildChatMessages(plan, model, readContent)
  return { content: { model, instructions, messages }, omittedFileCount: plan.omittedFileCount }
}

async function requestReply(
  services: Services,
  attempt: ReplyAttempt,
  stopSignal: AbortSignal,
): Promise<ReplyOutcome> {
  const reporter = createProgressReporter(services, attempt.messageId)
  try {
    const { content, omittedFileCount } = await buildRequestContent(services, attempt)
    const outcome = await runRequest(services, content, { stopSignal, onProgress: reporter.report })
    return { ...outcome, omittedFileCount }
  } catch (thrown) {
    const error = thrown instanceof RequestError ? thrown : new RequestError('not_sent')
    const progress = createRequestProgress()
    return { status: 'error', error, progress, metrics: EMPTY_METRICS, omittedFileCount: 0 }
  } finally {
    reporter.dispose()
  }
}

/** Takes a `queued` reply to its final status. It never rejects: a failure is a status. */
export async function generateReply(
  services: Services,
  attempt: ReplyAttempt,
  stopSignal: AbortSignal,
): Promise<void> {
  const outcome = await requestReply(services, attempt, stopSignal)
  await finishReply(services, attempt, outcome)
}

import { findConversation } from '@/database/conversation-repository'
import { listThreadExchanges } from '@/database/message-repository'
import { listHistoryMessages } from '@/domain/history'
import { EMPTY_METRICS } from '@/domain/message'
import { RequestError } from '@/domain/request-error'

import type { Services } from '../services'
import { buildChatMessages } from './chat-messages'
import { finishReply } from './finish-reply'
import { createProgressReporter } from './progress-reporter'
import type { ReplyAttempt } from './reply-attempt'
import { createRequestProgress } from './request-progress'
import { type RequestContent, type RequestOutcome, runRequest } from './request-runner'
import { getUsableModel } from './usable-model'

async function buildRequestContent(
  services: Services,
  { thread, turn }: ReplyAttempt,
): Promise<RequestContent> {
  const model = await getUsableModel(services, thread)
  const { conversation, exchanges } = await services.database.read(async (session) => ({
    conversation: await findConversation(session, thread.conversationId),
    exchanges: await listThreadExchanges(session, thread, { first: 0, last: turn.position }),
  }))
  return {
    model,
    instructions: conversation?.instructions ?? '',
    messages: buildChatMessages(listHistoryMessages(exchanges), model),
  }
}

async function requestReply(
  services: Services,
  attempt: ReplyAttempt,
  stopSignal: AbortSignal,
): Promise<RequestOutcome> {
  const reporter = createProgressReporter(services, attempt.messageId)
  try {
    const content = await buildRequestContent(services, attempt)
    return await runRequest(services, content, { stopSignal, onProgress: reporter.report })
  } catch (thrown) {
    const error = thrown instanceof RequestError ? thrown : new RequestError('not_sent')
    return { status: 'error', error, progress: createRequestProgress(), metrics: EMPTY_METRICS }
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

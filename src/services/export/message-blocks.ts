import { formatCost } from '@/domain/cost'
import { REQUEST_ERROR_DESCRIPTIONS } from '@/domain/error-description'
import { hasContent } from '@/domain/history'
import { isPending, type Message } from '@/domain/message'
import { getModelName, type ModelInfo } from '@/domain/model'
import { formatElapsedTime, listTokenTexts } from '@/domain/number-format'
import { PROVIDER_NAMES } from '@/domain/provider'
import { listReplyNotes } from '@/domain/reply-notes'

import type { NoteBlock, UnresolvedBlock } from './document-model'
import type { RequestFigures } from './usage-table'

/** Returns the tokens, time and cost of a request, or nothing if it consumed no tokens. */
export function listFigureTexts(figures: RequestFigures): string[] {
  const { inputTokens, outputTokens, durationMs, isUsageEstimated } = figures
  if (inputTokens === null || outputTokens === null) return []
  return [
    ...listTokenTexts({ inputTokens, outputTokens, isUsageEstimated }),
    ...(durationMs === null ? [] : [formatElapsedTime(durationMs)]),
    formatCost(figures),
  ]
}

function buildAttachmentBlocks({ attachments }: Message): UnresolvedBlock[] {
  return attachments.map((attachment) => ({ type: 'attachment', attachment }))
}

export function buildPromptBlocks(prompt: Message, label: string): UnresolvedBlock[] {
  return [{ type: 'userText', label, text: prompt.text }, ...buildAttachmentBlocks(prompt)]
}

function buildStatusNotes(reply: Message): NoteBlock[] {
  if (isPending(reply.status)) {
    const text = 'This answer was still being written at the time of the export.'
    return [{ type: 'note', tone: 'warning', text }]
  }
  if (reply.status === 'error') {
    const { title } = REQUEST_ERROR_DESCRIPTIONS[reply.errorKind ?? 'provider_error']
    const outcome = hasContent(reply) ? 'Incomplete answer' : 'No answer'
    const text = `${outcome}. ${title}. ${reply.errorMessage ?? ''}`.trimEnd()
    return [{ type: 'note', tone: 'danger', text }]
  }
  const isCutShort = reply.status === 'stopped' && hasContent(reply)
  const texts = [
    ...(isCutShort ? ['Stopped before the answer was complete.'] : []),
    ...listReplyNotes(reply),
  ]
  return texts.map((text) => ({ type: 'note', tone: 'warning', text }))
}

export function buildReplyBlocks(
  reply: Message,
  isPreferred: boolean,
  models: readonly ModelInfo[],
): UnresolvedBlock[] {
  return [
    {
      type: 'byline',
      providerId: reply.providerId,
      name: getModelName(models, reply),
      badge: isPreferred ? 'Picked as best' : null,
      detail: [PROVIDER_NAMES[reply.providerId], ...listFigureTexts(reply)].join(' · '),
    },
    ...(reply.text.trim() === '' ? [] : [{ type: 'markdown' as const, source: reply.text }]),
    ...buildAttachmentBlocks(reply),
    ...buildStatusNotes(reply),
  ]
}

import type { ExportTarget } from '@/domain/export-target'
import type { Message } from '@/domain/message'
import { getModelName, isSameModel, type ModelInfo, type ModelRef } from '@/domain/model'
import { formatQuantity } from '@/domain/number-format'
import { PROVIDER_NAMES } from '@/domain/provider'

import type { ExportDocument, UnresolvedBlock } from './document-model'
import type { ExportSource, SourceTurn } from './load-source'
import { buildPromptBlocks, buildReplyBlocks } from './message-blocks'
import { buildUsageBlocks, type UsageEntry } from './usage-table'

const DATE_FORMAT = new Intl.DateTimeFormat('en-US', {
  day: 'numeric',
  month: 'long',
  year: 'numeric',
})

function formatModelLabel(models: readonly ModelInfo[], model: ModelRef): string {
  return `${getModelName(models, model)} (${PROVIDER_NAMES[model.providerId]})`
}

function listUsageEntries({ turns, models }: ExportSource): UsageEntry[] {
  const replies = turns.flatMap((turn) => turn.replies)
  const syntheses = turns.flatMap((turn) => turn.synthesis ?? [])
  return [
    ...replies.map((reply) => ({ ...reply, label: formatModelLabel(models, reply) })),
    ...syntheses.map((synthesis) => ({
      ...synthesis,
      durationMs: null,
      label: `Synthesis by ${getModelName(models, synthesis)}`,
    })),
  ]
}

function buildInstructionBlocks({ conversation }: ExportSource): UnresolvedBlock[] {
  const text = conversation.instructions
  return text === '' ? [] : [{ type: 'userText', label: 'Instructions', text }]
}

function buildModelChangeBlocks(
  reply: Message,
  previousTurn: SourceTurn | undefined,
  models: readonly ModelInfo[],
): UnresolvedBlock[] {
  const previousReply = previousTurn?.replies.find(({ threadId }) => threadId === reply.threadId)
  if (!previousReply || isSameModel(previousReply, reply)) return []
  return [{ type: 'divider', text: `Model changed to ${getModelName(models, reply)}` }]
}

function buildTurnBlocks({ turns, models }: ExportSource): UnresolvedBlock[] {
  return turns.flatMap((sourceTurn, index) => {
    const { turn, prompt, replies } = sourceTurn
    return [
      ...buildPromptBlocks(prompt, turns.length > 1 ? `Prompt ${index + 1}` : 'Prompt'),
      ...replies.flatMap((reply) => [
        ...buildModelChangeBlocks(reply, turns[index - 1], models),
        ...buildReplyBlocks(reply, turn.preferredMessageId === reply.id, models),
      ]),
      //SYNTHESIS
    ]
  })
}

function summarizeSource({ conversation, turns }: ExportSource, exportedAt: number): string {
  const startDate = DATE_FORMAT.format(turns[0]?.prompt.createdAt ?? conversation.createdAt)
  const exportDate = DATE_FORMAT.format(exportedAt)
  const exportText = startDate === exportDate ? [] : [`Exported ${exportDate}`]
  return [startDate, formatQuantity(turns.length, 'prompt'), ...exportText].join(' · ')
}

export function buildDocument(
  source: ExportSource,
  kind: ExportTarget['kind'],
  exportedAt: number,
): ExportDocument<UnresolvedBlock> {
  const { conversation, threads, recordedCost } = source
  const header = {
    title: conversation.title,
    summary: summarizeSource(source, exportedAt),
    exportedAt,
  }
  const blocks = [
    ...buildUsageBlocks(listUsageEntries(source), kind === 'conversation' ? recordedCost : null),
    ...buildInstructionBlocks(source),
    ...buildTurnBlocks(source),
  ]
  if (kind === 'thread') {
    const providerName = threads.map((thread) => PROVIDER_NAMES[thread.providerId]).join()
    return { ...header, category: `${providerName} thread`, qualifier: providerName, blocks }
  }
  const category =
    conversation.mode === 'single' ? 'Chat' : `Comparison of ${threads.length} providers`
  return { ...header, category, qualifier: null, blocks }
}

import type { Cost } from '@/domain/cost'
import { LONG_DATE_FORMAT } from '@/domain/date-formats'
import type { ExportTarget } from '@/domain/export-target'
import type { Message } from '@/domain/message'
import { getModelName, isSameModel, type ModelInfo, type ModelRef } from '@/domain/model'
import { formatQuantity } from '@/domain/number-format'
import { PROVIDER_NAMES } from '@/domain/provider'
import { findSourceReply } from '@/domain/synthesis-quotes'
import { deriveTitle, truncateText } from '@/domain/title'

import type { ExportDocument, UnresolvedBlock } from './document-model'
import type { ExportSource, SourceTurn } from './load-source'
import { buildPromptBlocks, buildReplyBlocks } from './message-blocks'
import { buildSynthesisBlocks } from './synthesis-blocks'
import { buildUsageBlocks, type UsageEntry } from './usage-table'

const MAX_HEADLINE_LENGTH = 120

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
    const { turn, prompt, replies, synthesis } = sourceTurn
    return [
      ...buildPromptBlocks(prompt, turns.length > 1 ? `Prompt ${index + 1}` : 'Prompt'),
      ...replies.flatMap((reply) => [
        ...buildModelChangeBlocks(reply, turns[index - 1], models),
        ...buildReplyBlocks(reply, turn.preferredMessageId === reply.id, models),
      ]),
      ...(synthesis ? buildSynthesisBlocks(synthesis, replies, models) : []),
    ]
  })
}

/** `recordedCost` is null unless `source` is the whole conversation. */
function buildTranscriptBlocks(source: ExportSource, recordedCost: Cost | null): UnresolvedBlock[] {
  return [
    ...buildUsageBlocks(listUsageEntries(source), recordedCost),
    ...buildInstructionBlocks(source),
    ...buildTurnBlocks(source),
  ]
}

/** The answers themselves are left out: the claims quote them, and the table lists them. */
function buildSynthesisReportBlocks(source: ExportSource): UnresolvedBlock[] {
  return source.turns.flatMap((sourceTurn): UnresolvedBlock[] => {
    const { prompt, replies, synthesis } = sourceTurn
    if (!synthesis) return []
    const sourceReplies = synthesis.sources.flatMap((item) => findSourceReply(item, replies) ?? [])
    const turns = [{ ...sourceTurn, replies: sourceReplies }]
    return [
      ...buildInstructionBlocks(source),
      ...buildPromptBlocks(prompt, 'Prompt'),
      ...buildSynthesisBlocks(synthesis, replies, source.models),
      { type: 'heading', level: 2, text: 'Models, tokens and cost' },
      ...buildUsageBlocks(listUsageEntries({ ...source, turns }), null),
    ]
  })
}

function buildContent(
  source: ExportSource,
  kind: ExportTarget['kind'],
): Pick<ExportDocument<UnresolvedBlock>, 'category' | 'qualifier' | 'blocks'> {
  const { conversation, threads, recordedCost } = source
  switch (kind) {
    case 'conversation':
      return {
        category:
          conversation.mode === 'single' ? 'Chat' : `Comparison of ${threads.length} providers`,
        qualifier: null,
        blocks: buildTranscriptBlocks(source, recordedCost),
      }
    case 'thread': {
      const providerName = threads.map((thread) => PROVIDER_NAMES[thread.providerId]).join()
      const blocks = buildTranscriptBlocks(source, null)
      return { category: `${providerName} thread`, qualifier: providerName, blocks }
    }
    case 'synthesis':
      return {
        category: 'Synthesis',
        qualifier: 'Synthesis',
        blocks: buildSynthesisReportBlocks(source),
      }
  }
}

function summarizeSource({ conversation, turns }: ExportSource, exportedAt: number): string {
  const startDate = LONG_DATE_FORMAT.format(turns[0]?.prompt.createdAt ?? conversation.createdAt)
  const exportDate = LONG_DATE_FORMAT.format(exportedAt)
  return [
    startDate,
    turns.length > 1 && formatQuantity(turns.length, 'prompt'),
    exportDate !== startDate && `Exported ${exportDate}`,
  ]
    .filter(Boolean)
    .join(' · ')
}

/** A default title is the first prompt, cut mid-sentence. A page has room for more of it. */
function createHeadline({ conversation, turns }: ExportSource): string {
  const promptText = turns[0]?.prompt.text ?? ''
  if (promptText === '' || deriveTitle(promptText, []) !== conversation.title)
    return conversation.title
  const line = promptText.replace(/\s+/g, ' ').trim()
  return truncateText(line, MAX_HEADLINE_LENGTH) === line ? line : `${conversation.title}…`
}

export function buildDocument(
  source: ExportSource,
  kind: ExportTarget['kind'],
  exportedAt: number,
): ExportDocument<UnresolvedBlock> {
  const summary = summarizeSource(source, exportedAt)
  return {
    title: source.conversation.title,
    headline: createHeadline(source),
    summary,
    exportedAt,
    ...buildContent(source, kind),
  }
}

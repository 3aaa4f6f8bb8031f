import type { Message } from '@/domain/message'
import { getModelName, type ModelInfo } from '@/domain/model'
import { joinNames } from '@/domain/name-list'
import type { Synthesis } from '@/domain/synthesis'
import { buildClaimSections, type ClaimSection, type Statement } from '@/domain/synthesis-claims'
import { describeQuoteStatus } from '@/domain/synthesis-quotes'
import { findExclusionReason } from '@/domain/synthesis-sources'

import type { DocumentBlock, DocumentStatement } from './document-model'
import { formatRuns } from './markdown-source'
import { listFigureTexts } from './message-blocks'

function convertStatement(
  { runs, quotes }: Statement,
  synthesis: Synthesis,
  models: readonly ModelInfo[],
): DocumentStatement {
  const verifiedLabels = quotes.flatMap(({ status, source }) =>
    status === 'verified' && source ? source.label : [],
  )
  return {
    source: formatRuns(runs),
    cells: synthesis.sources.map(({ label, providerId }) =>
      verifiedLabels.includes(label) ? providerId : null,
    ),
    quotes: quotes.map((quote) => ({
      providerId: quote.source?.providerId ?? null,
      modelName: quote.source ? getModelName(models, quote.source) : 'Unknown source',
      text: quote.text,
      warning: quote.status === 'verified' ? null : describeQuoteStatus(quote),
    })),
  }
}

function buildSectionContent(
  { claims, markdown, emptyText }: ClaimSection,
  synthesis: Synthesis,
  models: readonly ModelInfo[],
): DocumentBlock[] {
  if (markdown === '') return [{ type: 'note', tone: 'neutral', text: emptyText }]
  if (claims.length === 0) return [{ type: 'markdown', source: markdown }]
  return claims.map((claim) => ({
    type: 'claim',
    statement: convertStatement(claim, synthesis, models),
    positions: claim.positions.map((position) => convertStatement(position, synthesis, models)),
  }))
}

function listWarnings(
  synthesis: Synthesis,
  replies: readonly Message[],
  models: readonly ModelInfo[],
): string[] {
  const omittedNames = replies
    .filter((reply) => findExclusionReason(reply, synthesis.sources) !== null)
    .map((reply) => getModelName(models, reply))
  return [
    omittedNames.length > 0 &&
      `Not included, because unfinished or newer than this synthesis: ${joinNames(omittedNames)}.`,
    synthesis.isUnstructured &&
      'The reply was not in the expected format, so all of it is under Consensus and no quote was checked.',
  ].filter((warning) => warning !== false)
}

/** `replies` are the current replies of the turn, against which the quotes are checked. */
export function buildSynthesisBlocks(
  synthesis: Synthesis,
  replies: readonly Message[],
  models: readonly ModelInfo[],
): DocumentBlock[] {
  const sourceNames = joinNames(synthesis.sources.map((source) => getModelName(models, source)))
  const figureTexts = listFigureTexts({ ...synthesis, durationMs: null })
  const sections = buildClaimSections(synthesis, replies)
  const method = sections.some((section) => section.claims.length > 0)
    ? ' Juxta looked for each quote in the answer that it cites, and marks those it did not find. A found quote shows who said it, not that it is true.'
    : ''
  return [
    {
      type: 'byline',
      providerId: null,
      name: 'Synthesis',
      badge: null,
      detail: [getModelName(models, synthesis), ...figureTexts].join(' · '),
    },
    {
      type: 'note',
      tone: 'neutral',
      text: `From the answers of ${sourceNames}, read without their names.${method}`,
    },
    ...listWarnings(synthesis, replies, models).map((text): DocumentBlock => ({
      type: 'note',
      tone: 'warning',
      text,
    })),
    ...sections.flatMap((section): DocumentBlock[] => [
      { type: 'heading', level: 4, text: section.title },
      ...buildSectionContent(section, synthesis, models),
    ]),
  ]
}

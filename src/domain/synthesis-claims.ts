import { parseMarkdown } from './markdown/parse-markdown'
import {
  type Block,
  getCodeText,
  getInlineText,
  type Inline,
  listRuns,
  type Run,
} from './markdown/tree'
import type { Synthesis, SynthesisSections } from './synthesis'
import { listCitations, removeTrailingCitations } from './synthesis-citations'
import {
  type ClaimQuote,
  createQuoteVerifier,
  type QuotedReply,
  type QuoteVerifier,
} from './synthesis-quotes'

export interface Statement {
  /** Plain text, without the citations. */
  text: string
  /** `text` with its emphasis, code and math. */
  runs: Run[]
  quotes: ClaimQuote[]
}

/** In a disagreement, the statement is the question and `positions` are the answers to it. */
export interface Claim extends Statement {
  positions: Statement[]
}

export interface ClaimSection {
  key: keyof SynthesisSections
  title: string
  /** Empty if the section has no citation. It then shows as `markdown`. */
  claims: Claim[]
  /** The section as the model wrote it. If this is empty too, the section shows `emptyText`. */
  markdown: string
  emptyText: string
}

export const SECTION_LABELS: Pick<ClaimSection, 'key' | 'title' | 'emptyText'>[] = [
  { key: 'consensus', title: 'Consensus', emptyText: 'No common ground was found.' },
  { key: 'disagreements', title: 'Disagreements', emptyText: 'No disagreements were found.' },
  { key: 'uniqueClaims', title: 'Unique claims', emptyText: 'No unique claims were found.' },
  {
    key: 'questionable',
    title: 'Questionable statements',
    emptyText: 'Nothing questionable was found.',
  },
]

function createRun(type: Run['type'], text: string): Run {
  return { type, text, isBold: false, isItalic: false, isStrikethrough: false }
}

function joinInlines(parts: Inline[][]): Inline[] {
  return parts.flatMap((part, index) => (index === 0 ? part : [createRun('text', ' '), ...part]))
}

/** Flattens any block into one line, so that a claim loses nothing that the model wrote. */
function flattenBlock(block: Block): Inline[] {
  switch (block.type) {
    case 'paragraph':
    case 'heading':
      return block.inlines
    case 'list':
      return joinInlines(block.items.flatMap((item) => item.blocks.map(flattenBlock)))
    case 'quote':
      return joinInlines(block.blocks.map(flattenBlock))
    case 'code':
      return [createRun('code', getCodeText(block))]
    case 'math':
      return [createRun('math', block.text)]
    case 'table':
      return joinInlines([block.header, ...block.rows].flat())
    case 'rule':
      return []
  }
}

function buildStatement(inlines: Inline[], verifyQuote: QuoteVerifier): Statement {
  const claimRuns = removeTrailingCitations(inlines)
  const runs = claimRuns.length > 0 ? claimRuns : listRuns(inlines)
  const quotes = listCitations(inlines).map(({ label, quotedText }) =>
    verifyQuote(label, quotedText),
  )
  return { text: getInlineText(runs), runs, quotes }
}

/** A nested item is a position, unless it holds only citations, which then belong to the claim. */
function buildClaim(blocks: Block[], verifyQuote: QuoteVerifier): Claim {
  const ownParts = blocks.filter((block) => block.type !== 'list').map(flattenBlock)
  const positions: Statement[] = []
  for (const item of blocks.flatMap((block) => (block.type === 'list' ? block.items : []))) {
    const inlines = joinInlines(item.blocks.map(flattenBlock))
    if (removeTrailingCitations(inlines).length === 0) ownParts.push(inlines)
    else positions.push(buildStatement(inlines, verifyQuote))
  }
  return { ...buildStatement(joinInlines(ownParts), verifyQuote), positions }
}

export function listClaimQuotes(claim: Claim): ClaimQuote[] {
  return [claim, ...claim.positions].flatMap((statement) => statement.quotes)
}

function parseClaims(markdown: string, verifyQuote: QuoteVerifier): Claim[] {
  const claims = parseMarkdown(markdown)
    .flatMap((block) =>
      block.type === 'list' ? block.items.map((item) => item.blocks) : [[block]],
    )
    .map((blocks) => buildClaim(blocks, verifyQuote))
    .filter((claim) => claim.text !== '' || claim.positions.length > 0)
  return claims.flatMap(listClaimQuotes).length > 0 ? claims : []
}

/**
 * Splits `synthesis` into claims and checks each quote against `replies`, the current replies of
 * its turn. An unstructured synthesis has only the Consensus section, with no claims.
 */
export function buildClaimSections(
  synthesis: Pick<Synthesis, keyof SynthesisSections | 'sources' | 'isUnstructured'>,
  replies: readonly QuotedReply[],
): ClaimSection[] {
  const { isUnstructured, sources } = synthesis
  const verifyQuote = createQuoteVerifier(sources, replies)
  const labels = isUnstructured ? SECTION_LABELS.slice(0, 1) : SECTION_LABELS
  return labels.map((label) => {
    const markdown = synthesis[label.key].trim()
    return { ...label, markdown, claims: isUnstructured ? [] : parseClaims(markdown, verifyQuote) }
  })
}

import { parseMarkdown } from './parse-markdown'
import { convertToPlainText } from './plain-text'
import { type Block, type Leaf, listRuns } from './tree'

export interface TextRange {
  start: number
  end: number
}

/** The part of each leaf's `text` that a passage covers, in document order. */
export type PassageRanges = ReadonlyMap<Leaf, TextRange>

const WHITESPACE_OR_ACCENT = /[\s\u200b-\u200f\u0300-\u036f]+/g
const QUOTATION_MARK = /["‘’‚‛“”„‟«»‹›「」『』]/g
/** Marks that stay unpaired when a passage starts or ends inside their span. */
const UNPAIRED_MARK = /\*\*|__|~~|[`|]|\B[*_]\b|\b[*_]\B|\\[()[\]]/g

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(WHITESPACE_OR_ACCENT, '')
    .replace(QUOTATION_MARK, "'")
    .replaceAll('ς', 'σ')
}

function listLeaves(block: Block): Leaf[] {
  switch (block.type) {
    case 'paragraph':
    case 'heading':
      return listRuns(block.inlines)
    case 'list':
      return block.items.flatMap((item) => item.blocks.flatMap(listLeaves))
    case 'quote':
      return block.blocks.flatMap(listLeaves)
    case 'code':
      return block.lines
    case 'math':
      return [block]
    case 'table':
      return [block.header, ...block.rows].flatMap((row) => row.flatMap(listRuns))
    case 'rule':
      return []
  }
}

function findNormalizedRange(normalizedText: string, passage: string): TextRange | null {
  const plainPassage = convertToPlainText(passage)
  for (const spelling of [passage, plainPassage, plainPassage.replace(UNPAIRED_MARK, '')]) {
    const needle = normalizeText(spelling)
    const start = needle === '' ? -1 : normalizedText.indexOf(needle)
    if (start >= 0) return { start, end: start + needle.length }
  }
  return null
}

/** Maps `range`, given in offsets of the normalized `text`, to offsets of `text`. */
function denormalizeRange(text: string, range: TextRange): TextRange {
  let start = 0
  let end = 0
  let normalizedOffset = 0
  for (const character of text) {
    const length = normalizeText(character).length
    if (length > 0 && normalizedOffset >= range.end) break
    normalizedOffset += length
    end += character.length
    if (range.start >= 0 && normalizedOffset <= range.start) start = end
  }
  return { start, end: normalizedOffset < range.end ? end : text.slice(0, end).trimEnd().length }
}

/** Returns the first occurrence of `passage`, matched as in `containsPassage`, or null. */
export function locatePassage(blocks: Block[], passage: string): PassageRanges | null {
  const leaves = blocks.flatMap(listLeaves)
  const normalizedTexts = leaves.map((leaf) => normalizeText(leaf.text))
  const match = findNormalizedRange(normalizedTexts.join(''), passage)
  if (!match) return null

  const ranges = new Map<Leaf, TextRange>()
  let offset = 0
  leaves.forEach((leaf, index) => {
    const range = { start: match.start - offset, end: match.end - offset }
    offset += normalizedTexts[index]?.length ?? 0
    if (range.end > 0 && offset > match.start) ranges.set(leaf, denormalizeRange(leaf.text, range))
  })
  return ranges
}

/** Ignores case, accents, whitespace, quotation-mark style and Markdown marks on both sides. */
export function containsPassage(markdownText: string, passage: string): boolean {
  return locatePassage(parseMarkdown(markdownText), passage) !== null
}

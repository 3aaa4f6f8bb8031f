import type { Token } from 'markdown-it'
import remend, { type RemendOptions } from 'remend'

import { matchInlineMath, MAX_INLINE_MATH_LENGTH } from './math-syntax'
import { tokenizeMarkdown } from './tokenizer'

/** A longer paragraph is shown as it is, to bound the work of one update. */
const MAX_REPAIR_LENGTH = 4000

const MARKER_ONLY_LINE = /^[\s\d.)>#*+\-_=|:`~$\\]*(?:\[[ xX]?\]?\s*)?$/
const FENCE_OPENING_LINE = /^[\s\d.)>*+-]*(?:```|~~~)[^`]*$/
const REFERENCE_DEFINITION_LINE = /^\[[^\]]+\](?::.*)?$/
const TABLE_HEADER_WITHOUT_BODY = /(?:^|\n)\|.*(?:\n[|:\- ]*)?$/
/** The start of an escape, image, `<br>` or entity, or half of a surrogate pair. */
const PARTIAL_INLINE_MARKER = /(?:\\|(?<=\s)!|<(?:br? ?\/?)?|&#?\w{1,7}|[\ud800-\udbff])$/
/** A text whose only markers are in such spans needs no repair. */
const CLOSED_SIMPLE_SPAN = /(\*\*?)\w[\w .,:'-]*[\w.:]\1|`[^`]+`|\[[\w .-]+\]\([\w:/.#-]+\)/g
/** Markers with no content yet, and closing markers, which remend writes again in full. */
const TRAILING_MARKERS = /(?:(?<![^\s(*])`{1,3}|[*_~]{1,5})$/
/** Code spans and escapes match only so that their content is skipped. */
const MASK_CANDIDATE = /(`+)[^]*?(?:\1|$)|\\[^]|[$“”\u3001-\u301f\uff01-\uff65]/g
const SKIPPED_CANDIDATE = /^(?:`|\\[^([])/
const PLACEHOLDER = '\ue000'

const REMEND_OPTIONS: RemendOptions = {
  comparisonOperators: false,
  htmlTags: false,
  katex: false,
  linkMode: 'text-only',
  setextHeadings: false,
  singleTilde: false,
}

/** Removes the unterminated last line of `source` while its block type is still undecided. */
function removeUndecidedLine(source: string): string {
  const lineStart = source.lastIndexOf('\n') + 1
  const line = source.slice(lineStart)
  const isUndecided =
    line.length <= MAX_REPAIR_LENGTH &&
    (MARKER_ONLY_LINE.test(line) ||
      FENCE_OPENING_LINE.test(line) ||
      REFERENCE_DEFINITION_LINE.test(line))
  return isUndecided ? source.slice(0, lineStart) : source
}

/** Tells the start of a formula from a price or a shell variable that prose follows. */
function isUnfinishedMath(text: string): boolean {
  if (text.length >= MAX_INLINE_MATH_LENGTH) return false
  if (text.startsWith('\\(') || text.startsWith('$$')) return true
  if (text.startsWith('\\[')) return !text.includes('\\]')
  const hasTexCharacter = /^\$[^$\n]*[\\^_{][^$\n]*$/.test(text)
  const hasProse = /\s[A-Za-z]{2,}\s/.test(text.replace(/\{[^}]*\}?/g, ''))
  return !hasProse && (hasTexCharacter || /^\$(?:[^\d\s$][^$\n]*)?$/.test(text))
}

/**
 * Replaces what remend reads differently from the tokenizer (formulas, dollar signs and CJK
 * punctuation) with `PLACEHOLDER`, and drops an unfinished formula.
 */
function maskForRemend(text: string): { maskedText: string; maskedSources: string[] } {
  const maskedSources: string[] = []
  let maskedText = ''
  let offset = 0
  for (const { 0: marker, index } of text.matchAll(MASK_CANDIDATE)) {
    if (index < offset || SKIPPED_CANDIDATE.test(marker)) continue
    maskedText += text.slice(offset, index)
    const math = matchInlineMath(text, index)
    if (!math && isUnfinishedMath(text.slice(index))) return { maskedText, maskedSources }
    offset = index + (math?.length ?? marker.length)
    maskedSources.push(text.slice(index, offset))
    maskedText += PLACEHOLDER
  }
  return { maskedText: maskedText + text.slice(offset), maskedSources }
}

function repairInlineSource(source: string): string {
  if (source.length > MAX_REPAIR_LENGTH || source.includes(PLACEHOLDER)) return source
  const text = source.replace(TABLE_HEADER_WITHOUT_BODY, '').replace(PARTIAL_INLINE_MARKER, '')
  if (!/[*_~`[$\\]/.test(text.replace(CLOSED_SIMPLE_SPAN, ''))) return text

  const { maskedText, maskedSources } = maskForRemend(text)
  const linkText = maskedText
    .replace(/!(\[[^\]]*(?:\](?:\([^)]*)?)?)$/, '$1')
    .replace(/(^|\s|\*)\[([^\]]*)\]$/, '$1$2')
  const closedText = remend(linkText.replace(TRAILING_MARKERS, '').trimEnd(), REMEND_OPTIONS)
  return closedText.replaceAll(PLACEHOLDER, () => maskedSources.shift() ?? '')
}

function isEmptyCellToken(token: Token): boolean {
  return token.type === 'td_open' || (token.type === 'inline' && token.content === '')
}

/** Closes or removes the unfinished syntax of the last leaf in `tokens`, before inline parsing. */
function repairLastLeaf(tokens: Token[]): void {
  const index = tokens.findLastIndex((token) => token.nesting !== -1 && !isEmptyCellToken(token))
  const leaf = tokens[index]
  if (leaf?.type === 'math_block' && leaf.markup === '') tokens.splice(index, 1)
  if (leaf?.type !== 'inline') return

  leaf.content = repairInlineSource(leaf.content)
  if (leaf.content === '' && tokens[index - 1]?.type === 'paragraph_open') {
    tokens.splice(index - 1, 3)
  }
}

/** Tokenizes a text that may end mid-syntax, so that no half-typed marker shows as text. */
export function tokenizeUnfinishedMarkdown(source: string): ReturnType<typeof tokenizeMarkdown> {
  const decidedSource = removeUndecidedLine(source)
  const isLastLeafClosed = decidedSource.endsWith('\n\n')
  return tokenizeMarkdown(decidedSource, isLastLeafClosed ? undefined : repairLastLeaf)
}

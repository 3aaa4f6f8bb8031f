import type { MarkdownIt, StateBlock, StateInline } from 'markdown-it'

/** Bounds the search for a closing delimiter, so that unmatched openers cost linear time. */
export const MAX_INLINE_MATH_LENGTH = 600

const INLINE_MATH_PATTERNS = [
  /^\\\(((?:[^\\]|\\[^(])+?)\\\)/,
  // Without a TeX character, `\[1\]` is a pair of escaped brackets.
  /^\\\[(?=[^\]]*?(?:[\^_={]|\\[a-z]))((?:[^\\]|\\[^[])+?)\\\]/,
  /^\$\$([^$`]+)\$\$/,
  // Pandoc's rule keeps prices as text: no space inside a dollar sign, no word after the last.
  /^\$(?!\s)((?:[^$\\`\n]|\\.)*?(?:[^\s$\\`(*]|\\.|[\^_]\*))\$(?![\dA-Za-z{])/,
  /^\$(?!\s)((?=[^$]*[\\^_])[^$`\n]*[^\s$`\\])\$(?=(?:th|st|nd|rd|s)\b)/,
  /^\$([A-Za-z])\$(?=(?:th|s)\b)/,
  /^\$ ((?=[^$]*(?:\\[a-z]|[\^_]))[^$`\n]+) \$(?!\d)/,
]

/** Returns the formula that starts at `index`, with the length of its source, or null. */
export function matchInlineMath(
  source: string,
  index: number,
): { tex: string; length: number } | null {
  // The end of a run such as `$$$` opens nothing.
  if (source[index] === '$' && source[index - 1] === '$') return null
  const candidate = source.slice(index, index + MAX_INLINE_MATH_LENGTH)
  for (const pattern of INLINE_MATH_PATTERNS) {
    const match = pattern.exec(candidate)
    const tex = match?.[1]?.trim()
    if (match && tex) return { tex, length: match[0].length }
  }
  return null
}

function tokenizeInlineMath(state: StateInline, isSilent: boolean): boolean {
  const character = state.src[state.pos]
  if (character !== '$' && character !== '\\') return false
  const math = matchInlineMath(state.src, state.pos)
  if (!math || state.pos + math.length > state.posMax) return false
  if (!isSilent) state.push('math_inline', 'math', 0).content = math.tex
  state.pos += math.length
  return true
}

export function readLine(state: StateBlock, lineIndex: number): string {
  const start = (state.bMarks[lineIndex] ?? 0) + (state.tShift[lineIndex] ?? 0)
  return state.src.slice(start, state.eMarks[lineIndex]).trimEnd()
}

export function pushParagraph(state: StateBlock, content: string): void {
  state.push('paragraph_open', 'p', 1)
  Object.assign(state.push('inline', '', 0), { content, children: [] })
  state.push('paragraph_close', 'p', -1)
}

/**
 * A formula between `$$` or `\[` and `\]`. Only its first line decides whether it is one, which
 * incremental parsing relies on. Without a closing delimiter it ends at the next blank line, and
 * its token's `markup` is empty.
 */
function tokenizeDisplayMath(
  state: StateBlock,
  startLine: number,
  endLine: number,
  isSilent: boolean,
): boolean {
  const start = (state.bMarks[startLine] ?? 0) + (state.tShift[startLine] ?? 0)
  const opener = state.src.slice(start, start + 2)
  if (opener !== '$$' && opener !== '\\[') return false
  if ((state.sCount[startLine] ?? 0) - state.blkIndent >= 4) return false

  const closer = opener === '$$' ? '$$' : '\\]'
  let line = readLine(state, startLine).slice(opener.length)
  const isTextAfterCloser = line.includes(closer) && line.indexOf(closer) < line.length - 2
  if (isTextAfterCloser || line.startsWith('$')) return false
  if (isSilent) return true

  const lines = [line]
  let nextLine = startLine + 1
  while (!line.includes(closer) && nextLine < endLine && !state.isEmpty(nextLine)) {
    line = readLine(state, nextLine++)
    lines.push(line)
  }
  const [tex = '', ...remainder] = lines.join('\n').split(closer)
  Object.assign(state.push('math_block', 'math', 0), {
    content: tex.trim(),
    markup: remainder.length > 0 ? closer : '',
    map: [startLine, nextLine],
  })
  const trailingText = remainder.join(closer).trim()
  if (trailingText) pushParagraph(state, trailingText)
  state.line = nextLine
  return true
}

export function addMathSyntax(markdownIt: MarkdownIt): void {
  markdownIt.inline.ruler.before('escape', 'math_inline', tokenizeInlineMath)
  markdownIt.block.ruler.after('fence', 'math_block', tokenizeDisplayMath, {
    alt: ['paragraph', 'reference', 'blockquote', 'list'],
  })
}

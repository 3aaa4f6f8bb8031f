import type { Token } from 'markdown-it'

import { splitCodeLines } from './build-blocks'

/** The line before which no appended text can change the parse. */
export interface ResumePoint {
  blockIndex: number
  lineIndex: number
  /** Present if the line is inside a list, a table or a code fence. */
  interior?: {
    /** Source that puts the tokenizer back inside such a block. */
    prefix: string
    /** How many of the block's items, rows or lines start at or after `lineIndex`. */
    unfinishedChildCount: number
  }
}

/** Only the last of `lines` is unterminated. */
function isBoundaryFinal(token: Token, lines: string[]): boolean {
  if (!token.map) return false
  const [lineIndex] = token.map
  // Whether a line with a pipe starts a table depends on the line after it.
  const lastDecidingIndex = lines[lineIndex]?.includes('|') ? lineIndex + 1 : lineIndex
  return lastDecidingIndex < lines.length - 1
}

/** True if `token` starts a block whatever follows, although the block's type may still change. */
function isAfterBlankLine({ map }: Token, lines: string[]): boolean {
  if (!map || lines[map[0] - 1] !== '') return false
  // A line of only these characters can still become an item of a list above it.
  return /[^\s\d.)*+-]/.test(lines[map[0]] ?? '')
}

type InteriorPoint = Omit<ResumePoint, 'blockIndex'> | null

function findPointInList(tokens: Token[], lines: string[]): InteriorPoint {
  const items = tokens.filter((token) => token.type === 'list_item_open' && token.level === 1)
  const itemIndex = items.findLastIndex((item) => isBoundaryFinal(item, lines))
  const item = items[itemIndex]
  if (itemIndex < 1 || !item?.map) return null
  // A placeholder item that no following line can continue or nest under.
  const prefix = `${item.info ? '1' : ''}${item.markup}    ___\n`
  return {
    lineIndex: item.map[0],
    interior: { prefix, unfinishedChildCount: items.length - itemIndex },
  }
}

function findPointInTable(tokens: Token[]): InteriorPoint {
  const rows = tokens.filter((token) => token.type === 'tr_open')
  const lastRow = rows.at(-1)
  if (rows.length < 2 || !lastRow?.map) return null
  const columnCount = tokens.filter((token) => token.type === 'th_open').length
  const prefix = `${'| '.repeat(columnCount)}|\n${'|-'.repeat(columnCount)}|\n`
  return { lineIndex: lastRow.map[0], interior: { prefix, unfinishedChildCount: 1 } }
}

function findPointInFence(fence: Token, openingIndex: number, lines: string[]): InteriorPoint {
  const contentEndIndex = openingIndex + 1 + splitCodeLines(fence.content).length
  const lineIndex = Math.min(contentEndIndex, lines.length - 1)
  const indentation = /^ */.exec(lines[openingIndex] ?? '')?.[0] ?? ''
  return {
    lineIndex,
    interior: {
      prefix: `${indentation}${fence.markup}\n`,
      unfinishedChildCount: contentEndIndex - lineIndex,
    },
  }
}

/** Returns null if not even the first block's start is final. `lines` is the source of `tokens`. */
export function findResumePoint(tokens: Token[], lines: string[]): ResumePoint | null {
  const openers = tokens.filter((token) => token.level === 0 && token.nesting !== -1)
  const blockIndex = openers.findLastIndex(
    (token) => isBoundaryFinal(token, lines) || isAfterBlankLine(token, lines),
  )
  const opener = openers[blockIndex]
  if (!opener?.map) return null
  if (!isBoundaryFinal(opener, lines)) return { blockIndex, lineIndex: opener.map[0] }

  const nextOpener = openers[blockIndex + 1]
  const blockTokens = tokens.slice(tokens.indexOf(opener), nextOpener && tokens.indexOf(nextOpener))
  let point: InteriorPoint = null
  if (opener.type === 'fence') point = findPointInFence(opener, opener.map[0], lines)
  else if (opener.type === 'table_open') point = findPointInTable(blockTokens)
  else if (opener.type.endsWith('list_open')) point = findPointInList(blockTokens, lines)
  return { blockIndex, lineIndex: opener.map[0], ...point }
}

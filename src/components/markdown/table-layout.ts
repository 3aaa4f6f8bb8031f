import {
  type Alignment,
  type Inline,
  listRuns,
  type Table,
  type TableRow,
} from '@/domain/markdown/tree'
import { spacing, typography } from '@/theme/tokens'

export const COLUMN_GAP = spacing.lg

/** An upper estimate of Geist's average advance. */
const CHARACTER_WIDTH = typography.compact.fontSize * 0.58
/** In characters: text up to this length never wraps. */
const MAX_UNWRAPPED_LENGTH = 13
/** In characters: a long word, or long prose, widens its column up to this length. */
const MAX_COLUMN_LENGTH = 26
const TARGET_LINE_COUNT = 4
const MAX_SAMPLED_ROW_COUNT = 256
const WIDE_CHARACTER = /[\u1100-\u115f\u2600-\u27bf\u2e80-\ud7a3\uff00-\uff60MW%@]/g

export interface ColumnLayout {
  alignment: Alignment
  /** In points at a font scale of 1, with the gap to the next column. */
  minWidth: number
  /** The column's share of any spare width. */
  flexGrow: number
}

/** Returns a string whose length approximates the cell's width in characters. */
function approximateCellText(cell: Inline[]): string {
  const texts = listRuns(cell).map(({ type, text }) => {
    if (type === 'math')
      return text.replace(/\\(?:text|math)\w*|[{}^_]/g, '').replace(/\\\w+|\s/g, 'x')
    return type === 'code' ? `x${text}` : text.replace(WIDE_CHARACTER, 'xx')
  })
  return texts.join('')
}

function measureColumns(alignments: Alignment[], rows: TableRow[]): ColumnLayout[] {
  return alignments.map((alignment, columnIndex) => {
    let lineLength = 1
    let wordLength = 1
    for (const row of rows) {
      for (const line of approximateCellText(row[columnIndex] ?? []).split('\n')) {
        lineLength = Math.max(lineLength, line.length)
        for (const word of line.split(' ')) wordLength = Math.max(wordLength, word.length)
      }
    }
    const wrappedLength = Math.max(wordLength, MAX_UNWRAPPED_LENGTH, lineLength / TARGET_LINE_COUNT)
    const minLength = Math.min(lineLength, wrappedLength, MAX_COLUMN_LENGTH)
    const gap = columnIndex < alignments.length - 1 ? COLUMN_GAP : 0
    return {
      alignment,
      minWidth: Math.ceil(minLength * CHARACTER_WIDTH) + spacing.xs + gap,
      flexGrow: lineLength - minLength + 1,
    }
  })
}

const layoutsByLastSampledRow = new WeakMap<TableRow, ColumnLayout[]>()

/**
 * Estimates the columns from their text, so that rows align without a measuring pass. While the
 * table streams, the result changes only when the number of finished rows doubles.
 */
export function getColumnLayouts(table: Table, isStreaming: boolean): ColumnLayout[] {
  const finishedRowCount = Math.max(0, table.rows.length - 1)
  const rowCount = isStreaming ? 2 ** Math.floor(Math.log2(finishedRowCount)) : table.rows.length
  const sampledRows = table.rows.slice(0, Math.min(rowCount, MAX_SAMPLED_ROW_COUNT))
  const key = sampledRows.at(-1) ?? table.header

  const layouts =
    layoutsByLastSampledRow.get(key) ??
    measureColumns(table.alignments, [table.header, ...sampledRows])
  layoutsByLastSampledRow.set(key, layouts)
  return layouts
}

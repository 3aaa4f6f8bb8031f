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
const MAX_MEASURED_LENGTH = MAX_COLUMN_LENGTH * TARGET_LINE_COUNT
/** In characters: coarse steps make a new row seldom change the layout. */
const FLEX_STEP_LENGTH = 8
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

function widenColumn(column: ColumnLayout, cell: Inline[], gap: number): ColumnLayout {
  const lines = approximateCellText(cell).slice(0, MAX_MEASURED_LENGTH).split('\n')
  const lineLength = Math.max(...lines.map((line) => line.length))
  const wordLength = Math.max(
    ...lines.flatMap((line) => line.split(' ').map((word) => word.length)),
  )
  const wrappedLength = Math.max(wordLength, MAX_UNWRAPPED_LENGTH, lineLength / TARGET_LINE_COUNT)
  const minLength = Math.min(lineLength, wrappedLength, MAX_COLUMN_LENGTH)

  const minWidth = Math.ceil(minLength * CHARACTER_WIDTH) + spacing.xs + gap
  const flexGrow = Math.ceil((lineLength - minLength) / FLEX_STEP_LENGTH) * FLEX_STEP_LENGTH
  if (minWidth <= column.minWidth && flexGrow <= column.flexGrow) return column
  return {
    alignment: column.alignment,
    minWidth: Math.max(minWidth, column.minWidth),
    flexGrow: Math.max(flexGrow, column.flexGrow),
  }
}

function widenColumns(columns: ColumnLayout[], row: TableRow): ColumnLayout[] {
  const widenedColumns = columns.map((column, index) =>
    widenColumn(column, row[index] ?? [], index < columns.length - 1 ? COLUMN_GAP : 0),
  )
  return widenedColumns.every((column, index) => column === columns[index])
    ? columns
    : widenedColumns
}

/** The columns that fit a row and every row above it. */
const columnsByRow = new WeakMap<TableRow, ColumnLayout[]>()

/**
 * Estimates the columns from their text, so that rows align without a measuring pass. Each row is
 * read once, and the result keeps its identity until a row needs a wider column.
 */
export function getColumnLayouts({ alignments, header, rows }: Table): ColumnLayout[] {
  const allRows = [header].concat(rows)
  const measuredIndex = allRows.findLastIndex((row) => columnsByRow.has(row))
  const measuredRow = allRows[measuredIndex]
  let columns =
    (measuredRow && columnsByRow.get(measuredRow)) ??
    alignments.map((alignment) => ({ alignment, minWidth: 0, flexGrow: 1 }))
  for (const row of allRows.slice(measuredIndex + 1)) {
    columns = widenColumns(columns, row)
    columnsByRow.set(row, columns)
  }
  return columns
}

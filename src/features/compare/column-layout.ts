import { spacing } from '@/theme/tokens'

export const COLUMN_GAP = spacing.sm
/** The margin beside the outer columns, in which the neighbours peek. */
export const COLUMN_INSET = spacing.lg

const MIN_COLUMN_WIDTH = 300
const MAX_VISIBLE_COUNT = 4

export interface ColumnLayout {
  visibleCount: number
  columnWidth: number
}

export function calculateColumnLayout(availableWidth: number, columnCount: number): ColumnLayout {
  const innerWidth = availableWidth - 2 * COLUMN_INSET + COLUMN_GAP
  const fittingCount = Math.floor(innerWidth / (MIN_COLUMN_WIDTH + COLUMN_GAP))
  const visibleCount = Math.max(Math.min(fittingCount, MAX_VISIBLE_COUNT, columnCount), 1)
  return { visibleCount, columnWidth: Math.floor(innerWidth / visibleCount) - COLUMN_GAP }
}

import { memo, type ReactElement, use, useCallback } from 'react'
import { StyleSheet, View } from 'react-native'

import { listRuns, type Table, type TableRow } from '@/domain/markdown/tree'
import { fontFamilies, spacing, typography } from '@/theme/tokens'

import { renderInlineText } from './inline-text'
import { MarkdownContext } from './markdown-context'
import { renderNodeList } from './node-list'
import { holdsPassageStart, PassageAnchor } from './passage-highlight'
import { SidewaysScroll } from './sideways-scroll'
import { COLUMN_GAP, type ColumnLayout, getColumnLayouts } from './table-layout'

const HEADER_VARIANT = { ...typography.compact, fontFamily: fontFamilies.semibold }

function sumColumns(columns: ColumnLayout[], property: 'minWidth' | 'flexGrow'): number {
  return columns.reduce((sum, column) => sum + column[property], 0)
}

interface RowProps {
  row: TableRow
  columns: ColumnLayout[]
  isHeader?: boolean
  hasCursor: boolean
}

const Row = memo(function Row({ row, columns, isHeader, hasCursor }: RowProps): ReactElement {
  const context = use(MarkdownContext)
  const { theme, fontScale, passageRanges } = context
  const emptyColumns = columns.slice(row.length)
  return (
    <View role="row" style={[styles.row, { borderColor: theme.colors.separator }]}>
      {columns.slice(0, row.length).map(({ alignment, minWidth, flexGrow }, index) =>
        renderInlineText(
          {
            role: isHeader ? 'columnheader' : 'cell',
            inlines: row[index] ?? [],
            variant: isHeader ? HEADER_VARIANT : typography.compact,
            hasCursor: hasCursor && index === row.length - 1,
            style: {
              flexGrow,
              paddingRight: index < columns.length - 1 ? COLUMN_GAP : 0,
              textAlign: alignment,
              width: minWidth * fontScale,
            },
          },
          context,
          index,
        ),
      )}
      {emptyColumns.length > 0 && (
        <View
          style={{
            flexGrow: sumColumns(emptyColumns, 'flexGrow'),
            width: sumColumns(emptyColumns, 'minWidth') * fontScale,
          }}
        />
      )}
      {passageRanges && holdsPassageStart(passageRanges, row.flatMap(listRuns)) && (
        <PassageAnchor />
      )}
    </View>
  )
})

export function TableBlock({
  table,
  hasCursor,
}: {
  table: Table
  hasCursor: boolean
}): ReactElement {
  const { fontScale } = use(MarkdownContext)
  const columns = getColumnLayouts(table)
  const renderRow = useCallback(
    (row: TableRow, index: number, rowHasCursor: boolean) => (
      <Row key={index} row={row} columns={columns} hasCursor={rowHasCursor} />
    ),
    [columns],
  )
  const minWidth = sumColumns(columns, 'minWidth') * fontScale
  return (
    <SidewaysScroll role="table" contentContainerStyle={[styles.content, { minWidth }]}>
      <Row isHeader row={table.header} columns={columns} hasCursor={false} />
      {renderNodeList({ nodes: table.rows, renderNode: renderRow, hasCursor })}
    </SidewaysScroll>
  )
}

const styles = StyleSheet.create({
  content: { flexDirection: 'column', paddingBottom: spacing.xs, width: '100%' },
  row: { borderBottomWidth: 1, flexDirection: 'row', paddingVertical: spacing.sm },
})

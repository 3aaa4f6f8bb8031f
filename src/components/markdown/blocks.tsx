import { Fragment, memo, type ReactElement, use, useCallback } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'

import { startsRightToLeft } from '@/domain/markdown/text-direction'
import {
  type Block,
  type Heading,
  type List,
  type ListItem,
  listRuns,
  type Paragraph,
} from '@/domain/markdown/tree'
import { fontFamilies, spacing, typography } from '@/theme/tokens'

import { CodeBlock } from './code-block'
import { Cursor } from './cursor'
import { renderInlineText, type TextVariant } from './inline-text'
import { renderListMarker } from './list-marker'
import { MarkdownContext, type MarkdownContextValue } from './markdown-context'
import { MathBlock } from './math-views'
import { renderNodeList } from './node-list'
import { holdsPassageStart, PassageAnchor } from './passage-highlight'
import { TableBlock } from './table-block'

const QUOTE_BAR_WIDTH = 3
const MINOR_HEADING_VARIANT = { ...typography.answer, fontFamily: fontFamilies.semibold }

function getTextVariant(block: Paragraph | Heading): TextVariant {
  if (block.type === 'paragraph') return typography.answer
  if (block.level === 1) return typography.heading
  return block.level === 2 ? typography.section : MINOR_HEADING_VARIANT
}

interface BlockProps {
  block: Block
  /** The block's index among its siblings, which is also its key. */
  index: number
  isInList: boolean
  hasCursor: boolean
}

function renderTextBlock(
  block: Paragraph | Heading,
  { index, hasCursor }: BlockProps,
  context: MarkdownContextValue,
): ReactElement {
  const { passageRanges } = context
  const isHeading = block.type === 'heading'
  const text = renderInlineText(
    {
      role: isHeading ? 'heading' : undefined,
      inlines: block.inlines,
      variant: getTextVariant(block),
      hasCursor,
      style: isHeading && [styles.heading, index > 0 && styles.laterHeading],
    },
    context,
    index,
  )
  if (!passageRanges || !holdsPassageStart(passageRanges, listRuns(block.inlines))) return text
  return (
    <View key={index}>
      {text}
      <PassageAnchor />
    </View>
  )
}

function renderChildBlocks(
  blocks: Block[],
  isInList: boolean,
  hasCursor: boolean,
  context: MarkdownContextValue,
): ReactElement[] {
  return blocks.map((block, index) =>
    renderBlock(
      { block, index, isInList, hasCursor: hasCursor && index === blocks.length - 1 },
      context,
    ),
  )
}

interface ItemProps {
  item: ListItem
  number: number | null
  digitCount: number
  isNested: boolean
  hasCursor: boolean
}

const Item = memo(function Item(props: ItemProps): ReactElement {
  const {
    item: { blocks, isChecked },
    number,
    digitCount,
    isNested,
    hasCursor,
  } = props
  const context = use(MarkdownContext)
  const isRightToLeft = startsRightToLeft(blocks)
  return (
    <View role="listitem" style={isRightToLeft ? styles.itemRightToLeft : styles.item}>
      {renderListMarker({ number, digitCount, isChecked, isNested, isRightToLeft }, context)}
      <View style={styles.itemContent}>{renderChildBlocks(blocks, true, hasCursor, context)}</View>
    </View>
  )
})

interface ListProps {
  list: List
  isInList: boolean
  hasCursor: boolean
}

function ListBlock({ list, isInList, hasCursor }: ListProps): ReactElement {
  const { startNumber, items } = list
  const digitCount = startNumber === null ? 1 : String(startNumber + items.length - 1).length
  const renderItem = useCallback(
    (item: ListItem, index: number, itemHasCursor: boolean) => (
      <Item
        key={index}
        item={item}
        number={startNumber === null ? null : startNumber + index}
        digitCount={digitCount}
        isNested={isInList}
        hasCursor={itemHasCursor}
      />
    ),
    [startNumber, digitCount, isInList],
  )
  return (
    <View role="list" style={styles.list}>
      {renderNodeList({ nodes: items, renderNode: renderItem, hasCursor })}
    </View>
  )
}

/**
 * Only the nodes whose identity the parser keeps are components: top-level blocks, items, rows and
 * lines. Their parts are render functions, because each component adds to every update's cost.
 */
function renderBlock(props: BlockProps, context: MarkdownContextValue): ReactElement {
  const { block, index, isInList, hasCursor } = props
  const { colors } = context.theme
  switch (block.type) {
    case 'paragraph':
    case 'heading':
      return renderTextBlock(block, props, context)
    case 'list':
      return <ListBlock key={index} list={block} isInList={isInList} hasCursor={hasCursor} />
    case 'quote': {
      const side: ViewStyle = startsRightToLeft(block.blocks) ? styles.barRight : styles.barLeft
      return (
        <View key={index} style={[styles.quote, side, { borderColor: colors.fill }]}>
          {renderChildBlocks(block.blocks, isInList, hasCursor, context)}
        </View>
      )
    }
    case 'code':
      return <CodeBlock key={index} code={block} hasCursor={hasCursor} />
    case 'table':
      return <TableBlock key={index} table={block} hasCursor={hasCursor} />
    case 'math':
      return (
        <Fragment key={index}>
          <MathBlock math={block} />
          {hasCursor && <Cursor />}
        </Fragment>
      )
    case 'rule':
      return <View key={index} style={[styles.rule, { backgroundColor: colors.separator }]} />
  }
}

const TopLevelBlock = memo(function TopLevelBlock(props: BlockProps): ReactElement {
  return renderBlock(props, use(MarkdownContext))
})

export function renderTopLevelBlock(block: Block, index: number, hasCursor: boolean): ReactElement {
  return (
    <TopLevelBlock key={index} block={block} index={index} isInList={false} hasCursor={hasCursor} />
  )
}

const styles = StyleSheet.create({
  heading: { marginBottom: -spacing.xs },
  laterHeading: { marginTop: spacing.sm },
  list: { gap: spacing.xs },
  item: { flexDirection: 'row' },
  itemRightToLeft: { flexDirection: 'row-reverse' },
  itemContent: { flex: 1, gap: spacing.xs },
  quote: { gap: spacing.sm },
  barLeft: { borderLeftWidth: QUOTE_BAR_WIDTH, paddingLeft: spacing.md },
  barRight: { borderRightWidth: QUOTE_BAR_WIDTH, paddingRight: spacing.md },
  rule: { height: 1, marginVertical: spacing.sm },
})

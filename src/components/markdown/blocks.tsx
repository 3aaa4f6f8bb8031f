import { memo, type ReactElement, use, useCallback } from 'react'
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
import { InlineText, type TextVariant } from './inline-text'
import { ListMarker } from './list-marker'
import { MarkdownContext } from './markdown-context'
import { MathBlock } from './math-views'
import { NodeList } from './node-list'
import { holdsPassageStart, PassageAnchor } from './passage-highlight'
import { TableBlock } from './table-block'

const QUOTE_BAR_WIDTH = 3
const MINOR_HEADING_VARIANT = { ...typography.answer, fontFamily: fontFamilies.semibold }

function getTextVariant(block: Paragraph | Heading): TextVariant {
  if (block.type === 'paragraph') return typography.answer
  if (block.level === 1) return typography.heading
  return block.level === 2 ? typography.section : MINOR_HEADING_VARIANT
}

interface BlockProps<Node extends Block = Block> {
  block: Node
  isFirst: boolean
  isInList: boolean
  hasCursor: boolean
}

function TextBlock({ block, isFirst, hasCursor }: BlockProps<Paragraph | Heading>): ReactElement {
  const { passageRanges } = use(MarkdownContext)
  const isHeading = block.type === 'heading'
  const text = (
    <InlineText
      role={isHeading ? 'heading' : undefined}
      inlines={block.inlines}
      variant={getTextVariant(block)}
      hasCursor={hasCursor}
      style={isHeading && [styles.heading, !isFirst && styles.laterHeading]}
    />
  )
  if (!passageRanges || !holdsPassageStart(passageRanges, listRuns(block.inlines))) return text
  return (
    <View>
      {text}
      <PassageAnchor />
    </View>
  )
}

function renderChildBlocks(blocks: Block[], isInList: boolean, hasCursor: boolean): ReactElement[] {
  return blocks.map((block, index) => (
    <BlockView
      key={index}
      block={block}
      isFirst={index === 0}
      isInList={isInList}
      hasCursor={hasCursor && index === blocks.length - 1}
    />
  ))
}

interface ItemProps {
  item: ListItem
  number: number | null
  digitCount: number
  isNested: boolean
  hasCursor: boolean
}

const Item = memo(function Item({ item, hasCursor, ...markerProps }: ItemProps): ReactElement {
  const isRightToLeft = startsRightToLeft(item.blocks)
  return (
    <View role="listitem" style={isRightToLeft ? styles.itemRightToLeft : styles.item}>
      <ListMarker {...markerProps} isChecked={item.isChecked} isRightToLeft={isRightToLeft} />
      <View style={styles.itemContent}>{renderChildBlocks(item.blocks, true, hasCursor)}</View>
    </View>
  )
})

function ListBlock({ block, isInList, hasCursor }: BlockProps<List>): ReactElement {
  const { startNumber, items } = block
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
      <NodeList nodes={items} renderNode={renderItem} hasCursor={hasCursor} />
    </View>
  )
}

const BlockView = memo(function BlockView(props: BlockProps): ReactElement {
  const { block, isInList, hasCursor } = props
  const { colors } = use(MarkdownContext).theme
  switch (block.type) {
    case 'paragraph':
    case 'heading':
      return <TextBlock {...props} block={block} />
    case 'list':
      return <ListBlock {...props} block={block} />
    case 'quote': {
      const side: ViewStyle = startsRightToLeft(block.blocks) ? styles.barRight : styles.barLeft
      return (
        <View style={[styles.quote, side, { borderColor: colors.fill }]}>
          {renderChildBlocks(block.blocks, isInList, hasCursor)}
        </View>
      )
    }
    case 'code':
      return <CodeBlock code={block} hasCursor={hasCursor} />
    case 'table':
      return <TableBlock table={block} hasCursor={hasCursor} />
    case 'math':
      return (
        <>
          <MathBlock math={block} />
          {hasCursor && <Cursor />}
        </>
      )
    case 'rule':
      return <View style={[styles.rule, { backgroundColor: colors.separator }]} />
  }
})

export function renderTopLevelBlock(block: Block, index: number, hasCursor: boolean): ReactElement {
  return (
    <BlockView
      key={index}
      block={block}
      isFirst={index === 0}
      isInList={false}
      hasCursor={hasCursor}
    />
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

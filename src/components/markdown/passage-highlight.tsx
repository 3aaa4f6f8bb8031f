import { type ReactElement, type ReactNode, use, useRef } from 'react'
import { StyleSheet, Text, View } from 'react-native'

import type { PassageRanges, TextRange } from '@/domain/markdown/passage'
import type { Leaf } from '@/domain/markdown/tree'

import { MarkdownContext } from './markdown-context'

/** Marks the part of `text` inside `range`, which may extend past either end of `text`. */
export function renderHighlightedText(
  text: string,
  range: TextRange | undefined,
  backgroundColor: string,
): ReactNode {
  if (!range || range.end <= 0 || range.start >= text.length) return text
  const start = Math.max(0, range.start)
  return (
    <>
      {text.slice(0, start)}
      <Text testID="markdown-highlight" style={{ backgroundColor }}>
        {text.slice(start, range.end)}
      </Text>
      {text.slice(range.end)}
    </>
  )
}

export function holdsPassageStart(ranges: PassageRanges, leaves: Leaf[]): boolean {
  const [firstLeaf] = ranges.keys()
  return firstLeaf !== undefined && leaves.includes(firstLeaf)
}

/** Covers the block in which the passage starts, and reports itself once it is laid out. */
export function PassageAnchor(): ReactElement {
  const { passageRanges, onHighlightLayout } = use(MarkdownContext)
  const viewRef = useRef<View>(null)
  const [firstRange] = passageRanges?.values() ?? []
  return (
    <View
      // Another passage in the same block needs a layout event of its own.
      key={`${firstRange?.start}-${firstRange?.end}`}
      ref={viewRef}
      testID="markdown-passage-anchor"
      collapsable={false}
      onLayout={() => viewRef.current && onHighlightLayout?.(viewRef.current)}
      style={styles.anchor}
    />
  )
}

const styles = StyleSheet.create({
  anchor: { inset: 0, pointerEvents: 'none', position: 'absolute' },
})

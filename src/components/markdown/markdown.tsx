import { memo, type ReactElement, useMemo, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { createIncrementalParser } from '@/domain/markdown/incremental-parser'
import { locatePassage } from '@/domain/markdown/passage'
import { useStableCallback } from '@/hooks/use-stable-callback'
import { spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { renderTopLevelBlock } from './blocks'
import { Cursor } from './cursor'
import { CursorColorContext, MarkdownContext } from './markdown-context'
import { renderNodeList } from './node-list'

/** Views are not recycled within one answer, so a longer one is revealed a page at a time. */
const PAGE_LENGTH = 60_000

interface MarkdownProps {
  text: string
  isStreaming: boolean
  /** The colour of the dot after the last character while `isStreaming`. No dot without it. */
  cursorColor?: string
  /** A passage to mark, matched as in `containsPassage`. */
  highlight?: string
  /** Receives a view that covers the block in which `highlight` starts, once it is laid out. */
  onHighlightLayout?: (view: View) => void
  /** Adds a Share button to each finished code block. */
  onShareCode?: (code: string) => void
}

export const Markdown = memo(function Markdown(props: MarkdownProps): ReactElement {
  const { text, isStreaming, cursorColor, highlight } = props
  const theme = useTheme()
  const { fontScale } = useWindowDimensions()
  const onHighlightLayout = useStableCallback(props.onHighlightLayout)
  const shareCode = useStableCallback(props.onShareCode)
  const onShareCode = props.onShareCode && shareCode
  const [parseIncrementally] = useState(createIncrementalParser)
  const [visibleLength, setVisibleLength] = useState(PAGE_LENGTH)

  const isTruncated = text.length > visibleLength
  const visibleText = isTruncated ? text.slice(0, visibleLength) : text
  const isUnfinished = isStreaming || isTruncated
  const blocks = useMemo(
    () => parseIncrementally(visibleText, isUnfinished),
    [parseIncrementally, visibleText, isUnfinished],
  )
  const passageRanges = useMemo(
    () => (highlight ? locatePassage(blocks, highlight) : null),
    [blocks, highlight],
  )
  const context = useMemo(
    () => ({ theme, fontScale, passageRanges, onHighlightLayout, onShareCode }),
    [theme, fontScale, passageRanges, onHighlightLayout, onShareCode],
  )

  const hasCursor = isStreaming && !isTruncated
  return (
    <MarkdownContext value={context}>
      <CursorColorContext value={cursorColor}>
        <View style={styles.document}>
          {renderNodeList({ nodes: blocks, renderNode: renderTopLevelBlock, hasCursor })}
          {hasCursor && blocks.length === 0 && <Cursor />}
          {isTruncated && (
            <Button
              label="Show more"
              variant="secondary"
              onPress={() => setVisibleLength(visibleLength + PAGE_LENGTH)}
            />
          )}
        </View>
      </CursorColorContext>
    </MarkdownContext>
  )
})

const styles = StyleSheet.create({
  document: { gap: spacing.md },
})

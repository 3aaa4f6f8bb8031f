import Share from 'lucide-react-native/icons/share'
import {
  memo,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useMemo,
} from 'react'
import { StyleSheet, Text, View } from 'react-native'

import { IconButton } from '@/components/ui/icon-button'
import type { CodeToken, CodeTokenKind, highlightCode } from '@/domain/markdown/highlighter'
import type { TextRange } from '@/domain/markdown/passage'
import { type Code, type CodeLine, getCodeText } from '@/domain/markdown/tree'
import { type ColorName, MIN_TOUCH_SIZE, radius, spacing, typography } from '@/theme/tokens'

import { Cursor } from './cursor'
import { MarkdownContext } from './markdown-context'
import { GROUP_SIZE, renderNodeList } from './node-list'
import { holdsPassageStart, PassageAnchor, renderHighlightedText } from './passage-highlight'
import { SidewaysScroll } from './sideways-scroll'
import { useHighlighter } from './use-highlighter'

/** A longer line wraps, because a phone cannot draw a text layer of any width. */
const MAX_LINE_WIDTH = 2600

const TOKEN_COLORS: Record<CodeTokenKind, ColorName> = {
  keyword: 'info',
  string: 'success',
  number: 'warning',
  comment: 'secondary',
  deleted: 'danger',
}

function LineGroup({ children }: PropsWithChildren): ReactElement {
  const color = use(MarkdownContext).theme.colors.primary
  return (
    <Text selectable style={[styles.lines, { color }]}>
      {children}
    </Text>
  )
}

interface LineProps {
  text: string
  language: string
  /** The line's part of the whole block's tokens. Without it the line is highlighted alone. */
  tokens?: CodeToken[]
  highlight?: typeof highlightCode
  passageRange?: TextRange
  isFirstInGroup: boolean
  hasCursor: boolean
}

const Line = memo(function Line(props: LineProps): ReactNode {
  const { text, language, highlight, passageRange } = props
  const { colors } = use(MarkdownContext).theme
  const tokens = props.tokens ?? highlight?.(text, language)?.[0] ?? [{ text, kind: null }]

  const children: ReactNode[] = props.isFirstInGroup ? [] : ['\n']
  if (text === '') children.push(' ')
  let offset = 0
  for (const token of tokens) {
    const range = passageRange && {
      start: passageRange.start - offset,
      end: passageRange.end - offset,
    }
    const color = colors[token.kind ? TOKEN_COLORS[token.kind] : 'primary']
    children.push(
      token.kind || range ? (
        <Text key={offset} style={{ color }}>
          {renderHighlightedText(token.text, range, colors.highlight)}
        </Text>
      ) : (
        token.text
      ),
    )
    offset += token.text.length
  }
  if (props.hasCursor) children.push(<Cursor key="cursor" />)
  return children
})

export function CodeBlock({ code, hasCursor }: { code: Code; hasCursor: boolean }): ReactElement {
  const { theme, passageRanges, onShareCode } = use(MarkdownContext)
  const { language } = code
  const highlight = useHighlighter(language !== '')?.highlightCode
  // Only a finished block is highlighted as a whole, which comments of several lines need.
  const finishedText = hasCursor ? null : getCodeText(code)
  const tokenLines = useMemo(
    () => (finishedText === null ? null : highlight?.(finishedText, language)),
    [finishedText, highlight, language],
  )
  const renderLine = useCallback(
    (line: CodeLine, index: number, lineHasCursor: boolean) => (
      <Line
        key={index}
        text={line.text}
        language={language}
        tokens={tokenLines?.[index]}
        highlight={highlight}
        passageRange={passageRanges?.get(line)}
        isFirstInGroup={index % GROUP_SIZE === 0}
        hasCursor={lineHasCursor}
      />
    ),
    [language, tokenLines, highlight, passageRanges],
  )

  const hasHeader = language !== '' || onShareCode !== undefined
  return (
    <View style={[styles.block, { backgroundColor: theme.colors.background }]}>
      {hasHeader && (
        <Text numberOfLines={1} style={[styles.language, { color: theme.colors.secondary }]}>
          {language || 'text'}
        </Text>
      )}
      <SidewaysScroll contentContainerStyle={styles.content}>
        {renderNodeList({ nodes: code.lines, renderNode: renderLine, hasCursor, Group: LineGroup })}
      </SidewaysScroll>
      {onShareCode && finishedText !== null && (
        <IconButton
          label="Share code"
          icon={Share}
          size={16}
          color="secondary"
          onPress={() => onShareCode(finishedText)}
          style={styles.shareButton}
        />
      )}
      {passageRanges && holdsPassageStart(passageRanges, code.lines) && <PassageAnchor />}
    </View>
  )
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.md, overflow: 'hidden', paddingTop: spacing.md },
  language: {
    ...typography.figure,
    marginBottom: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: MIN_TOUCH_SIZE,
  },
  shareButton: { position: 'absolute', right: 0, top: -spacing.xs / 2 },
  content: { flexDirection: 'column', paddingBottom: spacing.md, paddingHorizontal: spacing.md },
  lines: {
    ...typography.code,
    fontVariant: ['no-common-ligatures', 'no-contextual'],
    maxWidth: MAX_LINE_WIDTH,
    writingDirection: 'ltr',
  },
})

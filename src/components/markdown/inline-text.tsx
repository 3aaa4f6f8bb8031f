import { type ReactElement, type ReactNode, use } from 'react'
import { Linking, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native'

import { isOpenableUrl } from '@/domain/markdown/links'
import { isRightToLeft } from '@/domain/markdown/text-direction'
import type { Inline, Run } from '@/domain/markdown/tree'
import { fontFamilies, radius, typography } from '@/theme/tokens'

import { Cursor } from './cursor'
import { MarkdownContext, type MarkdownContextValue } from './markdown-context'
import { InlineMath } from './math-views'
import { renderHighlightedText } from './passage-highlight'

const CODE_FONT_RATIO = typography.code.fontSize / typography.answer.fontSize
const TALL_TEX = /\\(?:begin|dfrac|displaystyle|underbrace|overbrace)/
/** Stands in for padding, which nested text does not have on a phone. */
const NO_BREAK_SPACE = '\u00a0'

export interface TextVariant extends TextStyle {
  fontFamily: string
  fontSize: number
}

function getFontFamily({ isBold, isItalic }: Run, variant: TextVariant): string {
  if (isBold || variant.fontFamily === fontFamilies.semibold) {
    return isItalic ? fontFamilies.semiboldItalic : fontFamilies.semibold
  }
  return isItalic ? fontFamilies.italic : variant.fontFamily
}

function renderRun(
  run: Run,
  key: number,
  variant: TextVariant,
  { theme: { colors }, passageRanges }: MarkdownContextValue,
): ReactNode {
  const range = passageRanges?.get(run)
  if (run.type === 'math') {
    const backgroundColor = range && colors.highlight
    return (
      <InlineMath
        key={key}
        tex={run.text}
        fontSize={variant.fontSize}
        backgroundColor={backgroundColor}
      />
    )
  }

  const content = renderHighlightedText(run.text, range, colors.highlight)
  const decoration = run.isStrikethrough && styles.strikethrough
  if (run.type === 'code') {
    const fontSize = variant.fontSize * CODE_FONT_RATIO
    return (
      <Text key={key} style={[styles.codeSpan, { backgroundColor: colors.fill, fontSize }]}>
        {NO_BREAK_SPACE}
        <Text style={[styles.code, decoration]}>{content}</Text>
        {NO_BREAK_SPACE}
      </Text>
    )
  }
  if (!range && !run.isBold && !run.isItalic && !decoration) return run.text
  return (
    <Text key={key} style={[{ fontFamily: getFontFamily(run, variant) }, decoration]}>
      {content}
    </Text>
  )
}

function openLink(href: string): void {
  // Rejects if no installed app handles the scheme, such as mailto without a mail app.
  Linking.openURL(href).catch(() => undefined)
}

function renderInline(
  inline: Inline,
  key: number,
  variant: TextVariant,
  context: MarkdownContextValue,
): ReactNode {
  if (inline.type !== 'link') return renderRun(inline, key, variant, context)
  const label = inline.runs.map((run, index) => renderRun(run, index, variant, context))
  if (!isOpenableUrl(inline.href)) return <Text key={key}>{label}</Text>
  return (
    <Text
      key={key}
      role="link"
      onPress={() => openLink(inline.href)}
      style={[styles.link, { color: context.theme.colors.info }]}
    >
      {label}
    </Text>
  )
}

interface InlineTextProps extends Pick<TextProps, 'role' | 'selectable' | 'style'> {
  inlines: Inline[]
  variant: TextVariant
  hasCursor: boolean
}

export function renderInlineText(
  { inlines, variant, hasCursor, role, selectable = true, style }: InlineTextProps,
  context: MarkdownContextValue,
  key?: number,
): ReactElement {
  const children = inlines.map((inline, index) => renderInline(inline, index, variant, context))
  if (hasCursor) children.push(<Cursor key="cursor" />)
  const hasTallMath = inlines.some((inline) => inline.type === 'math' && TALL_TEX.test(inline.text))
  return (
    <Text
      key={key}
      selectable={selectable}
      role={role}
      style={[
        variant,
        { color: context.theme.colors.primary },
        isRightToLeft(inlines) && styles.rightToLeft,
        hasTallMath && styles.automaticLineHeight,
        style,
      ]}
    >
      {children.length === 1 ? children[0] : children}
    </Text>
  )
}

export function InlineText(props: InlineTextProps): ReactElement {
  return renderInlineText(props, use(MarkdownContext))
}

const styles = StyleSheet.create({
  automaticLineHeight: { lineHeight: undefined },
  code: { fontFamily: fontFamilies.mono, fontVariant: ['no-common-ligatures', 'no-contextual'] },
  codeSpan: { borderRadius: radius.sm },
  link: { textDecorationLine: 'underline' },
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
  strikethrough: { textDecorationLine: 'line-through' },
})

import { memo, type ReactElement, use } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import Svg, { Path, Text as SvgText } from 'react-native-svg'

import { type Formula, FORMULA_STROKE_WIDTH, UNITS_PER_EM } from '@/domain/markdown/formula'
import type { DisplayMath } from '@/domain/markdown/tree'
import { fontFamilies, MIN_TOUCH_SIZE, radius, spacing, typography } from '@/theme/tokens'

import { MarkdownContext } from './markdown-context'
import { holdsPassageStart, PassageAnchor } from './passage-highlight'
import { SidewaysScroll } from './sideways-scroll'
import { useFormula } from './use-formula'

/** The math font has a smaller x-height than Geist. */
const MATH_FONT_RATIO = 1.12
/** How far an inline formula may hang below the baseline without touching the next line. */
const MAX_OVERHANG = 0.45 * UNITS_PER_EM

function FormulaSvg({ formula, height }: { formula: Formula; height: number }): ReactElement {
  const color = use(MarkdownContext).theme.colors.primary
  return (
    <Svg viewBox={formula.viewBox} width="100%" height={height} style={styles.svg}>
      <Path d={formula.fillPath} fill={color} />
      {formula.strokePath !== '' && (
        <Path
          d={formula.strokePath}
          fill="none"
          stroke={color}
          strokeWidth={FORMULA_STROKE_WIDTH}
        />
      )}
      {formula.labels.map(({ text, ...position }, index) => (
        <SvgText key={index} {...position} fill={color}>
          {text}
        </SvgText>
      ))}
    </Svg>
  )
}

function getPointsPerUnit(fontSize: number, fontScale: number): number {
  return (fontSize * fontScale * MATH_FONT_RATIO) / UNITS_PER_EM
}

interface InlineMathProps {
  tex: string
  fontSize: number
  backgroundColor?: string
}

/** An inline view stands on the baseline, so the formula's descent overflows the view. */
export const InlineMath = memo(function InlineMath({
  tex,
  fontSize,
  backgroundColor,
}: InlineMathProps): ReactElement {
  const { theme, fontScale } = use(MarkdownContext)
  const formula = useFormula(tex, false)
  if (formula === undefined) return <Text style={{ color: theme.colors.secondary }}>…</Text>
  if (formula === null) return <Text style={[styles.inlineSource, { backgroundColor }]}>{tex}</Text>

  const scale = getPointsPerUnit(fontSize, fontScale)
  const width = formula.width * scale
  const height = (formula.height - Math.min(formula.depth, MAX_OVERHANG)) * scale
  return (
    <View
      accessible
      role="img"
      aria-label={tex}
      style={[styles.inlineFormula, { backgroundColor, height, width }]}
    >
      <FormulaSvg formula={formula} height={formula.height * scale} />
    </View>
  )
})

export function MathBlock({ math }: { math: DisplayMath }): ReactElement {
  const { theme, fontScale, passageRanges } = use(MarkdownContext)
  const formula = useFormula(math.text, true)
  const scale = getPointsPerUnit(typography.answer.fontSize, fontScale)
  const backgroundColor = passageRanges?.has(math) ? theme.colors.highlight : undefined
  return (
    <View style={[styles.block, { backgroundColor }]}>
      {formula === undefined && (
        <View style={[styles.placeholder, { backgroundColor: theme.colors.background }]} />
      )}
      {formula === null && (
        <Text selectable style={[typography.code, { color: theme.colors.primary }]}>
          {math.text}
        </Text>
      )}
      {formula && (
        <SidewaysScroll contentContainerStyle={styles.blockContent}>
          <View
            accessible
            role="img"
            aria-label={math.text}
            style={{ height: formula.height * scale, width: formula.width * scale }}
          >
            <FormulaSvg formula={formula} height={formula.height * scale} />
          </View>
        </SidewaysScroll>
      )}
      {passageRanges && holdsPassageStart(passageRanges, [math]) && <PassageAnchor />}
    </View>
  )
}

const styles = StyleSheet.create({
  svg: { left: 0, position: 'absolute', top: 0 },
  inlineSource: { fontFamily: fontFamilies.mono, fontSize: typography.code.fontSize },
  inlineFormula: { maxWidth: '100%' },
  block: { borderRadius: radius.sm, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  placeholder: { alignSelf: 'center', borderRadius: radius.sm, height: spacing.xxl, width: '60%' },
  blockContent: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xs },
})

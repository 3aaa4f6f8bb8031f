import { type ReactElement, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'

import { AppText } from '@/components/ui/app-text'
import { Touchable } from '@/components/ui/touchable'
import type { SynthesisSource } from '@/domain/synthesis'
import type { Claim, Statement } from '@/domain/synthesis-claims'
import { fontFamilies, MIN_TOUCH_SIZE, spacing, typography } from '@/theme/tokens'

import { describeEvidence, EvidenceCells } from './evidence-cells'
import { QuoteCard, type ShowPassage } from './quote-card'
import { StyledText } from './styled-text'

/** If less is left beside the cells, they move under the text. */
const MIN_TEXT_WIDTH = 132
const QUESTION_VARIANT = { ...typography.compact, fontFamily: fontFamilies.semibold }

export interface EvidenceProps {
  sources: readonly SynthesisSource[]
  onShowPassage: ShowPassage
}

function StatementRow(props: EvidenceProps & { statement: Statement }): ReactElement {
  const { statement, sources, onShowPassage } = props
  const { fontScale } = useWindowDimensions()
  const [isExpanded, setIsExpanded] = useState(false)
  const quotes = [...sources, undefined].flatMap((source) =>
    statement.quotes.filter((quote) => quote.source?.label === source?.label),
  )
  return (
    <View>
      <Touchable
        aria-label={`${statement.text} ${describeEvidence(sources, quotes)}`}
        aria-expanded={isExpanded}
        accessibilityHint="Shows the quotes"
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <StyledText runs={statement.runs} variant={typography.compact} />
        </View>
        <EvidenceCells sources={sources} quotes={quotes} />
      </Touchable>
      {isExpanded && (
        <Animated.View entering={FadeIn.duration(150)} style={styles.quotes}>
          {quotes.map((quote, index) => (
            <QuoteCard key={index} quote={quote} onShowPassage={onShowPassage} />
          ))}
          {quotes.length === 0 && (
            <AppText variant="caption" color="warning" style={styles.note}>
              Unverified: the synthesis gave no quote for this.
            </AppText>
          )}
        </Animated.View>
      )}
    </View>
  )
}

/** One row, or for a disagreement its question and one row a position. */
export function ClaimRow({ claim, ...evidence }: EvidenceProps & { claim: Claim }): ReactElement {
  const isQuestion = claim.positions.length > 0 && claim.quotes.length === 0
  return (
    <View>
      {isQuestion ? (
        <View style={styles.question}>
          <StyledText runs={claim.runs} variant={QUESTION_VARIANT} />
        </View>
      ) : (
        <StatementRow statement={claim} {...evidence} />
      )}
      {claim.positions.map((position, index) => (
        <StatementRow key={index} statement={position} {...evidence} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.md - 2,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  question: { paddingHorizontal: spacing.md + 2, paddingTop: spacing.md },
  quotes: { gap: 6, paddingBottom: spacing.sm, paddingHorizontal: spacing.sm },
  note: { paddingBottom: spacing.xs, paddingHorizontal: 6 },
})

import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { ProviderLogo } from '@/components/ui/provider-logo'
import { PROVIDER_NAMES } from '@/domain/provider'
import type { SynthesisSource } from '@/domain/synthesis'
import type { ClaimQuote } from '@/domain/synthesis-quotes'
import { radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

const CELL_SIZE = 20

type Evidence = 'verified' | 'unverified' | 'none'

function getEvidence(source: SynthesisSource, quotes: readonly ClaimQuote[]): Evidence {
  const sourceQuotes = quotes.filter((quote) => quote.source?.label === source.label)
  if (sourceQuotes.length === 0) return 'none'
  return sourceQuotes.some((quote) => quote.status === 'verified') ? 'verified' : 'unverified'
}

/** Returns what the cells show, for screen readers. */
export function describeEvidence(
  sources: readonly SynthesisSource[],
  quotes: readonly ClaimQuote[],
): string {
  const listNames = (evidence: Evidence): string =>
    sources
      .filter((source) => getEvidence(source, quotes) === evidence)
      .map((source) => PROVIDER_NAMES[source.providerId])
      .join(', ')
  const verifiedNames = listNames('verified')
  const unverifiedNames = listNames('unverified')
  const verifiedText = verifiedNames ? `Said by ${verifiedNames}.` : 'No verified quote.'
  return unverifiedNames ? `${verifiedText} Unverified for ${unverifiedNames}.` : verifiedText
}

function EvidenceCell({
  source,
  evidence,
}: {
  source: SynthesisSource
  evidence: Evidence
}): ReactElement {
  const { colors } = useTheme()
  if (evidence === 'verified')
    return <ProviderLogo providerId={source.providerId} size={CELL_SIZE} />
  if (evidence === 'unverified') {
    return (
      <View style={[styles.cell, styles.unverified, { borderColor: colors.warning }]}>
        <AppText variant="caption" font="semibold" color="warning" allowFontScaling={false}>
          ?
        </AppText>
      </View>
    )
  }
  return (
    <View style={styles.cell}>
      <View style={[styles.dot, { backgroundColor: colors.disabled }]} />
    </View>
  )
}

interface EvidenceCellsProps {
  sources: readonly SynthesisSource[]
  quotes: readonly ClaimQuote[]
}

/** One cell a source, in column order: its logo, "?" for an unverified quote, or a dot for none. */
export function EvidenceCells({ sources, quotes }: EvidenceCellsProps): ReactElement {
  return (
    <View aria-hidden style={styles.cells}>
      {sources.map((source) => (
        <EvidenceCell key={source.label} source={source} evidence={getEvidence(source, quotes)} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.xs - 1, marginLeft: 'auto' },
  cell: { alignItems: 'center', height: CELL_SIZE, justifyContent: 'center', width: CELL_SIZE },
  unverified: { borderRadius: radius.sm, borderStyle: 'dashed', borderWidth: 1 },
  dot: { borderRadius: radius.full, height: 4, width: 4 },
})

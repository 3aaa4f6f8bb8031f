import { selectionAsync } from 'expo-haptics'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Touchable } from '@/components/ui/touchable'
import { formatCost } from '@/domain/cost'
import { PROVIDER_IDS } from '@/domain/provider'
import type { UsageBar, UsageReport } from '@/domain/usage-report'
import { MAX_CHROME_FONT_SCALE, radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { describeTotals, formatInterval, listAxisLabels } from './usage-format'

const MAX_BAR_HEIGHT = 120
/** Keeps a provider visible when its requests were nearly free or had no known price. */
const MIN_SEGMENT_HEIGHT = 3
const SEGMENT_GAP = 1.5
const PLOT_HEIGHT = MAX_BAR_HEIGHT + (PROVIDER_IDS.length - 1) * (MIN_SEGMENT_HEIGHT + SEGMENT_GAP)

interface BarSegmentsProps {
  bar: UsageBar
  maxCostNanoUsd: number
}

function BarSegments({ bar, maxCostNanoUsd }: BarSegmentsProps): ReactElement | ReactElement[] {
  const { colors, providerColors } = useTheme()
  if (bar.requestCount === 0) {
    return <View style={[styles.segment, { backgroundColor: colors.fill }]} />
  }
  // The stacking order is the same in every bar, unlike the order of `bar.providers`.
  return PROVIDER_IDS.flatMap((providerId) => {
    const provider = bar.providers.find((candidate) => candidate.providerId === providerId)
    if (!provider) return []
    const height = ((provider.costNanoUsd ?? 0) / maxCostNanoUsd) * MAX_BAR_HEIGHT
    const backgroundColor = providerColors[providerId]
    return <View key={providerId} style={[styles.segment, { backgroundColor, height }]} />
  })
}

interface UsageChartProps {
  report: UsageReport
  selectedIndex: number | null
  onSelect(index: number | null): void
}

export function UsageChart({ report, selectedIndex, onSelect }: UsageChartProps): ReactElement {
  const maxCostNanoUsd = Math.max(1, ...report.bars.map((bar) => bar.costNanoUsd ?? 0))
  const { colors } = useTheme()
  const isWeek = report.windowId === '7d'
  return (
    <View style={[styles.chart, isWeek && styles.weekChart]}>
      <View style={styles.plot}>
        {report.bars.map((bar, index) => (
          <Touchable
            key={index}
            aria-label={`${formatInterval(bar, report.windowId)}: ${formatCost(bar)}`}
            accessibilityHint={describeTotals(bar)}
            accessibilityState={{ selected: index === selectedIndex }}
            onPress={() => {
              void selectionAsync()
              onSelect(index === selectedIndex ? null : index)
            }}
            style={[
              styles.bar,
              isWeek && styles.weekBar,
              index === selectedIndex && { backgroundColor: colors.separator },
              selectedIndex !== null && index !== selectedIndex && styles.dimmedBar,
            ]}
          >
            <BarSegments bar={bar} maxCostNanoUsd={maxCostNanoUsd} />
          </Touchable>
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        {listAxisLabels(report).map((label, index) => (
          <AppText
            key={index}
            variant="caption"
            color="secondary"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={isWeek && styles.weekLabel}
          >
            {label}
          </AppText>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  weekChart: { marginHorizontal: -spacing.xs },
  plot: { flexDirection: 'row', height: PLOT_HEIGHT },
  // Padding instead of a gap, so that no tap falls between two bars.
  bar: {
    borderRadius: radius.sm,
    flex: 1,
    flexDirection: 'column-reverse',
    gap: SEGMENT_GAP,
    paddingHorizontal: 1,
  },
  weekBar: { paddingHorizontal: spacing.xs },
  dimmedBar: { opacity: 0.3 },
  segment: { borderRadius: 3, minHeight: MIN_SEGMENT_HEIGHT },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  weekLabel: { flex: 1, textAlign: 'center' },
})

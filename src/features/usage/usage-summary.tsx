import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { formatCost } from '@/domain/cost'
import { formatCount } from '@/domain/number-format'
import type { UsageTotals } from '@/domain/usage-report'
import { MAX_CHROME_FONT_SCALE, spacing } from '@/theme/tokens'

import { formatTokenTotal } from './usage-format'

interface UsageSummaryProps {
  title: string
  totals: UsageTotals
}

export function UsageSummary({ title, totals }: UsageSummaryProps): ReactElement {
  const cost = formatCost(totals)
  const figures = [
    { label: 'Input tokens', value: formatTokenTotal(totals, 'inputTokens') },
    { label: 'Output tokens', value: formatTokenTotal(totals, 'outputTokens') },
    { label: 'Requests', value: formatCount(totals.requestCount) },
  ]
  return (
    <View style={styles.summary}>
      <View accessible role="group" aria-label={`${title}: ${cost}`}>
        <AppText variant="compact" color="secondary">
          {title}
        </AppText>
        <AppText variant="display" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {cost}
        </AppText>
      </View>
      <View style={styles.figures}>
        {figures.map(({ label, value }) => (
          <View key={label} accessible role="group" aria-label={`${label}: ${value}`}>
            <AppText font="semibold">{value}</AppText>
            <AppText variant="caption" color="secondary">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  figures: { columnGap: spacing.xl, flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
})

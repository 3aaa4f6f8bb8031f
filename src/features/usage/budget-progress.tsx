import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { formatCost } from '@/domain/cost'
import { formatBudget } from '@/domain/usd-amount'
import type { BudgetStatus } from '@/services/budget'
import { type ColorName, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { ShareBar } from './share-bar'

const WARNING_RATIO = 0.8

function getProgressColor(spentRatio: number): ColorName {
  if (spentRatio > 1) return 'danger'
  return spentRatio >= WARNING_RATIO ? 'warning' : 'primary'
}

export function BudgetProgress({ status }: { status: BudgetStatus }): ReactElement {
  const { colors } = useTheme()
  const { budgetNanoUsd, spentNanoUsd, isUsageEstimated } = status
  const spentRatio = spentNanoUsd / budgetNanoUsd
  const color = getProgressColor(spentRatio)
  const spent = formatCost({ costNanoUsd: spentNanoUsd, isUsageEstimated })
  const balance = formatCost({
    costNanoUsd: Math.abs(budgetNanoUsd - spentNanoUsd),
    isUsageEstimated,
  })
  return (
    <Card accessible style={styles.card}>
      <View style={styles.titleLine}>
        <AppText font="medium">30-day budget</AppText>
        <AppText variant="compact" font="medium" color={color}>
          {`${balance} ${spentRatio > 1 ? 'over' : 'left'}`}
        </AppText>
      </View>
      <ShareBar ratio={spentRatio} color={colors[color]} height={6} />
      <AppText variant="caption" color="secondary">
        {`${spent} of ${formatBudget(budgetNanoUsd)} in the last 30 days`}
      </AppText>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  titleLine: {
    alignItems: 'baseline',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
})

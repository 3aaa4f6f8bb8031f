import Wallet from 'lucide-react-native/icons/wallet'
import { type ReactElement, useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { BudgetSheet } from '@/components/budget/budget-sheet'
import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { ErrorState, LoadingState } from '@/components/ui/state-view'
import { TabHeader } from '@/components/ui/tab-header'
import { USAGE_WINDOW_IDS, type UsageWindowId } from '@/domain/usage-window'
import { loadBudgetStatus } from '@/services/budget'
import { loadModelRanking, loadUsageReport } from '@/services/usage-report'
import { spacing } from '@/theme/tokens'

import { BudgetProgress } from './budget-progress'
import { RankingSection } from './ranking-section'
import { UsageReportView } from './usage-report-view'
import { useUsageQuery } from './use-usage-query'

const WINDOW_SEGMENTS = USAGE_WINDOW_IDS.map((windowId) => ({ value: windowId, label: windowId }))

function UsageContent({ windowId }: { windowId: UsageWindowId }): ReactElement {
  const { data, error, refetch, isPlaceholderData } = useUsageQuery(windowId, async (services) => ({
    report: await loadUsageReport(services, windowId),
    budgetStatus: await loadBudgetStatus(services),
    ranking: await loadModelRanking(services),
  }))
  if (error) {
    return (
      <ErrorState title="Usage couldn't be read" error={error} onRetry={() => void refetch()} />
    )
  }
  if (!data) return <LoadingState label="Loading usage" />
  return (
    <ScrollView
      aria-busy={isPlaceholderData}
      style={isPlaceholderData && styles.outdated}
      contentContainerStyle={styles.content}
    >
      <UsageReportView
        key={data.report.windowId}
        report={data.report}
        budgetProgress={data.budgetStatus && <BudgetProgress status={data.budgetStatus} />}
      />
      <RankingSection ranking={data.ranking} />
    </ScrollView>
  )
}

export function UsageScreen(): ReactElement {
  const [windowId, setWindowId] = useState<UsageWindowId>('7d')
  const [isEditingBudget, setIsEditingBudget] = useState(false)
  return (
    <Screen>
      <TabHeader title="Usage">
        <Button
          label="Budget"
          icon={Wallet}
          size="small"
          variant="secondary"
          onPress={() => setIsEditingBudget(true)}
        />
      </TabHeader>
      <SegmentedControl<UsageWindowId>
        segments={WINDOW_SEGMENTS}
        selectedValue={windowId}
        onSelect={setWindowId}
        style={styles.windows}
      />
      <UsageContent windowId={windowId} />
      {isEditingBudget && <BudgetSheet onClose={() => setIsEditingBudget(false)} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  windows: { marginBottom: spacing.sm, marginHorizontal: spacing.lg },
  outdated: { opacity: 0.5 },
  content: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingBottom: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
})

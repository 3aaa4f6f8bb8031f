import ChartColumn from 'lucide-react-native/icons/chart-column'
import { type ReactElement, type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { StateView } from '@/components/ui/state-view'
import type { UsageReport } from '@/domain/usage-report'
import { spacing } from '@/theme/tokens'

import { BarStepper } from './bar-stepper'
import { UnpricedNote } from './unpriced-note'
import { UsageChart } from './usage-chart'
import { formatInterval } from './usage-format'
import { UsageSummary } from './usage-summary'
import { UsageTable } from './usage-table'

const EMPTY_TITLE = 'No usage in this period'

interface UsageReportViewProps {
  report: UsageReport
  /** Shown between the chart and the table. */
  budgetProgress: ReactNode
}

/** Selecting a bar narrows the summary and the table to that bar's interval. */
export function UsageReportView({ report, budgetProgress }: UsageReportViewProps): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null)
  const selectedBar = selectedIndex === null ? undefined : report.bars[selectedIndex]
  const usage = selectedBar ?? report
  const barName = report.windowId === '24h' ? 'hour' : 'day'

  if (report.requestCount === 0) {
    return (
      <>
        <StateView
          icon={ChartColumn}
          title={EMPTY_TITLE}
          message="Send a prompt from Chats to see its tokens and estimated cost."
        />
        {budgetProgress}
      </>
    )
  }
  return (
    <>
      <View style={styles.overview}>
        <UsageSummary
          title={selectedBar ? `Estimated cost, selected ${barName}` : 'Estimated cost'}
          totals={usage}
        />
        <UsageChart report={report} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
        {selectedBar && selectedIndex !== null && (
          <BarStepper
            label={formatInterval(selectedBar, report.windowId)}
            selectedIndex={selectedIndex}
            barCount={report.bars.length}
            onSelect={setSelectedIndex}
          />
        )}
        {usage.unpricedRequestCount > 0 && (
          <UnpricedNote requestCount={usage.unpricedRequestCount} />
        )}
      </View>
      {budgetProgress}
      {usage.requestCount > 0 ? (
        <UsageTable usage={usage} />
      ) : (
        <AppText color="secondary" style={styles.emptyBar}>
          {EMPTY_TITLE}
        </AppText>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
  emptyBar: { paddingVertical: spacing.lg, textAlign: 'center' },
})

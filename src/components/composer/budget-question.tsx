import type { ReactElement } from 'react'

import { ConfirmationSheet } from '@/components/ui/confirmation-sheet'
import { formatCost } from '@/domain/cost'

import type { BudgetOverrun } from './use-prompt-submission'

interface BudgetQuestionProps {
  overrun: BudgetOverrun
  onConfirm(): void
  onClose(): void
}

function formatAmount(costNanoUsd: number): string {
  return formatCost({ costNanoUsd, isUsageEstimated: false })
}

export function BudgetQuestion({ overrun, ...handlers }: BudgetQuestionProps): ReactElement {
  const { spentNanoUsd, budgetNanoUsd, estimateNanoUsd } = overrun
  return (
    <ConfirmationSheet
      {...handlers}
      title="This would pass your budget"
      message={`You have spent ${formatAmount(spentNanoUsd)} of ${formatAmount(budgetNanoUsd)} in the last 30 days. This prompt should cost about ${formatAmount(estimateNanoUsd)}.`}
      confirmLabel="Send anyway"
    />
  )
}

import type { ReactElement } from 'react'

import { ConfirmationSheet } from '@/components/ui/confirmation-sheet'
import { formatCost } from '@/domain/cost'
import { formatBudget } from '@/domain/usd-amount'

import type { BudgetOverrun } from './use-prompt-submission'

interface BudgetQuestionProps {
  overrun: BudgetOverrun
  onConfirm(): void
  onClose(): void
}

export function BudgetQuestion({ overrun, ...handlers }: BudgetQuestionProps): ReactElement {
  const spentText = formatCost({ ...overrun, costNanoUsd: overrun.spentNanoUsd })
  const estimateText = formatCost({ costNanoUsd: overrun.estimateNanoUsd, isUsageEstimated: true })
  return (
    <ConfirmationSheet
      {...handlers}
      title="This would pass your budget"
      message={`You have spent ${spentText} of ${formatBudget(overrun.budgetNanoUsd)} in the last 30 days. This prompt should cost ${estimateText}.`}
      confirmLabel="Send anyway"
    />
  )
}

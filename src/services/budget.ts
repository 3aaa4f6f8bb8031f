import { sumCostAfter } from '@/database/usage-repository'
import { getWindowStart } from '@/domain/usage-window'

import { invalidateQueries, queryKeys } from './query-keys'
import type { Services } from './services'
import { updateSettings } from './settings'

export interface BudgetStatus {
  budgetNanoUsd: number
  spentNanoUsd: number
  isUsageEstimated: boolean
}

/** A null `budgetNanoUsd` removes the budget. */
export async function saveBudget(services: Services, budgetNanoUsd: number | null): Promise<void> {
  await updateSettings(services, { budgetNanoUsd })
  void invalidateQueries(services, queryKeys.usage)
}

/** Resolves to the spending of the rolling 30 days, or to null if no budget is set. */
export async function loadBudgetStatus(services: Services): Promise<BudgetStatus | null> {
  const { budgetNanoUsd } = services.settings.getState()
  if (budgetNanoUsd === null) return null
  const startAt = getWindowStart('30d', services.dependencies.getTime())
  const spent = await services.database.read((session) => sumCostAfter(session, startAt))
  return {
    budgetNanoUsd,
    spentNanoUsd: spent.costNanoUsd ?? 0,
    isUsageEstimated: spent.isUsageEstimated,
  }
}

/** Resolves to the status if spending `estimateNanoUsd` would pass the budget, else to null. */
export async function findBudgetOverrun(
  services: Services,
  estimateNanoUsd: number,
): Promise<BudgetStatus | null> {
  const status = await loadBudgetStatus(services)
  return status && status.spentNanoUsd + estimateNanoUsd > status.budgetNanoUsd ? status : null
}

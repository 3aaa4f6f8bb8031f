import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds'

import { sumCostAfter } from '@/database/usage-repository'

import type { Services } from './services'

const BUDGET_WINDOW_MS = hoursToMilliseconds(30 * 24)

export interface BudgetStatus {
  budgetNanoUsd: number
  spentNanoUsd: number
}

/** Resolves to the spending of the rolling 30 days, or to null if no budget is set. */
export async function loadBudgetStatus(services: Services): Promise<BudgetStatus | null> {
  const { budgetNanoUsd } = services.settings.getState()
  if (budgetNanoUsd === null) return null
  const startAt = services.dependencies.getTime() - BUDGET_WINDOW_MS
  const spent = await services.database.read((session) => sumCostAfter(session, startAt))
  return { budgetNanoUsd, spentNanoUsd: spent.costNanoUsd ?? 0 }
}

/** Resolves to the status if spending `estimateNanoUsd` would pass the budget, else to null. */
export async function findBudgetOverrun(
  services: Services,
  estimateNanoUsd: number,
): Promise<BudgetStatus | null> {
  const status = await loadBudgetStatus(services)
  return status && status.spentNanoUsd + estimateNanoUsd > status.budgetNanoUsd ? status : null
}

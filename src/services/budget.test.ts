import { startServices } from '../../test/support/test-services'
import { addUsageRecords, HOUR_MS } from '../../test/support/usage-records'
import { findBudgetOverrun, loadBudgetStatus, saveBudget } from './budget'

async function startWithBudget(budgetNanoUsd: number | null) {
  const { services } = await startServices({ keys: {} })
  await saveBudget(services, budgetNanoUsd)
  await addUsageRecords(services, [
    { costNanoUsd: 60, at: Date.now() - 720 * HOUR_MS + 1 },
    { costNanoUsd: 500, at: Date.now() - 720 * HOUR_MS },
  ])
  return services
}

test('counts the spending of the last 720 hours', async () => {
  expect(await loadBudgetStatus(await startWithBudget(100))).toMatchObject({ spentNanoUsd: 60 })
})

test('allows an estimate that reaches the budget exactly', async () => {
  expect(await findBudgetOverrun(await startWithBudget(100), 40)).toBeNull()
})

test('reports an estimate that passes the budget', async () => {
  const services = await startWithBudget(100)

  expect(await findBudgetOverrun(services, 41)).toMatchObject({ budgetNanoUsd: 100 })
})

test('reports no overrun without a budget', async () => {
  expect(await findBudgetOverrun(await startWithBudget(null), 1_000_000)).toBeNull()
})

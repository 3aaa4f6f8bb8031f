import { calculateCost, formatCost, sumCosts } from './cost'

const createCost = (costNanoUsd: number | null, isUsageEstimated = false) => ({
  costNanoUsd,
  isUsageEstimated,
})

test('prices input and output tokens by the million', () => {
  const tokens = { inputTokens: 1000, outputTokens: 2000 }

  expect(calculateCost(tokens, { inputPerMTok: 1, outputPerMTok: 3 })).toBe(7_000_000)
})

test.each([
  [createCost(7_000_000), '$0.0070'],
  [createCost(150_000), '$0.0002'],
  [createCost(49_999), '<$0.0001'],
  [createCost(0), '$0.0000'],
  [createCost(7_000_000, true), '~$0.0070'],
  [createCost(null, true), '—'],
])('formats %j as %s', (cost, expectedText) => {
  expect(formatCost(cost)).toBe(expectedText)
})

test('a total counts an unknown cost as 0', () => {
  expect(sumCosts([createCost(5), createCost(null)])).toEqual(createCost(5))
})

test('a total that includes an estimate is an estimate', () => {
  expect(sumCosts([createCost(5), createCost(1, true)])).toEqual(createCost(6, true))
})

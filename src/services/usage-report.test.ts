import fc from 'fast-check'

import { PROVIDER_IDS } from '@/domain/provider'
import type { UsageRecord } from '@/domain/usage-record'
import type { UsageTotals } from '@/domain/usage-report'

import { TEST_KEYS } from '../../dev/fake-provider/test-keys'
import { completeTurn, startServices } from '../../test/support/test-services'
import { addUsageRecords, HOUR_MS } from '../../test/support/usage-records'
import { loadConversation, togglePreferredReply } from './conversations'
import type { Services } from './services'
import { loadModelRanking, loadUsageReport } from './usage-report'

const NOW = new Date('2027-03-16T12:34:56Z')
const WINDOWS = [
  ['24h', 24],
  ['7d', 168],
  ['30d', 720],
] as const

async function startWithRecords(records: Partial<UsageRecord>[]) {
  const { services } = await startServices({ keys: {}, now: NOW })
  await addUsageRecords(services, records)
  return services
}

describe.each(WINDOWS)('the %s window', (windowId, hourCount) => {
  const startAt = NOW.getTime() - hourCount * HOUR_MS

  test('includes a record 1 ms inside it', async () => {
    const services = await startWithRecords([{ at: startAt + 1 }])

    expect((await loadUsageReport(services, windowId)).requestCount).toBe(1)
  })

  test(`excludes a record that is ${hourCount} hours old`, async () => {
    const services = await startWithRecords([{ at: startAt }])

    expect((await loadUsageReport(services, windowId)).requestCount).toBe(0)
  })
})

test('counts an unknown cost as 0 and reports the unpriced request', async () => {
  const services = await startWithRecords([{ costNanoUsd: 7 }, { costNanoUsd: null }])

  expect(await loadUsageReport(services, '24h')).toMatchObject({
    costNanoUsd: 7,
    unpricedRequestCount: 1,
  })
})

test('has an unknown total when no request has a price', async () => {
  const services = await startWithRecords([{ costNanoUsd: null }])

  expect((await loadUsageReport(services, '7d')).costNanoUsd).toBeNull()
})

test('marks a total that includes an estimated cost', async () => {
  const services = await startWithRecords([{}, { isUsageEstimated: true }])

  expect((await loadUsageReport(services, '7d')).isUsageEstimated).toBe(true)
})

type Figures = Pick<UsageTotals, 'costNanoUsd' | 'inputTokens' | 'outputTokens' | 'requestCount'>

function sumFigures(parts: readonly Figures[]) {
  const fields = ['costNanoUsd', 'inputTokens', 'outputTokens', 'requestCount'] as const
  return fields.map((field) => parts.reduce((sum, part) => sum + (part[field] ?? 0), 0))
}

const recordArbitrary = fc.record({
  providerId: fc.constantFrom(...PROVIDER_IDS),
  modelId: fc.constantFrom('small', 'medium', 'large'),
  inputTokens: fc.nat(2_000_000),
  outputTokens: fc.nat(100_000),
  costNanoUsd: fc.option(fc.nat()),
  isUsageEstimated: fc.boolean(),
  // Each time is on a bar's boundary or 1 ms before it or 1 ms after it.
  at: fc
    .tuple(fc.oneof(fc.nat(30), fc.nat(800)), fc.integer({ min: -1, max: 1 }))
    .map(([ageHours, offsetMs]) => NOW.getTime() - Math.abs(ageHours * HOUR_MS + offsetMs)),
})

test('rows, subtotals, chart and grand total agree with the records', async () => {
  const property = fc.asyncProperty(
    fc.array(recordArbitrary, { maxLength: 60, size: 'max' }),
    fc.constantFrom(...WINDOWS),
    async (records, [windowId, hourCount]) => {
      const report = await loadUsageReport(await startWithRecords(records), windowId)

      const expected = sumFigures(
        records
          .filter((record) => NOW.getTime() - record.at < hourCount * HOUR_MS)
          .map((record) => ({ ...record, requestCount: 1 })),
      )
      expect(sumFigures([report])).toEqual(expected)
      expect(sumFigures(report.providers)).toEqual(expected)
      expect(sumFigures(report.bars)).toEqual(expected)
      for (const provider of report.providers) {
        const segments = report.bars
          .flatMap((bar) => bar.providers)
          .filter((segment) => segment.providerId === provider.providerId)
        expect(sumFigures(provider.models)).toEqual(sumFigures([provider]))
        expect(sumFigures(segments)).toEqual(sumFigures([provider]))
      }
    },
  )

  await fc.assert(property, { seed: 20270110, numRuns: 100 })
})

describe('loadModelRanking', () => {
  async function completeMarkedTurn(services: Services) {
    const detail = await loadConversation(services, await completeTurn(services, 'Hello'))
    await togglePreferredReply(services, detail!.latestExchanges[0]!)
  }

  test('counts only the marked turns', async () => {
    const { services } = await startServices()
    await completeTurn(services, 'Unmarked')
    await completeMarkedTurn(services)

    expect(await loadModelRanking(services)).toMatchObject({
      markedTurnCount: 1,
      models: [
        { providerId: 'openai', preferenceCount: 1, turnCount: 1 },
        { providerId: 'anthropic', preferenceCount: 0, turnCount: 1 },
      ],
    })
  })

  test('leaves out a model whose reply failed', async () => {
    const keys = { openai: TEST_KEYS.ok, anthropic: TEST_KEYS.droppedConnection }
    const { services } = await startServices({ keys })
    await completeMarkedTurn(services)

    expect((await loadModelRanking(services)).models).toMatchObject([{ providerId: 'openai' }])
  })
})

import fc from 'fast-check'

import { createFaultSimulation, type Step } from '../support/fault-simulation'

const SEED = 20270110
const SEQUENCE_COUNT = 1000
const TIMEOUT_MS = 600_000

const STEP_WEIGHTS: Record<Step['action'], number> = {
  startSingle: 1,
  startCompare: 2,
  followUp: 3,
  emitText: 6,
  emitImage: 1,
  finish: 3,
  fail: 2,
  stop: 2,
  retry: 3,
  switchModel: 1,
  delete: 1,
  toggleNetwork: 1,
  toggleBackground: 1,
  waitForCheckpoint: 3,
  waitForTimeout: 1,
  restart: 2,
}

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(STEP_WEIGHTS).map(([action, weight]) => ({
      arbitrary: fc.constant(action as Step['action']),
      weight,
    })),
  ),
  targetIndex: fc.nat(11),
  overlapsNextStep: fc.boolean(),
})

test(
  'no sequence of actions and failures leaves a stuck, lost, doubled or orphaned record',
  async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 6, maxLength: 24, size: 'max' }),
      async (steps) => {
        const simulation = await createFaultSimulation()
        await simulation.runStep({
          action: 'startCompare',
          targetIndex: 0,
          overlapsNextStep: false,
        })

        for (const step of steps) await simulation.runStep(step)

        expect(await simulation.findViolations()).toEqual([])
      },
    )

    await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT })
  },
  TIMEOUT_MS,
)

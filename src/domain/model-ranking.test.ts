import { rankModels, type RatedReply } from './model-ranking'

function createReply(turnId: string, modelId: string, changes: Partial<RatedReply> = {}) {
  const metrics = { costNanoUsd: 10, isUsageEstimated: false, durationMs: 1000 }
  return {
    turnId,
    providerId: 'openai' as const,
    modelId,
    isPreferred: false,
    ...metrics,
    ...changes,
  }
}

function createTurn(turnId: string, preferredModelId: string, otherModelId: string) {
  return [
    createReply(turnId, otherModelId),
    createReply(turnId, preferredModelId, { isPreferred: true }),
  ]
}

test('ranks by preferences out of the turns in which each model took part', () => {
  const { models } = rankModels([
    ...createTurn('1', 'frequent', 'weak'),
    ...createTurn('2', 'frequent', 'weak'),
    ...createTurn('3', 'rare', 'frequent'),
  ])

  expect(models).toMatchObject([
    { modelId: 'rare', preferenceCount: 1, turnCount: 1 },
    { modelId: 'frequent', preferenceCount: 2, turnCount: 3 },
    { modelId: 'weak', preferenceCount: 0, turnCount: 2 },
  ])
})

test('ranks the larger sample first when two rates are equal', () => {
  const { models } = rankModels([
    ...createTurn('1', 'once', 'weak'),
    ...createTurn('2', 'twice', 'weak'),
    ...createTurn('3', 'twice', 'weak'),
  ])

  expect(models.map((model) => model.modelId)).toEqual(['twice', 'once', 'weak'])
})

test('takes the medians of the known costs and durations', () => {
  const { models } = rankModels([
    createReply('1', 'model', { costNanoUsd: 0, durationMs: 100 }),
    createReply('2', 'model', { costNanoUsd: 30, durationMs: 200 }),
    createReply('3', 'model', { costNanoUsd: null, durationMs: 9000 }),
  ])

  expect(models).toMatchObject([{ medianCost: { costNanoUsd: 15 }, medianDurationMs: 200 }])
})

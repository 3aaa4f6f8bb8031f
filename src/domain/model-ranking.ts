import type { Cost } from './cost'
import type { ModelRef } from './model'
import { calculateMedian } from './statistics'

/** An answer in a turn whose best answer the user has marked. */
export interface RatedReply extends ModelRef, Cost {
  turnId: string
  isPreferred: boolean
  durationMs: number | null
}

export interface RankedModel extends ModelRef {
  preferenceCount: number
  /** The marked turns in which the model answered: the sample size. */
  turnCount: number
  medianCost: Cost
  medianDurationMs: number | null
}

export interface ModelRanking {
  markedTurnCount: number
  models: RankedModel[]
}

function countTurns(replies: readonly RatedReply[]): number {
  return new Set(replies.map((reply) => reply.turnId)).size
}

function summarizeModel(replies: readonly [RatedReply, ...RatedReply[]]): RankedModel {
  return {
    providerId: replies[0].providerId,
    modelId: replies[0].modelId,
    preferenceCount: replies.filter((reply) => reply.isPreferred).length,
    turnCount: countTurns(replies),
    medianCost: {
      costNanoUsd: calculateMedian(replies.flatMap((reply) => reply.costNanoUsd ?? [])),
      isUsageEstimated: replies.some(
        (reply) => reply.isUsageEstimated && reply.costNanoUsd !== null,
      ),
    },
    medianDurationMs: calculateMedian(replies.flatMap((reply) => reply.durationMs ?? [])),
  }
}

export function calculatePreferenceRate(model: RankedModel): number {
  return model.preferenceCount / model.turnCount
}

/** Orders by preference rate, then by more preferences, then by fewer turns without one. */
function compareRank(first: RankedModel, second: RankedModel): number {
  return (
    calculatePreferenceRate(second) - calculatePreferenceRate(first) ||
    second.preferenceCount - first.preferenceCount ||
    first.turnCount - second.turnCount
  )
}

export function rankModels(replies: readonly RatedReply[]): ModelRanking {
  const repliesByModel = new Map<string, [RatedReply, ...RatedReply[]]>()
  for (const reply of replies) {
    const key = `${reply.providerId}/${reply.modelId}`
    const modelReplies = repliesByModel.get(key)
    if (modelReplies) modelReplies.push(reply)
    else repliesByModel.set(key, [reply])
  }
  return {
    markedTurnCount: countTurns(replies),
    models: [...repliesByModel.values()].map(summarizeModel).sort(compareRank),
  }
}

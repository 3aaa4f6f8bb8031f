import { isPending, type Message } from './message'

/** Returns the id of the one reply with the lowest value, or null for a tie or an unknown value. */
function findLowestId(
  replies: readonly Message[],
  getValue: (reply: Message) => number | null,
): string | null {
  const values = replies.map(getValue).filter((value) => value !== null)
  if (replies.length < 2 || values.length < replies.length) return null
  const [lowest, ...tied] = replies.filter((reply) => getValue(reply) === Math.min(...values))
  return lowest && tied.length === 0 ? lowest.id : null
}

/** Compares the done answers of a turn, once none is pending. Unpriced ones cannot be cheapest. */
export function findLeadingReplies(replies: readonly Message[]): {
  fastestId: string | null
  cheapestId: string | null
} {
  const isTurnRunning = replies.some((reply) => isPending(reply.status))
  const answers = isTurnRunning
    ? []
    : replies.filter((reply) => reply.status === 'done' && reply.finishReason !== 'refusal')
  const pricedAnswers = answers.filter((reply) => reply.costNanoUsd !== null)
  return {
    fastestId: findLowestId(answers, (reply) => reply.durationMs),
    cheapestId: findLowestId(pricedAnswers, (reply) => reply.costNanoUsd),
  }
}

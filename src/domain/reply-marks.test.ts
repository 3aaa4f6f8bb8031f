import type { Message } from './message'
import { findLeadingReplies } from './reply-marks'

function createReply(id: string, durationMs: number, costNanoUsd: number | null, status = 'done') {
  return { id, durationMs, costNanoUsd, status } as Message
}

test('finds the fastest and the cheapest answer', () => {
  const replies = [createReply('fast', 100, 9), createReply('cheap', 900, 1)]

  expect(findLeadingReplies(replies)).toEqual({ fastestId: 'fast', cheapestId: 'cheap' })
})

test('marks nothing while a column still streams', () => {
  const replies = [
    createReply('a', 1, 1),
    createReply('b', 2, 2),
    createReply('c', 3, 3, 'streaming'),
  ]

  expect(findLeadingReplies(replies)).toEqual({ fastestId: null, cheapestId: null })
})

test('a failed reply is not the fastest', () => {
  const replies = [
    createReply('failed', 1, 0, 'error'),
    createReply('a', 2, 2),
    createReply('b', 3, 3),
  ]

  expect(findLeadingReplies(replies).fastestId).toBe('a')
})

test('an answer with no known price is not the cheapest', () => {
  const replies = [createReply('unpriced', 1, null), createReply('a', 2, 2), createReply('b', 3, 3)]

  expect(findLeadingReplies(replies).cheapestId).toBe('a')
})

test('a tie has no leader', () => {
  expect(findLeadingReplies([createReply('a', 1, 5), createReply('b', 2, 5)]).cheapestId).toBeNull()
})

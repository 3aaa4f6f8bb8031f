const PAGE_TURN_COUNT = 8
/** Bounds the mounted views: paging further in one direction drops turns at the other end. */
const MAX_TURN_COUNT = 32

/** Inclusive turn positions. An absent `last` extends to the latest turn. */
export interface TurnRange {
  first: number
  last?: number
}

function createRange(first: number, last: number, latestPosition: number): TurnRange {
  return { first: Math.max(first, 0), last: last >= latestPosition ? undefined : last }
}

/** Returns a page of turns that contains `position`. */
export function openWindow(position: number, latestPosition: number): TurnRange {
  const last = Math.min(position + PAGE_TURN_COUNT / 2, latestPosition)
  return createRange(last - PAGE_TURN_COUNT + 1, last, latestPosition)
}

export function extendWindowBackward(range: TurnRange, latestPosition: number): TurnRange {
  const first = Math.max(range.first - PAGE_TURN_COUNT, 0)
  const last = Math.min(range.last ?? latestPosition, first + MAX_TURN_COUNT - 1)
  return createRange(first, last, latestPosition)
}

export function extendWindowForward(range: TurnRange, latestPosition: number): TurnRange {
  const last = Math.min((range.last ?? latestPosition) + PAGE_TURN_COUNT, latestPosition)
  return createRange(Math.max(range.first, last - MAX_TURN_COUNT + 1), last, latestPosition)
}

/** Fakes timers and the date. Microtasks stay real, so that awaited work proceeds by itself. */
export function installFakeClock(now?: Date) {
  jest.useFakeTimers({ now, doNotFake: ['queueMicrotask', 'nextTick'] })
}

/** Advances the fake clock until `promise` settles, and returns its result. */
export async function advanceUntilSettled<Result>(promise: Promise<Result>) {
  let isSettled = false
  const markSettled = () => (isSettled = true)
  promise.then(markSettled, markSettled)
  while (!isSettled) await jest.advanceTimersByTimeAsync(50)
  return promise
}

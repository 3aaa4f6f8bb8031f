import { RequestError } from '@/domain/request-error'

import type { Services } from './services'

export interface IdleTimeoutScope {
  /** Aborted as soon as the operation settles, times out or is stopped. */
  signal: AbortSignal
  /** Restarts the timeout. */
  markActivity(): void
}

interface IdleTimeoutOptions {
  timeoutMs: number
  stopSignal: AbortSignal
}

/**
 * Runs `operation` until it settles, `stopSignal` aborts (resolves to undefined) or it is idle for
 * `timeoutMs` (rejects). The timeout pauses in the background and restarts on return. It does not
 * wait for `operation` to honour its signal.
 */
export async function runWithIdleTimeout<Result>(
  services: Services,
  { timeoutMs, stopSignal }: IdleTimeoutOptions,
  operation: (scope: IdleTimeoutScope) => Promise<Result>,
): Promise<Result | undefined> {
  if (stopSignal.aborted) return undefined
  const { getTime } = services.dependencies
  const controller = new AbortController()
  let lastActivityAt = getTime()
  let timer: ReturnType<typeof setTimeout> | undefined

  // Activity only records the time: a timer for each chunk would cost more than decoding it.
  const markActivity = (): void => {
    lastActivityAt = getTime()
  }
  const unsubscribe = services.device.subscribe((device, previousDevice) => {
    if (device.isForeground !== previousDevice.isForeground) markActivity()
  })
  const interruption = new Promise<undefined>((resolve, reject) => {
    const checkTimeout = (): void => {
      if (!services.device.getState().isForeground) markActivity()
      const remainingMs = lastActivityAt + timeoutMs - getTime()
      if (remainingMs > 0) timer = setTimeout(checkTimeout, remainingMs)
      else reject(new RequestError('timeout'))
    }
    checkTimeout()
    stopSignal.addEventListener('abort', () => resolve(undefined))
  })

  try {
    return await Promise.race([
      interruption,
      operation({ signal: controller.signal, markActivity }),
    ])
  } finally {
    clearTimeout(timer)
    unsubscribe()
    controller.abort()
  }
}

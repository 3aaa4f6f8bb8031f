import { useEffect, useState } from 'react'

import { useServices } from './use-services'

/** Returns the whole seconds until `endAt`, and 0 once it has passed or if it is null. */
export function useCountdown(endAt: number | null): number {
  const { getTime } = useServices().dependencies
  const [now, setNow] = useState(getTime)
  const remainingSeconds = endAt === null ? 0 : Math.max(Math.ceil((endAt - now) / 1000), 0)
  const isRunning = remainingSeconds > 0

  useEffect(() => {
    if (!isRunning) return
    const timer = setInterval(() => setNow(getTime()), 1000)
    return () => clearInterval(timer)
  }, [isRunning, getTime])

  return remainingSeconds
}

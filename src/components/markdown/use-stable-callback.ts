import { useCallback, useLayoutEffect, useRef } from 'react'

/** Returns a function of constant identity that calls the latest `callback`, if there is one. */
export function useStableCallback<Argument>(
  callback: ((argument: Argument) => void) | undefined,
): ((argument: Argument) => void) | undefined {
  const callbackRef = useRef(callback)
  useLayoutEffect(() => {
    callbackRef.current = callback
  }, [callback])
  const stableCallback = useCallback((argument: Argument) => callbackRef.current?.(argument), [])
  return callback && stableCallback
}

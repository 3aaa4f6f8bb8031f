import { useEffect, useState } from 'react'

import type { Formula } from '@/domain/markdown/formula'

const MAX_CACHED_FORMULA_COUNT = 500
const TIME_SLICE_MS = 8

const formulaCache = new Map<string, Formula | null>()
let queue: Promise<unknown> = Promise.resolve()
let busyMs = 0

function getCacheKey(tex: string, isDisplay: boolean): string {
  return `${isDisplay} ${tex}`
}

/** Yields to the event loop between time slices, so that many formulas do not block input. */
async function loadFormula(tex: string, isDisplay: boolean): Promise<Formula | null> {
  const key = getCacheKey(tex, isDisplay)
  const cachedFormula = formulaCache.get(key)
  if (cachedFormula !== undefined) return cachedFormula

  const { typesetFormula } = await import('@/domain/markdown/typesetter')
  if (busyMs >= TIME_SLICE_MS) {
    await new Promise((resolve) => setTimeout(resolve, 0))
    busyMs = 0
  }
  const startTime = performance.now()
  const formula = typesetFormula(tex, isDisplay)
  busyMs += performance.now() - startTime

  const [oldestKey] = formulaCache.keys()
  if (oldestKey && formulaCache.size >= MAX_CACHED_FORMULA_COUNT) formulaCache.delete(oldestKey)
  formulaCache.set(key, formula)
  return formula
}

/** Returns undefined while `tex` is being typeset, and null if it cannot be. */
export function useFormula(tex: string, isDisplay: boolean): Formula | null | undefined {
  const key = getCacheKey(tex, isDisplay)
  const [result, setResult] = useState(() => ({ key, formula: formulaCache.get(key) }))
  const formula = result.key === key ? result.formula : undefined
  const isPending = formula === undefined

  useEffect(() => {
    if (!isPending) return
    let isCurrent = true
    queue = queue.then(async () => {
      if (!isCurrent) return
      const loadedFormula = await loadFormula(tex, isDisplay).catch(() => null)
      if (isCurrent) setResult({ key, formula: loadedFormula })
    })
    return () => {
      isCurrent = false
    }
  }, [isPending, key, tex, isDisplay])

  return formula
}

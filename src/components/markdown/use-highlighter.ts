import { useEffect, useState } from 'react'

import type * as Highlighter from '@/domain/markdown/highlighter'

let loadedHighlighter: typeof Highlighter | undefined

/** Loads the highlighter on first use. Code stays plain until then, and if loading fails. */
export function useHighlighter(isNeeded: boolean): typeof Highlighter | undefined {
  const [highlighter, setHighlighter] = useState(loadedHighlighter)

  useEffect(() => {
    if (highlighter || !isNeeded) return
    import('@/domain/markdown/highlighter').then(
      (module) => {
        loadedHighlighter = module
        setHighlighter(module)
      },
      () => undefined,
    )
  }, [highlighter, isNeeded])

  return highlighter
}

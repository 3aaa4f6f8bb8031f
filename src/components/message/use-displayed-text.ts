import { createContext, use, useEffect, useState } from 'react'

import { isPending, type Message } from '@/domain/message'
import { useReplyContent } from '@/hooks/use-live-reply'

const CATCH_UP_LENGTH = 400
const CATCH_UP_INTERVAL_MS = 100

/** False inside a column of which no part is on screen. */
export const InViewContext = createContext(true)

/**
 * Returns the text to lay out: in view, all of it. Out of view it stops growing while the reply
 * streams, and afterwards catches up in steps that are too small to delay a frame or a tap.
 */
export function useDisplayedText(reply: Message): { text: string; isUnfinished: boolean } {
  const isInView = use(InViewContext)
  const isStreaming = isPending(reply.status)
  const [maxLength, setMaxLength] = useState(Infinity)
  const text = useReplyContent(reply, (content) => content.text.slice(0, maxLength))
  const isBehind = useReplyContent(reply, (content) => content.text.length > maxLength)
  if (isInView !== (maxLength === Infinity)) setMaxLength(isInView ? Infinity : text.length)

  useEffect(() => {
    if (!isBehind || isStreaming) return
    const timer = setTimeout(() => setMaxLength(maxLength + CATCH_UP_LENGTH), CATCH_UP_INTERVAL_MS)
    return () => clearTimeout(timer)
  }, [isBehind, isStreaming, maxLength])

  return { text, isUnfinished: isStreaming || isBehind }
}

import { hasContent } from './history'
import type { Message } from './message'
import { formatQuantity } from './number-format'

function describeEnding(reply: Message): string | null {
  if (reply.finishReason === 'length') return "This answer was cut off at the model's length limit."
  if (reply.finishReason === 'refusal') return 'The model declined to answer.'
  if (hasContent(reply)) return null
  if (reply.status === 'stopped') return 'Stopped before the answer began.'
  return reply.status === 'done' ? 'The model sent an empty answer.' : null
}

/** Returns what a reader must know about a reply besides its text and its error. */
export function listReplyNotes(reply: Message): string[] {
  const omission =
    reply.omittedFileCount > 0
      ? `To fit this model's limits, the request left out ${formatQuantity(reply.omittedFileCount, 'earlier file')}.`
      : null
  return [describeEnding(reply), omission].filter((note) => note !== null)
}

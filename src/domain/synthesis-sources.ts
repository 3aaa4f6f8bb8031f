import { isPending, type Message } from './message'
import type { SynthesisSource } from './synthesis'
import { findSourceReply } from './synthesis-quotes'

const FIRST_LABEL_CODE = 'A'.charCodeAt(0)

export interface SourceAnswer {
  source: SynthesisSource
  text: string
}

/** Why the current text of a reply is not part of a synthesis. */
export type ExclusionReason =
  'regenerated' | 'finished_later' | 'no_text' | 'pending' | 'unfinished'

function hasText(reply: Message): boolean {
  return reply.text.trim() !== ''
}

export function listSourceReplies(replies: readonly Message[]): Message[] {
  return replies.filter((reply) => reply.status === 'done' && hasText(reply))
}

/** Gives `replies` the labels A, B, C in a uniformly random order, and keeps their own order. */
export function assignRandomLabels(replies: readonly Message[]): SourceAnswer[] {
  const freeLabels = replies.map((_, index) => String.fromCharCode(FIRST_LABEL_CODE + index))
  return replies.map(({ id, attemptId, providerId, modelId, text }) => {
    const [label = ''] = freeLabels.splice(Math.floor(Math.random() * freeLabels.length), 1)
    return { source: { label, messageId: id, attemptId, providerId, modelId }, text }
  })
}

/** Returns null if `reply` is one of `sources` and has not changed since. */
export function findExclusionReason(
  reply: Message,
  sources: readonly SynthesisSource[],
): ExclusionReason | null {
  const source = sources.find(({ messageId }) => messageId === reply.id)
  if (source) return findSourceReply(source, [reply]) ? null : 'regenerated'
  if (isPending(reply.status)) return 'pending'
  if (reply.status !== 'done') return 'unfinished'
  return hasText(reply) ? 'finished_later' : 'no_text'
}

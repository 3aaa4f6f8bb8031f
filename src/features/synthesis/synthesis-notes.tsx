import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'

import { Banner } from '@/components/ui/banner'
import type { Message } from '@/domain/message'
import { formatQuantity } from '@/domain/number-format'
import { PROVIDER_NAMES } from '@/domain/provider'
import type { Synthesis } from '@/domain/synthesis'
import type { ClaimQuote } from '@/domain/synthesis-quotes'
import { type ExclusionReason, findExclusionReason } from '@/domain/synthesis-sources'

/** A failed or stopped answer has no note: its column says so, and the source list too. */
const EXCLUSION_TEXTS: Record<Exclude<ExclusionReason, 'unfinished'>, string> = {
  finished_later: 'finished afterwards',
  regenerated: 'regenerated since',
  pending: 'still answering',
  no_text: 'no text',
}

function describeExclusions(synthesis: Synthesis, replies: readonly Message[]): string | null {
  const exclusions = replies.flatMap((reply) => {
    const reason = findExclusionReason(reply, synthesis.sources)
    if (reason === null || reason === 'unfinished') return []
    return { reason, text: `${PROVIDER_NAMES[reply.providerId]} (${EXCLUSION_TEXTS[reason]})` }
  })
  if (exclusions.length === 0) return null
  const hasNewAnswer = exclusions.some(
    ({ reason }) => reason === 'finished_later' || reason === 'regenerated',
  )
  const advice = hasNewAnswer ? ' Regenerate to use the latest answers.' : ''
  return `Not included: ${exclusions.map(({ text }) => text).join(', ')}.${advice}`
}

interface SynthesisNotesProps {
  synthesis: Synthesis
  replies: readonly Message[]
  quotes: readonly ClaimQuote[]
}

/** What the reader must know before trusting the claims. */
export function SynthesisNotes({ synthesis, replies, quotes }: SynthesisNotesProps): ReactElement {
  const exclusionText = describeExclusions(synthesis, replies)
  const unverifiedCount = quotes.filter(
    ({ status }) => status === 'not_found' || status === 'too_short',
  ).length
  return (
    <>
      {synthesis.isUnstructured && (
        <Banner
          icon={TriangleAlert}
          text="The reply wasn't in the expected format, so all of it is under Consensus, unchecked. Regenerate, or try another model."
        />
      )}
      {exclusionText && <Banner icon={Info} iconColor="info" text={exclusionText} />}
      {unverifiedCount > 0 && (
        <Banner
          icon={CircleQuestionMark}
          text={`${unverifiedCount} of ${formatQuantity(quotes.length, 'quote')} couldn't be verified.`}
        />
      )}
    </>
  )
}

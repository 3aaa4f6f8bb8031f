import { parseMarkdown } from './markdown/parse-markdown'
import { locatePassage } from './markdown/passage'
import type { Message } from './message'
import { PROVIDER_NAMES } from './provider'
import type { SynthesisSource } from './synthesis'

/** A shorter quote, such as "is safe", occurs in an answer whatever that answer claims. */
const MIN_QUOTE_WEIGHT = 12
const ALPHANUMERIC = /[\p{L}\p{N}]/gu
const CJK_CHARACTER = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/g
const ENCLOSING_QUOTATION_MARKS = /^["“‘«「]([^"“”]*)["”’»」]$/
const EDGE_PUNCTUATION = /^(?:\.{3}|…)|[.,;…。]{1,3}$/g

/** Only `verified` is evidence. `answer_replaced` means that the quoted text no longer exists. */
export type QuoteStatus = 'verified' | 'not_found' | 'too_short' | 'answer_replaced'

export interface ClaimQuote {
  text: string
  /** Undefined if the citation's label belongs to no source. */
  source: SynthesisSource | undefined
  status: QuoteStatus
}

export type QuotedReply = Pick<Message, 'id' | 'attemptId' | 'text'>

export type QuoteVerifier = (label: string, quotedText: string) => ClaimQuote

/** Counts letters and digits. A CJK character carries as much as three letters. */
function calculateWeight(text: string): number {
  return (text.match(ALPHANUMERIC)?.length ?? 0) + 2 * (text.match(CJK_CHARACTER)?.length ?? 0)
}

/** A short quote still counts if it is most of its answer, as "Canberra" can be. */
function isSubstantial(quoteText: string, answerText: string): boolean {
  const weight = calculateWeight(quoteText)
  return weight >= MIN_QUOTE_WEIGHT || weight * 2 > calculateWeight(answerText)
}

function trimQuote(quotedText: string): string {
  return quotedText
    .trim()
    .replace(ENCLOSING_QUOTATION_MARKS, '$1')
    .replace(EDGE_PUNCTUATION, '')
    .trim()
}

/** Returns the reply that `source` was, or undefined if it has been regenerated since. */
export function findSourceReply<Reply extends QuotedReply>(
  source: SynthesisSource,
  replies: readonly Reply[],
): Reply | undefined {
  return replies.find(
    ({ id, attemptId }) => id === source.messageId && attemptId === source.attemptId,
  )
}

/** Parses each source's answer once, and looks for a quote only in the answer that it cites. */
export function createQuoteVerifier(
  sources: readonly SynthesisSource[],
  replies: readonly QuotedReply[],
): QuoteVerifier {
  const answers = sources.map((source) => {
    const reply = findSourceReply(source, replies)
    return { source, reply, blocks: parseMarkdown(reply?.text ?? '') }
  })
  return (label, quotedText) => {
    const text = trimQuote(quotedText)
    const answer = answers.find(({ source }) => source.label === label)
    if (!answer) return { text, source: undefined, status: 'not_found' }
    const { source, reply, blocks } = answer
    if (!reply) return { text, source, status: 'answer_replaced' }
    if (!locatePassage(blocks, text)) return { text, source, status: 'not_found' }
    return { text, source, status: isSubstantial(text, reply.text) ? 'verified' : 'too_short' }
  }
}

/** Returns the result of the quote's check, in the user's words. */
export function describeQuoteStatus({ source, status }: ClaimQuote): string {
  if (!source) return 'Unverified: credited to none of the answers'
  const answerName = `${PROVIDER_NAMES[source.providerId]}'s answer`
  switch (status) {
    case 'verified':
      return `Found in ${answerName}`
    case 'not_found':
      return `Unverified: not found in ${answerName}`
    case 'too_short':
      return `Unverified: too little of ${answerName} to count`
    case 'answer_replaced':
      return `Can't be checked: ${answerName} was regenerated since`
  }
}

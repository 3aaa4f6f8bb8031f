import { getInlineText, type Inline, type Link, listRuns, type Run } from './markdown/tree'

const CITATION_HREF = /^#(?:answer[-_]?)?([a-z])$/i
/** The text that joins or encloses the citations at the end of a claim. */
const CITATION_SEPARATOR = /^(?:[\s.,;:()"“”/|—–-]|and)*$/
/** The text with which a claim introduces its first citation, such as `: “`. */
const CITATION_INTRODUCER = /[\s:;,—–-]{0,4}[("“]{0,2}$/

export interface Citation {
  label: string
  quotedText: string
}

function isCitation(inline: Inline): inline is Link {
  return inline.type === 'link' && CITATION_HREF.test(inline.href)
}

function isSeparator(inline: Inline): boolean {
  return inline.type === 'text' && CITATION_SEPARATOR.test(inline.text)
}

/** A citation is a link whose text is a quote and whose target is an answer's label: `[…](#B)`. */
export function listCitations(inlines: Inline[]): Citation[] {
  return inlines.filter(isCitation).map((link) => ({
    label: link.href.slice(-1).toUpperCase(),
    quotedText: getInlineText(link.runs),
  }))
}

/** Removes the citations that follow the claim. One within its sentence stays as plain text. */
export function removeTrailingCitations(inlines: Inline[]): Run[] {
  const lastWordIndex = inlines.findLastIndex(
    (inline) => !isCitation(inline) && !isSeparator(inline),
  )
  const citationIndex = inlines.findIndex(
    (inline, index) => index > lastWordIndex && isCitation(inline),
  )
  if (citationIndex < 0) return listRuns(inlines)
  if (lastWordIndex < 0) return []

  const runs = listRuns(inlines.slice(0, citationIndex))
  const lastRun = runs.at(-1)
  if (lastRun?.type !== 'text') return runs
  return [...runs.slice(0, -1), { ...lastRun, text: lastRun.text.replace(CITATION_INTRODUCER, '') }]
}

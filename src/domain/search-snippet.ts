import { convertToPlainText } from './markdown/plain-text'
import { normalizeSearchText } from './search-text'

/** A match with the text on either side of it. */
export interface SearchSnippet {
  prefix: string
  match: string
  suffix: string
}

/** Bounds the Markdown that is parsed on either side of a match. */
const PARSED_CONTEXT_LENGTH = 400
const PREFIX_LENGTH = 28
const SUFFIX_LENGTH = 160

/** Returns the largest offset of `text` whose prefix normalises to at most `normalizedOffset`. */
function findSourceOffset(text: string, normalizedOffset: number): number {
  let low = 0
  let high = text.length
  while (low < high) {
    const middle = Math.ceil((low + high) / 2)
    if (normalizeSearchText(text.slice(0, middle)).length <= normalizedOffset) low = middle
    else high = middle - 1
  }
  return low
}

/** Splits `text` at the first match of `normalizedQuery`. Returns null if there is none. */
function splitAtMatch(text: string, normalizedQuery: string): SearchSnippet | null {
  const matchOffset = normalizeSearchText(text).indexOf(normalizedQuery)
  if (matchOffset < 0) return null
  const start = findSourceOffset(text, matchOffset)
  const end = findSourceOffset(text, matchOffset + normalizedQuery.length)
  return { prefix: text.slice(0, start), match: text.slice(start, end), suffix: text.slice(end) }
}

function shortenPrefix(prefix: string): string {
  const characters = [...prefix.replace(/\s+/g, ' ').trimStart()]
  if (characters.length <= PREFIX_LENGTH) return characters.join('')
  const tail = characters.slice(-PREFIX_LENGTH).join('')
  return `…${tail.slice(tail.indexOf(' ') + 1)}`
}

function shortenSuffix(suffix: string): string {
  const characters = [...suffix.replace(/\s+/g, ' ').trimEnd()]
  const head = characters.slice(0, SUFFIX_LENGTH).join('')
  return characters.length > SUFFIX_LENGTH ? `${head}…` : head
}

/** Returns one line around the first match of `normalizedQuery`, or null if there is none. */
export function createSnippet(
  { text, isMarkdown }: { text: string; isMarkdown: boolean },
  normalizedQuery: string,
): SearchSnippet | null {
  const sourceParts = splitAtMatch(text, normalizedQuery)
  if (!sourceParts) return null
  const excerpt = {
    prefix: sourceParts.prefix.slice(-PARSED_CONTEXT_LENGTH),
    match: sourceParts.match,
    suffix: sourceParts.suffix.slice(0, PARSED_CONTEXT_LENGTH),
  }
  const excerptText = excerpt.prefix + excerpt.match + excerpt.suffix
  const displayText = isMarkdown ? convertToPlainText(excerptText) : excerptText
  // A match inside Markdown syntax, such as a link's address, exists only in the source.
  const { prefix, match, suffix } = splitAtMatch(displayText, normalizedQuery) ?? excerpt
  return {
    prefix: shortenPrefix(prefix),
    match: match.replace(/\s+/g, ' '),
    suffix: shortenSuffix(suffix),
  }
}

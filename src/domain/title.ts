import { splitGraphemes } from 'unicode-segmenter/grapheme'

import type { Attachment } from './attachment'
import { MAX_TITLE_LENGTH } from './limits'
import { RefusalError } from './refusal-error'

const DEFAULT_TITLE_LENGTH = 60

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim()
}

/** Keeps the first `characterCount` characters as users count them: an emoji sequence is one. */
export function truncateText(text: string, characterCount: number): string {
  const graphemes: string[] = []
  for (const grapheme of splitGraphemes(text)) {
    if (graphemes.length === characterCount) break
    graphemes.push(grapheme)
  }
  return graphemes.join('')
}

export function deriveTitle(
  promptText: string,
  attachments: readonly Pick<Attachment, 'kind' | 'fileName'>[],
): string {
  const document = attachments.find((attachment) => attachment.kind === 'document')
  const source = collapseWhitespace(promptText) || (document?.fileName ?? 'Photo')
  return truncateText(collapseWhitespace(source), DEFAULT_TITLE_LENGTH).trimEnd()
}

export function parseTitle(input: string): string {
  const title = collapseWhitespace(input)
  if (title === '') throw new RefusalError('title is empty', 'Type a title first.')
  if (truncateText(title, MAX_TITLE_LENGTH) !== title) {
    throw new RefusalError(
      `title exceeds MAX_TITLE_LENGTH ${MAX_TITLE_LENGTH}`,
      `A title can have up to ${MAX_TITLE_LENGTH} characters.`,
    )
  }
  return title
}

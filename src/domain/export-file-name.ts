import { lightFormat } from 'date-fns/lightFormat'
import { splitGraphemes } from 'unicode-segmenter/grapheme'

/** Both phones allow 255 bytes. The rest is for a suffix that a receiving app may add. */
const MAX_FILE_NAME_BYTES = 240

/**
 * Reserved on iOS, Android or Windows, or invisible: controls, lone surrogates, bidi overrides.
 * expo-file-system leaves square brackets unescaped in a URI, and Android's parser rejects them.
 */
const UNSAFE_CHARACTERS = /[\\/:*?"<>|[\]\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu

/** Counts the longer of the composed and decomposed forms, because iOS stores names decomposed. */
function countStoredBytes(text: string): number {
  const encoder = new TextEncoder()
  return Math.max(encoder.encode(text).length, encoder.encode(text.normalize('NFD')).length)
}

function truncateToBytes(text: string, maxByteCount: number): string {
  let truncatedText = ''
  for (const grapheme of splitGraphemes(text)) {
    if (countStoredBytes(truncatedText + grapheme) > maxByteCount) break
    truncatedText += grapheme
  }
  return truncatedText
}

interface FileNameParts {
  title: string
  /** Distinguishes the exports of one conversation, such as "Synthesis". Null for all of it. */
  qualifier: string | null
  /** Epoch milliseconds. */
  exportedAt: number
}

/** Returns a name such as "Moons of Jupiter - Synthesis 2027-01-10.pdf". */
export function createExportFileName(
  { title, qualifier, exportedAt }: FileNameParts,
  extension: string,
): string {
  const suffix = `${qualifier ? ` - ${qualifier}` : ''} ${lightFormat(exportedAt, 'yyyy-MM-dd')}.${extension}`
  // A leading dot would hide the file.
  const safeTitle = title
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '')
  const stem = truncateToBytes(safeTitle, MAX_FILE_NAME_BYTES - countStoredBytes(suffix)).trim()
  return (stem || 'Conversation') + suffix
}

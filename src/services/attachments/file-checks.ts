import { formatFileSize } from '@/domain/attachment'
import { RefusalError } from '@/domain/refusal-error'
import type { SourceFile } from '@/platform/file-picker'

type FileType = 'image' | 'pdf' | 'text'

const FILE_TYPES: { type: FileType; namePattern: RegExp; mimePattern: RegExp }[] = [
  { type: 'pdf', namePattern: /\.pdf$/i, mimePattern: /^application\/pdf/ },
  {
    type: 'text',
    namePattern: /\.(txt|md|markdown)$/i,
    mimePattern: /^text\/(plain|(x-)?markdown)/,
  },
  {
    type: 'image',
    namePattern: /\.(jpe?g|png|hei[cf]|webp|gif|avif|bmp|tiff?)$/i,
    mimePattern: /^image\//,
  },
]

const PDF_SIGNATURE = '%PDF-'
/** PDF readers accept the signature anywhere in this many leading bytes. */
const PDF_HEADER_LENGTH = 1024
/** A failed decoding yields U+FFFD. UTF-16 without a byte order mark yields U+0000. */
const UNDECODED_CHARACTERS = ['\uFFFD', '\u0000']

/** Decides by the name first, since systems report missing or generic MIME types. */
export function findFileType({ fileName, mimeType = '' }: SourceFile): FileType | undefined {
  const match =
    FILE_TYPES.find(({ namePattern }) => namePattern.test(fileName)) ??
    FILE_TYPES.find(({ mimePattern }) => mimePattern.test(mimeType))
  return match?.type
}

function createEmptyFileError(): RefusalError {
  return new RefusalError('file has no content', 'This file is empty.')
}

/** `subject` names the kind of file for users, as in "A document". */
export function assertFileSize(byteCount: number, maxBytes: number, subject: string): void {
  if (byteCount === 0) throw createEmptyFileError()
  if (byteCount <= maxBytes) return
  throw new RefusalError(
    `byteCount ${byteCount} exceeds maxBytes ${maxBytes}`,
    `${subject} can be up to ${formatFileSize(maxBytes)}. This one is ${formatFileSize(byteCount)}.`,
  )
}

export function assertPdfContent(bytes: Uint8Array): void {
  if (String.fromCharCode(...bytes.subarray(0, PDF_HEADER_LENGTH)).includes(PDF_SIGNATURE)) return
  throw new RefusalError(
    `bytes lack PDF_SIGNATURE ${PDF_SIGNATURE}`,
    "This isn't a real PDF. It may be damaged, or another kind of file that was renamed.",
  )
}

/** Decodes UTF-8, or UTF-16 with a byte order mark, to LF line endings and no trailing whitespace. */
export async function decodeTextFile(bytes: Uint8Array): Promise<string> {
  const { legacyHookDecode } = await import('@exodus/bytes/encoding-lite.js')
  const text = legacyHookDecode(bytes, 'utf-8')
  if (UNDECODED_CHARACTERS.some((character) => text.includes(character))) {
    throw new RefusalError(
      'bytes are neither UTF-8 nor UTF-16 with a byte order mark',
      "Its text encoding isn't supported. Save it as UTF-8 and attach it again.",
    )
  }
  if (text.trim() === '') throw createEmptyFileError()
  return text.replace(/\r\n?/g, '\n').trimEnd()
}

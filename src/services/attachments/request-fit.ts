import { type Attachment, canReadAttachment, isImage, isPdf } from '@/domain/attachment'
import type { Message } from '@/domain/message'
import type { ModelInfo } from '@/domain/model'
import type { RequestErrorKind } from '@/domain/request-error'
import { REQUEST_LIMITS } from '@/providers/request-limits'

const BASE64_EXPANSION = 4 / 3
/** Allows for a part's JSON keys, role, MIME type and file name. */
const PART_OVERHEAD_BYTES = 512

type Content = Pick<Message, 'text' | 'attachments'>

export type AttachmentErrorKind = Extract<
  RequestErrorKind,
  'images_unsupported' | 'document_unsupported' | 'request_too_large'
>

function isBinary(attachment: Attachment): boolean {
  return isImage(attachment) || isPdf(attachment)
}

/** Counts each UTF-16 code unit outside ASCII as three bytes, its maximum in UTF-8. */
function estimateTextBytes(text: string): number {
  const nonAsciiCount = text.replace(/[\0-\x7f]+/g, '').length
  return PART_OVERHEAD_BYTES + text.length + 2 * nonAsciiCount
}

function estimateFileBytes(attachment: Attachment): number {
  const expansion = isBinary(attachment) ? BASE64_EXPANSION : 1
  return PART_OVERHEAD_BYTES + (attachment.signature?.length ?? 0) + attachment.bytes * expansion
}

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0)
}

function isOversizedImage(model: ModelInfo, attachment: Attachment): boolean {
  return isImage(attachment) && attachment.bytes > REQUEST_LIMITS[model.providerId].maxImageBytes
}

/** Returns why `model` cannot take the attachments of `prompt`, or null if it can. */
export function findAttachmentError(
  { text, attachments }: Content,
  model: ModelInfo,
): AttachmentErrorKind | null {
  if (attachments.length === 0) return null
  const unreadable = attachments.find((attachment) => !canReadAttachment(model, attachment))
  if (unreadable) return isImage(unreadable) ? 'images_unsupported' : 'document_unsupported'

  const { maxImageCount, maxRequestBytes } = REQUEST_LIMITS[model.providerId]
  const isTooLarge =
    attachments.filter(isImage).length > maxImageCount ||
    attachments.some((attachment) => isOversizedImage(model, attachment)) ||
    estimateTextBytes(text) + sumValues(attachments.map(estimateFileBytes)) > maxRequestBytes
  return isTooLarge ? 'request_too_large' : null
}

/**
 * Selects from `earlierFiles`, which is oldest first, those that the model reads and that fit in a
 * request beside `texts` and `promptFiles`. Images give way before documents, the oldest first.
 */
export function selectEarlierFiles(
  model: ModelInfo,
  earlierFiles: readonly Attachment[],
  { texts, promptFiles }: { texts: string[]; promptFiles: Attachment[] },
): Set<Attachment> {
  if (earlierFiles.length === 0) return new Set()
  const { maxImageCount, maxRequestBytes } = REQUEST_LIMITS[model.providerId]
  const candidates = earlierFiles.filter(
    (file) => canReadAttachment(model, file) && !isOversizedImage(model, file),
  )
  const files = [...candidates, ...promptFiles]
  let imageCount = files.filter(isImage).length
  let requestBytes =
    sumValues(texts.map(estimateTextBytes)) + sumValues(files.map(estimateFileBytes))

  const selectedFiles = new Set(candidates)
  const documents = candidates.filter((file) => !isImage(file))
  for (const file of [...candidates.filter(isImage), ...documents]) {
    if (imageCount <= maxImageCount && requestBytes <= maxRequestBytes) break
    selectedFiles.delete(file)
    requestBytes -= estimateFileBytes(file)
    if (isImage(file)) imageCount -= 1
  }
  return selectedFiles
}

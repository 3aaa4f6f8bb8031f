import { REQUEST_ERROR_DESCRIPTIONS } from '@/domain/error-description'
import type { Message } from '@/domain/message'
import type { ModelInfo } from '@/domain/model'
import { joinNames } from '@/domain/name-list'
import { PROVIDER_NAMES } from '@/domain/provider'

import { type AttachmentErrorKind, findAttachmentError } from './request-fit'

export interface AttachmentWarning {
  text: string
  /** True if no recipient can take the attachments, so that sending would do nothing. */
  isBlocking: boolean
}

const INABILITIES: Record<AttachmentErrorKind, string> = {
  images_unsupported: "can't read images",
  document_unsupported: "can't read PDFs",
  request_too_large: "can't take this many files or megabytes",
}

function describeBlock(kind: AttachmentErrorKind, model: ModelInfo): string {
  switch (kind) {
    case 'images_unsupported':
      return `${model.displayName} can't read images. Remove them or choose another model.`
    case 'document_unsupported':
      return `${REQUEST_ERROR_DESCRIPTIONS[kind].title}. Remove the PDF or choose another model.`
    case 'request_too_large':
      return `These files are too many or too large for ${PROVIDER_NAMES[model.providerId]}. Remove some or choose another model.`
  }
}

/** Names the models that cannot take the attachments of `prompt`. Returns null if all can. */
export function findAttachmentWarning(
  prompt: Pick<Message, 'text' | 'attachments'>,
  models: readonly ModelInfo[],
): AttachmentWarning | null {
  const failures = models.flatMap((model) => {
    const kind = findAttachmentError(prompt, model)
    return kind ? [{ kind, model }] : []
  })
  const [firstFailure] = failures
  if (!firstFailure) return null
  if (models.length === 1) {
    return { text: describeBlock(firstFailure.kind, firstFailure.model), isBlocking: true }
  }

  const causes = [...new Set(failures.map(({ kind }) => kind))].map((kind) => {
    const failedModels = failures.filter((item) => item.kind === kind).map((item) => item.model)
    return `${joinNames(failedModels.map((model) => model.displayName))} ${INABILITIES[kind]}.`
  })
  const isBlocking = failures.length === models.length
  const consequence = isBlocking
    ? 'Remove the files or choose other models.'
    : `${failures.length === 1 ? 'That column' : 'Those columns'} will be skipped.`
  return { text: [...causes, consequence].join(' '), isBlocking }
}

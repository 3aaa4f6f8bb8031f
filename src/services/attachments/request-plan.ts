import { type Attachment, canReadAttachment, isImage } from '@/domain/attachment'
import type { Message } from '@/domain/message'
import type { ModelInfo } from '@/domain/model'
import { RequestError } from '@/domain/request-error'

import { findAttachmentError, selectEarlierFiles } from './request-fit'

/** What one request carries. It is decided from sizes alone, before any file is read. */
export interface RequestPlan {
  messages: readonly Message[]
  /** The attachments of `messages` that become a placeholder. */
  omittedFiles: ReadonlySet<Attachment>
  /** How many of `omittedFiles` the reply's note counts. An unreadable PDF has its own note. */
  omittedFileCount: number
}

/** Only Google accepts an image in the assistant's role, so no other provider expects one. */
function isReplayable(attachment: Attachment, model: ModelInfo): boolean {
  return attachment.kind !== 'generatedImage' || model.providerId === 'google'
}

/** An image API takes one message. A prompt without an image edits the previous reply's image. */
function planImageRequest(
  prompt: Message,
  previous: Message | undefined,
  model: ModelInfo,
): RequestPlan {
  const previousImages = (previous?.attachments ?? []).filter(
    ({ kind }) => kind === 'generatedImage',
  )
  const edit = { ...prompt, attachments: [...previousImages, ...prompt.attachments] }
  const isEdit = !prompt.attachments.some(isImage) && findAttachmentError(edit, model) === null
  return { messages: [isEdit ? edit : prompt], omittedFiles: new Set(), omittedFileCount: 0 }
}

/**
 * Plans the request for `history`, which ends with the prompt. Throws a `RequestError` if the
 * model cannot take that prompt's own attachments.
 */
export function planRequest(
  history: readonly Message[],
  instructions: string,
  model: ModelInfo,
): RequestPlan {
  const prompt = history.at(-1)
  if (!prompt) throw new RangeError('history is empty')
  const errorKind = findAttachmentError(prompt, model)
  if (errorKind) throw new RequestError(errorKind)
  if (model.isImageOnly) return planImageRequest(prompt, history.at(-2), model)

  const earlierFiles = history.slice(0, -1).flatMap((message) => message.attachments)
  const replayableFiles = earlierFiles.filter((file) => isReplayable(file, model))
  const selectedFiles = selectEarlierFiles(model, replayableFiles, {
    texts: [instructions, ...history.map((message) => message.text)],
    promptFiles: prompt.attachments,
  })
  const isOmitted = (file: Attachment): boolean => !selectedFiles.has(file)
  return {
    messages: history,
    omittedFiles: new Set(earlierFiles.filter(isOmitted)),
    omittedFileCount: replayableFiles
      .filter((file) => isImage(file) || canReadAttachment(model, file))
      .filter(isOmitted).length,
  }
}

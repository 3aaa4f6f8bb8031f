import { clearPreference } from '@/database/conversation-repository'
import { replaceAttachments, updateMessage } from '@/database/message-repository'
import type { Attachment } from '@/domain/attachment'
import type { Message, ReplyMetrics } from '@/domain/message'
import { normalizeSearchText } from '@/domain/search-text'

import { deleteAttachmentFiles } from '../attachments/attachment-files'
import {
  type GeneratedImage,
  mapDataUris,
  writeGeneratedImages,
} from '../attachments/generated-images'
import { invalidateConversation } from '../query-keys'
import type { Services } from '../services'
import { forgetLiveReply, publishLiveReply } from './live-replies'
import type { ReplyAttempt } from './reply-attempt'
import { recordUsage } from './usage-recording'

export type ReplyResult = Partial<Message> & Pick<Message, 'text' | 'reasoningText'>

interface ImageChanges {
  addedImages: GeneratedImage[]
  removedImages: Attachment[]
}

/**
 * Writes the final reply and the attempt's usage record in one transaction. If that fails, the
 * reply stays on screen with a `retrySave`, so that a paid answer is not lost to a full disk.
 */
export async function saveReply(
  services: Services,
  { attemptId, messageId, thread }: Pick<ReplyAttempt, 'attemptId' | 'messageId' | 'thread'>,
  result: ReplyResult,
  attemptMetrics: ReplyMetrics,
  { addedImages, removedImages }: ImageChanges = { addedImages: [], removedImages: [] },
): Promise<void> {
  const { conversationId } = thread
  const addedAttachments = addedImages.map((image) => image.attachment)
  const isEarlierReply = result.attemptId !== undefined && result.attemptId !== attemptId
  const at = services.dependencies.getTime()

  async function writeRows(): Promise<void> {
    await services.database.write(async (session) => {
      const searchText = normalizeSearchText(result.text)
      await updateMessage(session, messageId, { ...result, searchText, replacedReply: null })
      if (!isEarlierReply) await clearPreference(session, messageId)
      if (addedImages.length > 0 || removedImages.length > 0) {
        await replaceAttachments(session, messageId, addedAttachments)
      }
      const attempt = { attemptId, conversationId, kind: 'chat' as const, model: thread, at }
      await recordUsage(session, attempt, attemptMetrics)
    })
    await invalidateConversation(services, conversationId, [thread.id])
    forgetLiveReply(services, messageId)
    await deleteAttachmentFiles(services, removedImages)
  }

  try {
    // The files come first: the screen loads them as soon as the result is published.
    await writeGeneratedImages(services, addedImages)
    publishLiveReply(services, messageId, { content: result, state: result })
    await writeRows()
  } catch {
    // No row refers to these files. The images stay in memory, and `retrySave` writes them again.
    await deleteAttachmentFiles(services, addedAttachments)
    publishLiveReply(services, messageId, {
      content: result,
      state: { ...result, threadId: thread.id, status: 'error', errorKind: 'storage_failed' },
      unsavedImageUris: mapDataUris(addedImages),
      async retrySave() {
        await writeGeneratedImages(services, addedImages)
        await writeRows()
      },
    })
  }
}

/** Repeats each final write that failed. Rejects if the storage still refuses it. */
export async function saveUnsavedReplies(services: Services): Promise<void> {
  for (const liveReply of Object.values(services.liveReplies.getState())) {
    await liveReply.retrySave?.()
  }
}

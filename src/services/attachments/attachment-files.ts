import { type Attachment, getConversationDirectory } from '@/domain/attachment'

import type { Services } from '../services'

/** Returns the id and path for a new file, and excludes the path from this launch's cleanup. */
export function reserveFile(
  services: Services,
  conversationId: string,
  extension: string,
): Pick<Attachment, 'id' | 'localPath'> {
  const id = services.dependencies.createId()
  const localPath = `${getConversationDirectory(conversationId)}/${id}.${extension}`
  services.attachments.writtenPaths.add(localPath)
  return { id, localPath }
}

/** Never rejects: the next launch's cleanup removes a file that could not be deleted. */
export async function deleteAttachmentFiles(
  { dependencies }: Services,
  attachments: readonly Pick<Attachment, 'localPath'>[],
): Promise<void> {
  await Promise.allSettled(
    attachments.map(({ localPath }) => dependencies.fileStorage.deleteFile(localPath)),
  )
}

/** Runs `write` on a reserved path. If it fails, as on a full disk, no partial file remains. */
export async function writeNewFile(
  services: Services,
  conversationId: string,
  extension: string,
  write: (path: string) => Promise<unknown>,
): Promise<Pick<Attachment, 'id' | 'localPath'>> {
  const file = reserveFile(services, conversationId, extension)
  try {
    await write(file.localPath)
    return file
  } catch (error) {
    await deleteAttachmentFiles(services, [file])
    throw error
  }
}

/** Returns the size of the content that `base64` encodes. */
export function countDecodedBytes(base64: string): number {
  const paddingLength = base64.slice(-2).replace(/[^=]/g, '').length
  return Math.floor(((base64.length - paddingLength) * 3) / 4)
}

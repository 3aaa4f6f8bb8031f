import { listAttachmentPaths } from '@/database/attachment-repository'
import { CONVERSATIONS_DIRECTORY, getConversationDirectory } from '@/domain/attachment'

import type { Services } from '../services'

/** Listing a directory blocks the JavaScript thread, so a batch is small and a pause follows it. */
const BATCH_SIZE = 20
const BATCH_PAUSE_MS = 20

async function listReferencedPaths(
  services: Services,
  conversationIds: string[],
): Promise<Set<string>> {
  // Drafts are read first: sending moves their files to messages, and never the reverse.
  const drafts = services.drafts.getState()
  const draftPaths = conversationIds
    .flatMap((conversationId) => drafts[conversationId]?.attachments ?? [])
    .map((attachment) => attachment.localPath)
  const messagePaths = await services.database.read((session) =>
    listAttachmentPaths(session, conversationIds),
  )
  return new Set([...draftPaths, ...messagePaths])
}

async function cleanDirectory(
  services: Services,
  directory: string,
  referencedPaths: ReadonlySet<string>,
): Promise<void> {
  const { fileStorage } = services.dependencies
  const { writtenPaths } = services.attachments
  const paths = (await fileStorage.listDirectory(directory)).map((name) => `${directory}/${name}`)
  const orphanPaths = paths.filter((path) => !referencedPaths.has(path) && !writtenPaths.has(path))
  const isInUse =
    orphanPaths.length < paths.length ||
    [...writtenPaths].some((path) => path.startsWith(`${directory}/`))
  if (!isInUse) return fileStorage.deleteDirectory(directory)
  for (const path of orphanPaths) await fileStorage.deleteFile(path)
}

/**
 * Deletes the files of earlier launches that no message or draft refers to. It visits only the
 * conversations that have a directory, and is safe while the user adds files.
 */
export async function deleteOrphanFiles(services: Services): Promise<void> {
  const { fileStorage, sourceFiles } = services.dependencies
  if (!services.attachments.hasStartedImport) await sourceFiles.deleteAllCopies()

  const conversationIds = await fileStorage.listDirectory(CONVERSATIONS_DIRECTORY)
  for (let start = 0; start < conversationIds.length; start += BATCH_SIZE) {
    const batch = conversationIds.slice(start, start + BATCH_SIZE)
    const referencedPaths = await listReferencedPaths(services, batch)
    for (const conversationId of batch) {
      await cleanDirectory(services, getConversationDirectory(conversationId), referencedPaths)
    }
    await new Promise((resolve) => setTimeout(resolve, BATCH_PAUSE_MS))
  }
}

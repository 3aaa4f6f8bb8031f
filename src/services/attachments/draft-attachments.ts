import type { Attachment } from '@/domain/attachment'
import type { DraftTarget } from '@/domain/conversation'
import { describeError } from '@/domain/error-description'
import { MAX_ATTACHMENT_COUNT } from '@/domain/limits'
import { RefusalError } from '@/domain/refusal-error'
import type { SourceFile } from '@/platform/file-picker'

import { editDraft, saveDraft, selectDraft } from '../drafts'
import type { Services } from '../services'
import { runTask, stopTasks } from '../tasks'
import { deleteAttachmentFiles } from './attachment-files'
import type { FileImport } from './attachment-state'
import { findFileType } from './file-checks'
import { importFile } from './import-file'

function getDraftAttachments(services: Services, target: DraftTarget): Attachment[] {
  return selectDraft(services.drafts.getState(), target).attachments
}

export function selectImports(
  imports: readonly FileImport[],
  conversationId: string,
): FileImport[] {
  return imports.filter((fileImport) => fileImport.conversationId === conversationId)
}

function forgetImport({ attachments }: Services, id: string): void {
  attachments.imports.setState((imports) => imports.filter((item) => item.id !== id), true)
}

export function dismissImportFailures({ attachments }: Services, conversationId: string): void {
  attachments.failures.setState(({ [conversationId]: dismissed, ...failures }) => failures, true)
}

function reportImportFailure(services: Services, fileImport: FileImport, error: unknown): void {
  const { conversationId, fileName } = fileImport
  const text = `“${fileName}” wasn't attached. ${describeError(error)}`
  services.attachments.failures.setState((failures) => ({
    [conversationId]: [...(failures[conversationId] ?? []), text],
  }))
}

async function importIntoDraft(
  services: Services,
  target: DraftTarget,
  source: SourceFile,
  stopSignal: AbortSignal,
): Promise<void> {
  if (stopSignal.aborted) return
  const attachmentCount = getDraftAttachments(services, target).length + 1
  if (attachmentCount > MAX_ATTACHMENT_COUNT) {
    throw new RefusalError(
      `attachmentCount ${attachmentCount} exceeds MAX_ATTACHMENT_COUNT ${MAX_ATTACHMENT_COUNT}`,
      `You can attach up to ${MAX_ATTACHMENT_COUNT} files.`,
    )
  }
  const attachment = await importFile(services, target.conversationId, source)
  if (stopSignal.aborted) return deleteAttachmentFiles(services, [attachment])
  editDraft(services, target, {
    attachments: [...getDraftAttachments(services, target), attachment],
  })
}

/** Runs as a task, so that deleting the conversation stops it and waits for it. */
function attachFile(services: Services, target: DraftTarget, source: SourceFile): Promise<void> {
  const { attachments, dependencies } = services
  const { conversationId } = target
  const id = dependencies.createId()
  const isImage = findFileType(source) === 'image'
  const fileImport = { id, conversationId, fileName: source.fileName, isImage }
  attachments.imports.setState((imports) => [...imports, fileImport], true)

  return runTask(services, { id, conversationId, kind: 'import' }, async (stopSignal) => {
    try {
      await attachments.importMutex.runExclusive(() =>
        importIntoDraft(services, target, source, stopSignal),
      )
    } catch (error) {
      if (!stopSignal.aborted) reportImportFailure(services, fileImport, error)
    }
    forgetImport(services, id)
    // The next launch's cleanup removes a copy that could not be deleted.
    await dependencies.sourceFiles.deleteCopy(source.uri).catch(() => undefined)
    await saveDraft(services, conversationId)
  })
}

/** Adds the files to the draft in order. A file that fails is reported, and the others stay. */
export async function attachFiles(
  services: Services,
  target: DraftTarget,
  sources: readonly SourceFile[],
): Promise<void> {
  services.attachments.hasStartedImport = true
  dismissImportFailures(services, target.conversationId)
  await Promise.all(sources.map((source) => attachFile(services, target, source)))
}

/** Returns how many more files the draft takes, counting the imports in progress. */
export function countFreeSlots(services: Services, target: DraftTarget): number {
  const imports = selectImports(services.attachments.imports.getState(), target.conversationId)
  return MAX_ATTACHMENT_COUNT - getDraftAttachments(services, target).length - imports.length
}

export async function attachPhotos(
  services: Services,
  target: DraftTarget,
): Promise<{ isPermitted: boolean }> {
  const { filePicker } = services.dependencies
  services.attachments.hasStartedImport = true
  const isPermitted = await filePicker.requestPhotoPermission()
  if (isPermitted) {
    // The picker reads a limit of 0 as no limit.
    const selectionLimit = Math.max(1, countFreeSlots(services, target))
    await attachFiles(services, target, await filePicker.pickPhotos(selectionLimit))
  }
  return { isPermitted }
}

export async function attachDocuments(services: Services, target: DraftTarget): Promise<void> {
  services.attachments.hasStartedImport = true
  await attachFiles(services, target, await services.dependencies.filePicker.pickDocuments())
}

export async function cancelImport(services: Services, id: string): Promise<void> {
  forgetImport(services, id)
  await stopTasks(services, (task) => task.id === id)
}

export async function removeAttachment(
  services: Services,
  target: DraftTarget,
  attachment: Attachment,
): Promise<void> {
  const attachments = getDraftAttachments(services, target).filter(({ id }) => id !== attachment.id)
  editDraft(services, target, { attachments })
  await saveDraft(services, target.conversationId)
  await deleteAttachmentFiles(services, [attachment])
}

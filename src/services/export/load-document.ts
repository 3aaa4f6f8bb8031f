import type { Attachment } from '@/domain/attachment'
import type { ExportTarget } from '@/domain/export-target'
import type { FileStorage } from '@/platform/file-storage'

import type { Services } from '../services'
import { buildDocument } from './build-document'
import type { DocumentBlock, ExportDocument, UnresolvedBlock } from './document-model'
import { loadExportSource } from './load-source'

/** The whole document is one string, and Android copies it into a heap of about 200 MB. */
const MAX_EMBEDDED_IMAGE_BYTES = 20 * 1024 * 1024

function createOmissionNote({ fileName }: Attachment, reason: string): DocumentBlock {
  return { type: 'note', tone: 'warning', text: `The image “${fileName}” is left out: ${reason}.` }
}

async function readImage(fileStorage: FileStorage, image: Attachment): Promise<DocumentBlock> {
  try {
    const base64 = await fileStorage.readBase64(image.localPath)
    const caption = image.kind === 'generatedImage' ? 'Generated image' : image.fileName
    return { type: 'image', caption, dataUri: `data:${image.mimeType};base64,${base64}` }
  } catch {
    return createOmissionNote(image, 'its file could not be read')
  }
}

async function resolveAttachments(
  fileStorage: FileStorage,
  blocks: UnresolvedBlock[],
): Promise<DocumentBlock[]> {
  const resolvedBlocks: DocumentBlock[] = []
  let embeddedBytes = 0
  for (const block of blocks) {
    if (block.type !== 'attachment') {
      resolvedBlocks.push(block)
    } else if (block.attachment.kind === 'document') {
      resolvedBlocks.push({ type: 'file', fileName: block.attachment.fileName })
    } else if (embeddedBytes + block.attachment.bytes > MAX_EMBEDDED_IMAGE_BYTES) {
      const reason = `an export holds up to ${MAX_EMBEDDED_IMAGE_BYTES / 1024 / 1024} MB of images`
      resolvedBlocks.push(createOmissionNote(block.attachment, reason))
    } else {
      embeddedBytes += block.attachment.bytes
      resolvedBlocks.push(await readImage(fileStorage, block.attachment))
    }
  }
  return resolvedBlocks
}

export async function loadExportDocument(
  services: Services,
  target: ExportTarget,
): Promise<ExportDocument> {
  const { fileStorage, getTime } = services.dependencies
  const document = buildDocument(await loadExportSource(services, target), target.kind, getTime())
  return { ...document, blocks: await resolveAttachments(fileStorage, document.blocks) }
}

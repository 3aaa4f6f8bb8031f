import { utf8fromString } from '@exodus/bytes/utf8.js'

import { type Attachment, MIME_TYPES } from '@/domain/attachment'
import {
  MAX_DOCUMENT_BYTES,
  MAX_IMAGE_DIMENSION,
  MAX_SOURCE_IMAGE_BYTES,
  MAX_STORED_IMAGE_BYTES,
} from '@/domain/limits'
import { RefusalError } from '@/domain/refusal-error'
import type { SourceFile } from '@/platform/file-picker'

import type { Services } from '../services'
import { countDecodedBytes, writeNewFile } from './attachment-files'
import { assertFileSize, assertPdfContent, decodeTextFile, findFileType } from './file-checks'

async function importImage(
  services: Services,
  conversationId: string,
  source: SourceFile,
): Promise<Attachment> {
  const { sourceFiles, imageConverter, fileStorage } = services.dependencies
  assertFileSize(await sourceFiles.getSize(source.uri), MAX_SOURCE_IMAGE_BYTES, 'An image')
  const { base64, width, height } = await imageConverter
    .convertToJpeg(source, MAX_IMAGE_DIMENSION)
    .catch((error) => {
      throw new RefusalError(
        `convertToJpeg failed: ${error}`,
        "This image couldn't be opened. It may be damaged, or the phone's storage may be full.",
      )
    })
  const bytes = countDecodedBytes(base64)
  assertFileSize(bytes, MAX_STORED_IMAGE_BYTES, 'After resizing, an image')

  const file = await writeNewFile(services, conversationId, 'jpg', (path) =>
    fileStorage.writeBase64(path, base64),
  )
  return {
    ...file,
    kind: 'image',
    fileName: source.fileName,
    mimeType: MIME_TYPES.jpeg,
    bytes,
    width,
    height,
    signature: null,
  }
}

async function importDocument(
  services: Services,
  conversationId: string,
  source: SourceFile,
  type: 'pdf' | 'text',
): Promise<Attachment> {
  const { sourceFiles, fileStorage } = services.dependencies
  assertFileSize(await sourceFiles.getSize(source.uri), MAX_DOCUMENT_BYTES, 'A document')
  const sourceBytes = await sourceFiles.readBytes(source.uri)
  if (type === 'pdf') assertPdfContent(sourceBytes)
  const content = type === 'pdf' ? sourceBytes : utf8fromString(await decodeTextFile(sourceBytes))

  const extension = type === 'pdf' ? 'pdf' : 'txt'
  const file = await writeNewFile(services, conversationId, extension, (path) =>
    fileStorage.writeBytes(path, content),
  )
  return {
    ...file,
    kind: 'document',
    fileName: source.fileName,
    mimeType: MIME_TYPES[type],
    bytes: content.length,
    width: null,
    height: null,
    signature: null,
  }
}

/** Checks `source` and stores it in the conversation's directory: an image as JPEG, text as UTF-8. */
export async function importFile(
  services: Services,
  conversationId: string,
  source: SourceFile,
): Promise<Attachment> {
  const type = findFileType(source)
  if (!type) {
    throw new RefusalError(
      `mimeType ${source.mimeType} and the extension of fileName are unsupported`,
      'You can attach images and PDF, TXT or MD files.',
    )
  }
  return type === 'image'
    ? importImage(services, conversationId, source)
    : importDocument(services, conversationId, source, type)
}

import { utf8toString } from '@exodus/bytes/utf8.js'

import { type Attachment, MIME_TYPES } from '@/domain/attachment'
import type { FileStorage } from '@/platform/file-storage'

/** Resolves to the text of a text document, and to the base64 of any other file. */
export type ContentReader = (attachment: Attachment) => Promise<string>

/** Returns a reader that reads each file once, for the columns of one turn to share. */
export function createContentReader(fileStorage: FileStorage): ContentReader {
  const contents = new Map<string, Promise<string>>()

  async function readContent({ localPath, mimeType }: Attachment): Promise<string> {
    return mimeType === MIME_TYPES.text
      ? utf8toString(await fileStorage.readBytes(localPath))
      : fileStorage.readBase64(localPath)
  }

  return (attachment) => {
    const content = contents.get(attachment.localPath) ?? readContent(attachment)
    contents.set(attachment.localPath, content)
    return content
  }
}

import { Directory, File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'

import { EXPORT_PAGE } from '@/domain/export-page'

const EXPORT_DIRECTORY_NAME = 'exports'

/** Creates temporary files for the share sheet. */
export interface DocumentWriter {
  /** Resolves to the file's URI. */
  printPdf(html: string, fileName: string): Promise<string>
  /** Resolves to the file's URI. */
  writeText(text: string, fileName: string): Promise<string>
  /** Deletes every file that this writer has created. */
  deleteDocuments(): Promise<void>
}

function prepareOutputFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME)
  directory.create({ idempotent: true })
  return new File(directory, fileName)
}

export const deviceDocumentWriter: DocumentWriter = {
  async printPdf(html, fileName) {
    const { width, height, margin } = EXPORT_PAGE
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android's WebView would otherwise apply the system font size to the page.
      textZoom: 100,
    })
    const file = prepareOutputFile(fileName)
    await new File(uri).move(file, { overwrite: true })
    return file.uri
  },
  async writeText(text, fileName) {
    const file = prepareOutputFile(fileName)
    file.create({ overwrite: true })
    file.write(text)
    return file.uri
  },
  async deleteDocuments() {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME)
    if (directory.exists) directory.delete()
  },
}

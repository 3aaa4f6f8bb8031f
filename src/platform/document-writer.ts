import { File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'

/** Creates temporary files for the share sheet. Each method resolves to the file's URI. */
export interface DocumentWriter {
  printPdf(html: string, fileName: string): Promise<string>
  writeText(text: string, fileName: string): Promise<string>
}

export const deviceDocumentWriter: DocumentWriter = {
  async printPdf(html, fileName) {
    const { uri } = await printToFileAsync({ html })
    const file = new File(Paths.cache, fileName)
    await new File(uri).move(file, { overwrite: true })
    return file.uri
  },
  async writeText(text, fileName) {
    const file = new File(Paths.cache, fileName)
    file.write(text)
    return file.uri
  },
}

// Metro serves each dynamic import on demand, which would fail once the preview is offline.
import '@/services/export/write-export-file'

import type { DocumentWriter } from '@/platform/document-writer'

const objectUrls: string[] = []

/** The fragment carries the file name, which `browserShareSheet` reads. */
function createFileUri(content: string, fileName: string): string {
  const objectUrl = URL.createObjectURL(new Blob([content]))
  objectUrls.push(objectUrl)
  return `${objectUrl}#${encodeURIComponent(fileName)}`
}

/** A page cannot print to a file, so the PDF is delivered as the HTML that a phone would print. */
export const browserDocumentWriter: DocumentWriter = {
  printPdf: async (html, fileName) => createFileUri(html, `${fileName}.html`),
  writeText: async (text, fileName) => createFileUri(text, fileName),
  async deleteDocuments() {
    for (const objectUrl of objectUrls.splice(0)) URL.revokeObjectURL(objectUrl)
  },
}

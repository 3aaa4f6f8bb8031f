import { createExportFileName } from '@/domain/export-file-name'
import type { ExportFormat, ExportTarget } from '@/domain/export-target'
import type { SharedFile } from '@/platform/share-sheet'

import type { Services } from '../services'
import { loadExportDocument } from './load-document'
import { renderDocumentHtml } from './render-document-html'
import { renderDocumentMarkdown } from './render-document-markdown'

/** Replaces the previous export, so that the cache never holds more than one. */
export async function writeExportFile(
  services: Services,
  target: ExportTarget,
  format: ExportFormat,
): Promise<SharedFile> {
  const { documentWriter } = services.dependencies
  const document = await loadExportDocument(services, target)
  // Not after sharing: on Android the receiving app may read the file once the sheet has closed.
  await documentWriter.deleteDocuments()
  if (format === 'pdf') {
    const html = await renderDocumentHtml(document)
    const uri = await documentWriter.printPdf(html, createExportFileName(document, 'pdf'))
    return { uri, mimeType: 'application/pdf' }
  }
  const markdown = renderDocumentMarkdown(document)
  const uri = await documentWriter.writeText(markdown, createExportFileName(document, 'md'))
  return { uri, mimeType: 'text/markdown' }
}

import { createExportFileName } from '@/domain/export-file-name'
import type { ExportFormat, ExportTarget } from '@/domain/export-target'
import type { SharedFile } from '@/platform/share-sheet'

import type { Services } from '../services'
import { loadExportDocument } from './load-document'
import { renderDocumentHtml } from './render-document-html'
import { renderDocumentMarkdown } from './render-document-markdown'

const TIME_SLICE_MS = 30

/** Returns a function that lets touches and streams run once `TIME_SLICE_MS` of work has passed. */
function createEventLoopYielder(getTime: () => number): () => Promise<void> {
  let sliceStartAt = getTime()
  return async () => {
    if (getTime() - sliceStartAt < TIME_SLICE_MS) return
    await new Promise((resolve) => setTimeout(resolve, 0))
    sliceStartAt = getTime()
  }
}

/** Replaces the previous export, so that the cache never holds more than one. */
export async function writeExportFile(
  services: Services,
  target: ExportTarget,
  format: ExportFormat,
): Promise<SharedFile> {
  const { documentWriter, getTime } = services.dependencies
  const document = await loadExportDocument(services, target)
  // Not after sharing: on Android the receiving app may read the file once the sheet has closed.
  await documentWriter.deleteDocuments()
  if (format === 'pdf') {
    const html = await renderDocumentHtml(document, createEventLoopYielder(getTime))
    const uri = await documentWriter.printPdf(html, createExportFileName(document, 'pdf'))
    return { uri, mimeType: 'application/pdf' }
  }
  const markdown = renderDocumentMarkdown(document)
  const uri = await documentWriter.writeText(markdown, createExportFileName(document, 'md'))
  return { uri, mimeType: 'text/markdown' }
}

import type { DocumentWriter } from '@/platform/document-writer'
import type { ShareSheet } from '@/platform/share-sheet'

interface SharedItem {
  /** The shared text, or the source of a written document: for a PDF, its HTML. */
  content?: string
  uri?: string
  mimeType?: string
}

export function createMemoryDocuments() {
  const documents = new Map<string, string>()
  const sharedItems: SharedItem[] = []

  async function storeDocument(content: string, fileName: string) {
    const uri = `file:///cache/${fileName}`
    documents.set(uri, content)
    return uri
  }

  const documentWriter: DocumentWriter = {
    printPdf: storeDocument,
    writeText: storeDocument,
    deleteDocuments: async () => documents.clear(),
  }
  const shareSheet: ShareSheet = {
    shareText: async (content) => void sharedItems.push({ content }),
    shareFile: async (file) => void sharedItems.push({ ...file, content: documents.get(file.uri) }),
  }
  return { documents, sharedItems, documentWriter, shareSheet }
}

import { randomUUID } from 'node:crypto'

import type { FilePicker, SourceFile } from '@/platform/file-picker'
import type { ImageConverter } from '@/platform/image-converter'
import type { SourceFiles } from '@/platform/source-files'

export interface TestFile {
  fileName: string
  mimeType?: string
  content: string | Buffer
  /** The size in bytes that the system reports, if it is not that of `content`. */
  size?: number
}

/** The stand-in converter's image format: this description, padded with spaces. */
interface TestImage {
  format: string
  width: number
  height: number
  /** The size of the image after conversion. */
  jpegBytes?: number
}

export function createPhoto(fileName = 'photo.heic', image: Partial<TestImage> = {}): TestFile {
  const content = JSON.stringify({ format: 'heic', width: 4032, height: 3024, ...image })
  return { fileName, mimeType: 'image/heic', content }
}

export function createPdf(fileName = 'report.pdf', byteCount = 2000): TestFile {
  return { fileName, mimeType: 'application/pdf', content: '%PDF-1.7\n'.padEnd(byteCount) }
}

export function decodeTestImage(content: Buffer): TestImage {
  return JSON.parse(content.toString())
}

/** Stand-ins for the pickers and the native image converter. The browser tests run the real one. */
export function createMemoryPickers() {
  const temporaryFiles = new Map<string, TestFile>()
  let selection: TestFile[] = []

  function createSourceFile(file: TestFile): SourceFile {
    const uri = `file:///cache/${randomUUID()}`
    temporaryFiles.set(uri, file)
    return { uri, fileName: file.fileName, mimeType: file.mimeType }
  }

  function readContent(uri: string) {
    const file = temporaryFiles.get(uri)
    if (!file) throw new Error(`no file exists at uri ${uri}`)
    return Buffer.from(file.content)
  }

  const filePicker: FilePicker = {
    requestPhotoPermission: async () => true,
    pickPhotos: async () => selection.map(createSourceFile),
    pickDocuments: async () => selection.map(createSourceFile),
  }
  const sourceFiles: SourceFiles = {
    getSize: async (uri) => temporaryFiles.get(uri)?.size ?? readContent(uri).length,
    readBytes: async (uri) => new Uint8Array(readContent(uri)),
    deleteCopy: async (uri) => void temporaryFiles.delete(uri),
    deleteAllCopies: async () => temporaryFiles.clear(),
  }
  const imageConverter: ImageConverter = {
    async convertToJpeg({ uri }, maxDimension) {
      const { width, height, jpegBytes = 0 } = decodeTestImage(readContent(uri))
      const scale = Math.min(1, maxDimension / Math.max(width, height))
      const size = { width: Math.round(width * scale), height: Math.round(height * scale) }
      const content = JSON.stringify({ format: 'jpeg', ...size }).padEnd(jpegBytes)
      return { ...size, base64: Buffer.from(content).toString('base64') }
    },
    measureImage: async () => ({ width: 1024, height: 1024 }),
  }
  return {
    dependencies: { filePicker, sourceFiles, imageConverter },
    temporaryFiles,
    createSourceFile,
    /** Sets what the user chooses when a picker opens. */
    selectFiles: (...files: TestFile[]) => void (selection = files),
  }
}

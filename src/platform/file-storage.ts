import { Directory, File, Paths } from 'expo-file-system'

/** The app's own files. Every `path` is relative to the document directory. */
export interface FileStorage {
  /** Returns a URI that `Image` can load. It is valid only until the app exits. */
  getUri(path: string): string
  readBase64(path: string): Promise<string>
  readBytes(path: string): Promise<Uint8Array>
  /** Creates missing parent directories. */
  writeBase64(path: string, base64: string): Promise<void>
  /** Creates missing parent directories. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>
  /** Resolves to the names of the entries, or to none if `path` does not exist. */
  listDirectory(path: string): Promise<string[]>
  /** Does nothing if `path` does not exist. */
  deleteFile(path: string): Promise<void>
  /** Does nothing if `path` does not exist. */
  deleteDirectory(path: string): Promise<void>
}

function createFile(path: string): File {
  const file = new File(Paths.document, path)
  file.create({ intermediates: true, overwrite: true })
  return file
}

export const deviceFileStorage: FileStorage = {
  getUri: (path) => new File(Paths.document, path).uri,
  readBase64: (path) => new File(Paths.document, path).base64(),
  readBytes: (path) => new File(Paths.document, path).bytes(),
  async writeBase64(path, base64) {
    createFile(path).write(base64, { encoding: 'base64' })
  },
  async writeBytes(path, bytes) {
    createFile(path).write(bytes)
  },
  async listDirectory(path) {
    const directory = new Directory(Paths.document, path)
    return directory.exists ? directory.list().map((entry) => entry.name) : []
  },
  async deleteFile(path) {
    const file = new File(Paths.document, path)
    if (file.exists) file.delete()
  },
  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path)
    if (directory.exists) directory.delete()
  },
}

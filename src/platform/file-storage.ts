import { Directory, File, Paths } from 'expo-file-system'

/** The app's own files. Every `path` is relative to the document directory. */
export interface FileStorage {
  /** Returns a URI that `Image` can load. It is valid only until the app exits. */
  getUri(path: string): string
  readBase64(path: string): Promise<string>
  /** Creates missing parent directories and resolves to the file's size in bytes. */
  writeBase64(path: string, base64: string): Promise<number>
  /** Does nothing if `path` does not exist. */
  deleteDirectory(path: string): Promise<void>
}

export const deviceFileStorage: FileStorage = {
  getUri: (path) => new File(Paths.document, path).uri,
  readBase64: (path) => new File(Paths.document, path).base64(),
  async writeBase64(path, base64) {
    const file = new File(Paths.document, path)
    file.create({ intermediates: true, overwrite: true })
    file.write(base64, { encoding: 'base64' })
    return file.size
  },
  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path)
    if (directory.exists) directory.delete()
  },
}

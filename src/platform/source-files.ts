import { Directory, File, Paths } from 'expo-file-system'

/** The cache directories into which the pickers and the image converter write. */
const TEMPORARY_DIRECTORY_NAMES = ['ImagePicker', 'DocumentPicker', 'ImageManipulator']

/** Files outside the document directory: picked, dropped or just converted. */
export interface SourceFiles {
  /** Resolves to the size in bytes, without reading the content. */
  getSize(uri: string): Promise<number>
  readBytes(uri: string): Promise<Uint8Array>
  /** Deletes the app's temporary copy. Does nothing to a file that another app owns. */
  deleteCopy(uri: string): Promise<void>
  deleteAllCopies(): Promise<void>
}

export const deviceSourceFiles: SourceFiles = {
  getSize: async (uri) => new File(uri).size,
  readBytes: async (uri) => new File(uri).bytes(),
  async deleteCopy(uri) {
    // Android hands over a dropped file as a `content:` URI of the original.
    if (uri.startsWith('file:')) new File(uri).delete()
  },
  async deleteAllCopies() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name)
      if (directory.exists) directory.delete()
    }
  },
}

import { getDocumentAsync } from 'expo-document-picker'
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker'

/** Some systems know no MIME type for Markdown and report it as a byte stream. */
const DOCUMENT_MIME_TYPES = ['application/pdf', 'text/*', 'application/octet-stream']

/** A file that the user picked or dropped. `SourceFiles` reads it. */
export interface SourceFile {
  uri: string
  fileName: string
  mimeType?: string
}

/** Each picker resolves to an empty list if the user cancels. */
export interface FilePicker {
  requestPhotoPermission(): Promise<boolean>
  pickPhotos(selectionLimit: number): Promise<SourceFile[]>
  pickDocuments(): Promise<SourceFile[]>
}

export const deviceFilePicker: FilePicker = {
  async requestPhotoPermission() {
    return (await requestMediaLibraryPermissionsAsync()).granted
  },
  async pickPhotos(selectionLimit) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit,
      // Any lower quality would compress the photo before the conversion compresses it again.
      quality: 1,
    })
    return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
      uri,
      fileName: fileName ?? 'Photo',
      mimeType: mimeType ?? 'image/*',
    }))
  },
  async pickDocuments() {
    const { assets } = await getDocumentAsync({ type: DOCUMENT_MIME_TYPES, multiple: true })
    return (assets ?? []).map(({ uri, name, mimeType }) => ({ uri, fileName: name, mimeType }))
  },
}

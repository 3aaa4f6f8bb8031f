import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { type Attachment, describeAttachment, isImage } from '@/domain/attachment'

import { FileCard, TILE_SIZE } from './file-card'
import { ImageThumbnail } from './image-thumbnail'

/** A square thumbnail for an image, or a card of the same height for a document. */
export function AttachmentTile({ attachment }: { attachment: Attachment }): ReactElement {
  return isImage(attachment) ? (
    <ImageThumbnail image={attachment} style={styles.thumbnail} />
  ) : (
    <FileCard fileName={attachment.fileName} description={describeAttachment(attachment)} />
  )
}

const styles = StyleSheet.create({
  thumbnail: { height: TILE_SIZE, width: TILE_SIZE },
})

import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { type Attachment, getAspectRatio, isImage } from '@/domain/attachment'
import { spacing } from '@/theme/tokens'

import { AttachmentTile } from './attachment-tile'
import { ImageThumbnail } from './image-thumbnail'

const SINGLE_IMAGE_LENGTH = 200
const GROUPED_IMAGE_SIZE = 88

/** Keeps the image's shape, but crops one that is more than twice as long as it is wide. */
function calculateSingleImageSize(image: Attachment): { width: number; aspectRatio: number } {
  const aspectRatio = Math.min(2, Math.max(0.5, getAspectRatio(image)))
  return { width: SINGLE_IMAGE_LENGTH * Math.min(1, aspectRatio), aspectRatio }
}

/** A prompt's files in the thread: the images, then the documents. */
export function PromptAttachments({ attachments }: { attachments: Attachment[] }): ReactElement {
  const images = attachments.filter(isImage)
  const documents = attachments.filter((attachment) => !isImage(attachment))
  return (
    <>
      {images.length > 0 && (
        <View style={styles.images}>
          {images.map((image) => (
            <ImageThumbnail
              key={image.id}
              image={image}
              style={images.length === 1 ? calculateSingleImageSize(image) : styles.groupedImage}
            />
          ))}
        </View>
      )}
      {documents.map((document) => (
        <AttachmentTile key={document.id} attachment={document} />
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  images: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    justifyContent: 'flex-end',
  },
  groupedImage: { height: GROUPED_IMAGE_SIZE, width: GROUPED_IMAGE_SIZE },
})

import ImageOff from 'lucide-react-native/icons/image-off'
import { type ReactElement, useState } from 'react'
import { Image, Keyboard, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Touchable } from '@/components/ui/touchable'
import type { Attachment } from '@/domain/attachment'
import { useServices } from '@/hooks/use-services'
import { radius } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { ImageViewer } from './image-viewer'

interface ImageThumbnailProps {
  image: Attachment
  /** The content of an image whose file is not written yet. */
  unsavedUri?: string
  /** Sets the size. The image is cropped to fill it. */
  style: StyleProp<ViewStyle>
}

/** A tap opens the full-screen viewer. */
export function ImageThumbnail({ image, unsavedUri, style }: ImageThumbnailProps): ReactElement {
  const { colors } = useTheme()
  const { fileStorage } = useServices().dependencies
  const [isViewerOpen, setIsViewerOpen] = useState(false)
  const [hasFailed, setHasFailed] = useState(false)
  const uri = unsavedUri ?? fileStorage.getUri(image.localPath)
  const frameStyle = [
    styles.frame,
    { backgroundColor: colors.fill, borderColor: colors.separator },
    style,
  ]

  if (hasFailed) {
    return (
      <View
        accessible
        role="img"
        aria-label={`${image.fileName} couldn't be shown`}
        style={frameStyle}
      >
        <Icon glyph={ImageOff} size={20} color="secondary" />
      </View>
    )
  }
  return (
    <>
      <Touchable
        aria-label={`View ${image.fileName}`}
        onPress={() => {
          Keyboard.dismiss()
          setIsViewerOpen(true)
        }}
        style={frameStyle}
      >
        <Image
          aria-hidden
          accessibilityIgnoresInvertColors
          source={{ uri }}
          resizeMethod="resize"
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      {isViewerOpen && (
        <ImageViewer
          image={image}
          uri={uri}
          canShare={unsavedUri === undefined}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    borderRadius: radius.lg,
    borderWidth: StyleSheet.hairlineWidth,
    justifyContent: 'center',
    overflow: 'hidden',
  },
})

import { StatusBar } from 'expo-status-bar'
import type { LucideIcon } from 'lucide-react-native'
import Share from 'lucide-react-native/icons/share'
import X from 'lucide-react-native/icons/x'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import { type ReactElement, useRef, useState } from 'react'
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AppText } from '@/components/ui/app-text'
import { Touchable } from '@/components/ui/touchable'
import { type Attachment, describeAttachment, getAspectRatio } from '@/domain/attachment'
import { describeError } from '@/domain/error-description'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useServices } from '@/hooks/use-services'
import { darkTheme, MAX_CHROME_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '@/theme/tokens'

import { ZoomableImage, type ZoomHandle } from './zoomable-image'

/** The viewer is dark in both themes, as the system's photo viewers are. */
const { colors } = darkTheme

interface ViewerButtonProps {
  label: string
  icon: LucideIcon
  onPress(): void
}

function ViewerButton({ label, icon: Glyph, onPress }: ViewerButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Glyph aria-hidden size={22} color={colors.primary} />
    </Touchable>
  )
}

interface ImageViewerProps {
  image: Attachment
  uri: string
  /** False while the image has no file. */
  canShare: boolean
  onClose(): void
}

/** Covers the screen while it is mounted. */
export function ImageViewer({ image, uri, canShare, onClose }: ImageViewerProps): ReactElement {
  const { shareSheet } = useServices().dependencies
  const { top, bottom, left, right } = useSafeAreaInsets()
  const { width } = useWindowDimensions()
  const zoomRef = useRef<ZoomHandle>(null)
  // A toast would be hidden behind the modal.
  const [errorText, setErrorText] = useState<string | null>(null)
  useAnnouncement(errorText)

  function shareImage(): void {
    setErrorText(null)
    shareSheet
      .shareFile({ uri, mimeType: image.mimeType })
      .catch((error) => setErrorText(describeError(error)))
  }

  const insets = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }
  return (
    <Modal
      aria-label={image.fileName}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView onAccessibilityEscape={onClose} style={[styles.viewer, insets]}>
        <StatusBar style="light" />
        <View style={styles.bar}>
          <ViewerButton label="Close" icon={X} onPress={onClose} />
          <View style={styles.titles}>
            <AppText
              font="medium"
              numberOfLines={1}
              ellipsizeMode="middle"
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              style={styles.title}
            >
              {image.fileName}
            </AppText>
            <AppText
              variant="caption"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              style={styles.subtitle}
            >
              {describeAttachment(image)}
            </AppText>
          </View>
          <ViewerButton label="Zoom" icon={ZoomIn} onPress={() => zoomRef.current?.toggleZoom()} />
          {canShare && <ViewerButton label="Share" icon={Share} onPress={shareImage} />}
        </View>
        {errorText && (
          <AppText variant="compact" role="alert" style={styles.error}>
            {errorText}
          </AppText>
        )}
        <ZoomableImage
          // Rotation starts again from the fitted image.
          key={width}
          ref={zoomRef}
          uri={uri}
          label={image.fileName}
          aspectRatio={getAspectRatio(image)}
        />
      </GestureHandlerRootView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  viewer: { backgroundColor: colors.background, flex: 1 },
  bar: { alignItems: 'center', flexDirection: 'row', padding: spacing.xs },
  button: {
    alignItems: 'center',
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
  },
  titles: { flex: 1, paddingHorizontal: spacing.xs },
  title: { color: colors.primary },
  subtitle: { color: colors.secondary },
  error: { color: colors.danger, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
})

import ImageIcon from 'lucide-react-native/icons/image'
import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { getAspectRatio } from '@/domain/attachment'
import { isPending, type Message } from '@/domain/message'
import { useModelInfo } from '@/hooks/use-model-info'
import { useServices } from '@/hooks/use-services'
import { radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { ImageThumbnail } from './image-thumbnail'

const MAX_IMAGE_WIDTH = 400
const COMPACT_IMAGE_SIZE = 96

interface ReplyImagesProps {
  reply: Message
  /** Small squares, for the overview. */
  isCompact?: boolean
}

function ImagePlaceholder({ isCompact }: { isCompact: boolean }): ReactElement {
  const { colors } = useTheme()
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Making the image"
      style={[
        styles.placeholder,
        isCompact ? styles.compact : styles.full,
        { backgroundColor: colors.fill },
      ]}
    >
      {!isCompact && <Icon glyph={ImageIcon} size={28} color="secondary" />}
      <View style={styles.progress}>
        <ActivityIndicator aria-hidden size="small" color={colors.secondary} />
        {!isCompact && (
          <AppText variant="compact" color="secondary" style={styles.label}>
            Making the image…
          </AppText>
        )}
      </View>
    </View>
  )
}

/** A reply's generated images, or their placeholder while an image model is working. */
export function ReplyImages({ reply, isCompact = false }: ReplyImagesProps): ReactElement | null {
  const model = useModelInfo(reply)
  const unsavedUris = useStore(
    useServices().liveReplies,
    (replies) => replies[reply.id]?.unsavedImageUris,
  )
  // The row of a pending reply can still hold the images that the attempt is replacing.
  if (isPending(reply.status)) {
    return model?.supportsImagesOut ? <ImagePlaceholder isCompact={isCompact} /> : null
  }
  if (reply.attachments.length === 0) return null
  return (
    <View style={styles.images}>
      {reply.attachments.map((image) => (
        <ImageThumbnail
          key={unsavedUris ? `unsaved-${image.id}` : image.id}
          image={image}
          unsavedUri={unsavedUris?.[image.id]}
          style={isCompact ? styles.compact : [styles.full, { aspectRatio: getAspectRatio(image) }]}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  images: { alignItems: 'flex-start', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  full: { aspectRatio: 1, maxWidth: MAX_IMAGE_WIDTH, width: '100%' },
  compact: { height: COMPACT_IMAGE_SIZE, marginBottom: spacing.md, width: COMPACT_IMAGE_SIZE },
  placeholder: {
    alignItems: 'center',
    borderRadius: radius.lg,
    gap: spacing.md,
    justifyContent: 'center',
    padding: spacing.md,
  },
  progress: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  label: { flexShrink: 1 },
})

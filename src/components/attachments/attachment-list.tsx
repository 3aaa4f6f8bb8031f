import X from 'lucide-react-native/icons/x'
import { type ReactElement, type ReactNode, useRef } from 'react'
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Touchable } from '@/components/ui/touchable'
import type { Attachment } from '@/domain/attachment'
import type { FileImport } from '@/services/attachments/attachment-state'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { AttachmentTile } from './attachment-tile'
import { FileCard, TILE_SIZE } from './file-card'

const BADGE_SIZE = 22
/** How far the remove button's target extends past the tile's top and right edges. */
const TARGET_OVERHANG = 18

interface RemovableItemProps {
  fileName: string
  onRemove(): void
  children: ReactNode
}

function RemovableItem({ fileName, onRemove, children }: RemovableItemProps): ReactElement {
  const { colors } = useTheme()
  return (
    <View style={styles.item}>
      {children}
      <Touchable aria-label={`Remove ${fileName}`} onPress={onRemove} style={styles.removeButton}>
        <View style={[styles.badge, { backgroundColor: colors.primary, borderColor: colors.card }]}>
          <Icon glyph={X} size={12} color="inverse" />
        </View>
      </Touchable>
    </View>
  )
}

function ImportTile({
  fileImport: { fileName, isImage },
}: {
  fileImport: FileImport
}): ReactElement {
  const { colors } = useTheme()
  return (
    <View accessible role="progressbar" aria-label={`Attaching ${fileName}`}>
      {isImage ? (
        <View style={[styles.pendingImage, { backgroundColor: colors.fill }]}>
          <ActivityIndicator aria-hidden size="small" color={colors.secondary} />
        </View>
      ) : (
        <FileCard fileName={fileName} description="Attaching…" isBusy />
      )}
    </View>
  )
}

interface AttachmentListProps {
  attachments: Attachment[]
  imports: FileImport[]
  onRemove(attachment: Attachment): void
  onCancel(fileImport: FileImport): void
}

/** The draft's files, then those still being attached, in a row that scrolls to the newest. */
export function AttachmentList(props: AttachmentListProps): ReactElement | null {
  const { attachments, imports, onRemove, onCancel } = props
  const scrollRef = useRef<ScrollView>(null)
  const contentWidthRef = useRef(0)
  if (attachments.length === 0 && imports.length === 0) return null

  function revealAddition(contentWidth: number): void {
    if (contentWidth > contentWidthRef.current) scrollRef.current?.scrollToEnd()
    contentWidthRef.current = contentWidth
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={revealAddition}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {attachments.map((attachment) => (
        <RemovableItem
          key={attachment.id}
          fileName={attachment.fileName}
          onRemove={() => onRemove(attachment)}
        >
          <AttachmentTile attachment={attachment} />
        </RemovableItem>
      ))}
      {imports.map((fileImport) => (
        <RemovableItem
          key={fileImport.id}
          fileName={fileImport.fileName}
          onRemove={() => onCancel(fileImport)}
        >
          <ImportTile fileImport={fileImport} />
        </RemovableItem>
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginTop: -spacing.xs },
  content: { paddingBottom: spacing.xs, paddingLeft: spacing.md },
  item: { paddingRight: TARGET_OVERHANG, paddingTop: TARGET_OVERHANG },
  removeButton: {
    alignItems: 'flex-end',
    height: MIN_TOUCH_SIZE,
    padding: spacing.md - 1,
    position: 'absolute',
    right: 0,
    top: 0,
    width: MIN_TOUCH_SIZE,
  },
  badge: {
    alignItems: 'center',
    borderRadius: radius.full,
    borderWidth: 2,
    height: BADGE_SIZE,
    justifyContent: 'center',
    width: BADGE_SIZE,
  },
  pendingImage: {
    alignItems: 'center',
    borderRadius: radius.lg,
    height: TILE_SIZE,
    justifyContent: 'center',
    width: TILE_SIZE,
  },
})

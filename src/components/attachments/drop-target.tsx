import ImagePlus from 'lucide-react-native/icons/image-plus'
import { type ReactElement, type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import type { DraftTarget } from '@/domain/conversation'
import { MAX_ATTACHMENT_COUNT } from '@/domain/limits'
import { useActionRunner } from '@/hooks/use-action-runner'
import { DropZone } from '@/platform/drop-zone'
import { attachFiles } from '@/services/attachments/draft-attachments'
import { radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

interface DropTargetProps {
  target: DraftTarget
  children: ReactNode
}

function DropOverlay(): ReactElement {
  const { colors } = useTheme()
  return (
    <View style={[styles.overlay, { backgroundColor: colors.card, borderColor: colors.primary }]}>
      <Icon glyph={ImagePlus} size={32} />
      <AppText variant="section" role="alert">
        Drop to attach
      </AppText>
      <AppText variant="compact" color="secondary">
        Up to {MAX_ATTACHMENT_COUNT} files a prompt
      </AppText>
    </View>
  )
}

/** Attaches the files that are dropped anywhere on `children` to the draft. */
export function DropTarget({ target, children }: DropTargetProps): ReactElement {
  const runAction = useActionRunner()
  const [isDragOver, setIsDragOver] = useState(false)
  return (
    <DropZone
      onDragOverChange={setIsDragOver}
      onDrop={(files) => runAction((services) => attachFiles(services, target, files))}
    >
      {children}
      {isDragOver && <DropOverlay />}
    </DropZone>
  )
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    borderRadius: radius.xl,
    borderStyle: 'dashed',
    borderWidth: 2,
    gap: spacing.sm,
    inset: spacing.xs,
    justifyContent: 'center',
    pointerEvents: 'none',
    position: 'absolute',
  },
})

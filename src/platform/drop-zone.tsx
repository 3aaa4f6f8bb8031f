import { DragDropContentView, type DropAsset } from 'expo-drag-drop-content-view'
import { type ReactElement, type ReactNode, useState } from 'react'
import { Dimensions, Platform, StyleSheet, View } from 'react-native'

import type { SourceFile } from './file-picker'

const MIN_TABLET_SCREEN_SIDE = 600

interface DropZoneProps {
  onDragOverChange(isDragOver: boolean): void
  onDrop(files: SourceFile[]): void
  children: ReactNode
}

/** An asset has its content as a URI or as a data URI in `base64`. Dropped text has neither. */
function convertAsset({ uri, base64, fileName = 'Image', type }: DropAsset): SourceFile[] {
  const contentUri = uri ?? base64
  return contentUri ? [{ uri: contentUri, fileName, mimeType: type }] : []
}

/** True on tablets and desktops. A Mac runs the iPad app, so it reports `isPad`. */
function isDragSupported(): boolean {
  const { width, height } = Dimensions.get('screen')
  return (
    Math.min(width, height) >= MIN_TABLET_SCREEN_SIDE || (Platform.OS === 'ios' && Platform.isPad)
  )
}

/** Fills its parent and, except on a phone, takes the files that are dragged from another app. */
export function DropZone({ onDragOverChange, onDrop, children }: DropZoneProps): ReactElement {
  // Read once, because a change would remount `children`.
  const [isEnabled] = useState(isDragSupported)
  if (!isEnabled) return <View style={styles.fill}>{children}</View>
  return (
    <DragDropContentView
      style={styles.fill}
      onEnter={() => onDragOverChange(true)}
      onExit={() => onDragOverChange(false)}
      onDragEnd={() => onDragOverChange(false)}
      onDrop={({ assets }) => onDrop(assets.flatMap(convertAsset))}
    >
      {/*
        On Android the library starts a drag on any touch of a child's tallest leaf, the first one
        in a tie. Its one child therefore begins with an empty leaf that the content covers.
      */}
      <View collapsable={false} style={styles.fill}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
        <View collapsable={false} style={styles.fill}>
          {children}
        </View>
      </View>
    </DragDropContentView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})

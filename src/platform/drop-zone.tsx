import { DragDropContentView, type DropAsset } from 'expo-drag-drop-content-view'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { SourceFile } from './file-picker'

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

/** Fills its parent and takes the files that are dragged onto it from another app. */
export function DropZone({ onDragOverChange, onDrop, children }: DropZoneProps): ReactElement {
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

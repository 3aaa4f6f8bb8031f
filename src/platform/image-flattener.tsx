import { type ReactElement, useRef } from 'react'
import { PixelRatio, StyleSheet, View } from 'react-native'
import Svg, { Image, Rect } from 'react-native-svg'
import { createStore, useStore } from 'zustand'

import type { ImageSize } from '@/domain/attachment'

const FLATTEN_TIMEOUT_MS = 30_000

interface FlattenJob extends ImageSize {
  uri: string
  onFlattened(base64: string): void
}

const jobStore = createStore<FlattenJob | null>(() => null)
let jobCount = 0

/** Draws a PNG over white and resolves to the result's data URI. Calls must not overlap. */
export async function flattenOnWhite(pngBase64: string, size: ImageSize): Promise<string> {
  jobCount += 1
  // Android sends no load event for a URI that is in its bitmap cache, so each URI is unique.
  const uri = `data:image/png;job=${jobCount};base64,${pngBase64}`
  let timer: ReturnType<typeof setTimeout> | undefined
  try {
    const base64 = await new Promise<string>((onFlattened, reject) => {
      const error = new Error(`flattening exceeded FLATTEN_TIMEOUT_MS ${FLATTEN_TIMEOUT_MS}`)
      timer = setTimeout(() => reject(error), FLATTEN_TIMEOUT_MS)
      jobStore.setState({ ...size, uri, onFlattened }, true)
    })
    return `data:image/png;base64,${base64}`
  } finally {
    clearTimeout(timer)
    jobStore.setState(null, true)
  }
}

/**
 * The drawing surface of `flattenOnWhite`. Mount it once, behind the screens: Android loads an SVG
 * image only when its view is drawn.
 */
export function ImageFlattener(): ReactElement | null {
  const job = useStore(jobStore)
  const svgRef = useRef<Svg>(null)
  if (!job) return null
  const { uri, width, height, onFlattened } = job
  // The view needs one device pixel for each image pixel, and at least one point a side.
  const pixelsPerPoint = Math.min(PixelRatio.get(), width, height)
  return (
    <View aria-hidden style={styles.surface}>
      <Svg
        key={uri}
        ref={svgRef}
        width={width / pixelsPerPoint}
        height={height / pixelsPerPoint}
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio="none"
        style={styles.canvas}
      >
        <Rect width={width} height={height} fill="white" />
        <Image
          href={{ uri }}
          width={width}
          height={height}
          onLoad={() => svgRef.current?.toDataURL(onFlattened, { width, height })}
        />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  surface: { height: 1, overflow: 'hidden', pointerEvents: 'none', position: 'absolute', width: 1 },
  canvas: { flexShrink: 0 },
})

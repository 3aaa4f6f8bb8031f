import { type ReactElement, type Ref, useImperativeHandle, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'

import { SPRING } from '@/theme/tokens'

const MAX_SCALE = 6
const TOGGLED_SCALE = 2.5
const ZOOM_SPRING = { ...SPRING, overshootClamping: true }

export interface ZoomHandle {
  toggleZoom(): void
}

interface ZoomableImageProps {
  ref: Ref<ZoomHandle>
  uri: string
  label: string
  aspectRatio: number
}

function clampValue(value: number, min: number, max: number): number {
  'worklet'
  return Math.min(max, Math.max(min, value))
}

/** Returns `offset`, limited so that the scaled image leaves no gap in the viewport. */
function clampOffset(offset: number, imageLength: number, viewportLength: number): number {
  'worklet'
  const maxOffset = Math.max(0, imageLength - viewportLength) / 2
  return clampValue(offset, -maxOffset, maxOffset)
}

/** Fits the image to its parent. A pinch or a double tap zooms, and a drag pans. */
export function ZoomableImage({ ref, uri, label, aspectRatio }: ZoomableImageProps): ReactElement {
  const [viewport, setViewport] = useState({ width: 0, height: 0 })
  const width = Math.min(viewport.width, viewport.height * aspectRatio)
  const height = width / aspectRatio
  const scale = useSharedValue(1)
  const offsetX = useSharedValue(0)
  const offsetY = useSharedValue(0)

  /** Returns the offsets at `nextScale` that keep the viewport's point (`x`, `y`) in position. */
  function calculateOffsets(nextScale: number, x: number, y: number): { x: number; y: number } {
    'worklet'
    const ratio = nextScale / scale.get()
    const nextX = offsetX.get() * ratio + (x - viewport.width / 2) * (1 - ratio)
    const nextY = offsetY.get() * ratio + (y - viewport.height / 2) * (1 - ratio)
    return {
      x: clampOffset(nextX, width * nextScale, viewport.width),
      y: clampOffset(nextY, height * nextScale, viewport.height),
    }
  }

  function toggleZoomAt(x: number, y: number): void {
    'worklet'
    const nextScale = scale.get() > 1 ? 1 : TOGGLED_SCALE
    const offsets = calculateOffsets(nextScale, x, y)
    offsetX.set(withSpring(offsets.x, ZOOM_SPRING))
    offsetY.set(withSpring(offsets.y, ZOOM_SPRING))
    scale.set(withSpring(nextScale, ZOOM_SPRING))
  }

  useImperativeHandle(ref, () => ({
    toggleZoom: () => toggleZoomAt(viewport.width / 2, viewport.height / 2),
  }))

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    'worklet'
    const nextScale = clampValue(scale.get() * scaleChange, 1, MAX_SCALE)
    const offsets = calculateOffsets(nextScale, focalX, focalY)
    offsetX.set(offsets.x)
    offsetY.set(offsets.y)
    scale.set(nextScale)
  })
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet'
      offsetX.set(clampOffset(offsetX.get() + changeX, width * scale.get(), viewport.width))
      offsetY.set(clampOffset(offsetY.get() + changeY, height * scale.get(), viewport.height))
    })
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }, isRecognized) => {
      'worklet'
      if (isRecognized) toggleZoomAt(x, y)
    })
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }))

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        style={styles.viewport}
      >
        <Animated.Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          // Android would otherwise decode only as many pixels as the unzoomed view shows.
          resizeMethod="scale"
          style={[{ width, height }, zoomStyle]}
        />
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  viewport: { alignItems: 'center', flex: 1, justifyContent: 'center', overflow: 'hidden' },
})

import { type ReactElement, type ReactNode, useRef } from 'react'
import { View } from 'react-native'

interface ScrollTargetProps {
  /** Called with this view once it is laid out. Undefined if it is not the target. */
  onReady?(view: View): void
  children: ReactNode
}

export function ScrollTarget({ onReady, children }: ScrollTargetProps): ReactElement {
  const viewRef = useRef<View>(null)
  return (
    <View ref={viewRef} onLayout={onReady && (() => viewRef.current && onReady(viewRef.current))}>
      {children}
    </View>
  )
}

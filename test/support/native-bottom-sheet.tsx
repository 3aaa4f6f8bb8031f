import type { BottomSheetProps } from '@expo/ui/community/bottom-sheet'
import { type Ref, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react'
import { View } from 'react-native'

interface NativeBottomSheetProps extends Omit<BottomSheetProps, 'ref'> {
  ref: Ref<{ close(): void }>
}

/** The platform's sheet: it opens on mount, and reports its dismissal after `close`. */
export default function NativeBottomSheet({ ref, onClose, children }: NativeBottomSheetProps) {
  const [isOpen, setIsOpen] = useState(true)
  useImperativeHandle(ref, () => ({ close: () => setIsOpen(false) }))
  const reportDismissal = useEffectEvent(() => onClose?.())
  useEffect(() => {
    if (!isOpen) reportDismissal()
  }, [isOpen])
  return isOpen ? <View testID="sheet">{children}</View> : null
}

import type { BottomSheetProps } from '@expo/ui/community/bottom-sheet'
import { useEffect, useEffectEvent } from 'react'
import { View } from 'react-native'

/** The platform's sheet: modal while it is open, and it reports its dismissal at index -1. */
export default function NativeBottomSheet({ index, onClose, children }: BottomSheetProps) {
  const isOpen = index !== -1
  const reportDismissal = useEffectEvent(() => onClose?.())
  useEffect(() => {
    if (!isOpen) reportDismissal()
  }, [isOpen])
  return isOpen ? <View testID="sheet">{children}</View> : null
}

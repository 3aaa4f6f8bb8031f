import BottomSheet from '@expo/ui/community/bottom-sheet'
import X from 'lucide-react-native/icons/x'
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useRef,
} from 'react'
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { MAX_CHROME_FONT_SCALE, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { AppText } from './app-text'
import { IconButton } from './icon-button'

/** Android's sheet is never wider, and shows the centre of content that has the window's width. */
const MAX_SHEET_WIDTH = 640
const TALL_SNAP_POINTS = ['88%']
const MAX_FITTED_HEIGHT_RATIO = 0.72
/** The header, the drag handle and the system bars. Android clips a sheet taller than the window. */
const CHROME_HEIGHT = 150

/** Closes the sheet, and calls `afterClose` once it has left the screen. */
type CloseSheet = (afterClose?: () => void) => void

const CloseSheetContext = createContext<CloseSheet>(() => undefined)

/** iOS cannot present a sheet, picker or share sheet until the previous one has left the screen. */
export function useCloseSheet(): CloseSheet {
  return useContext(CloseSheetContext)
}

interface SheetProps {
  title: string
  /** Fills most of the screen, and `children` scroll by themselves. Otherwise it fits `children`. */
  isTall?: boolean
  /** Controls beside the Close button. */
  actions?: ReactNode
  /** Called once the sheet has left the screen. The parent then unmounts it. */
  onClose(): void
  children: ReactNode
}

/** The platform's bottom sheet. It opens when it mounts. */
export function Sheet({ title, isTall, actions, onClose, children }: SheetProps): ReactElement {
  const { colors } = useTheme()
  const { height } = useWindowDimensions()
  const maxContentHeight = Math.min(height * MAX_FITTED_HEIGHT_RATIO, height - CHROME_HEIGHT)
  const sheetRef = useRef<BottomSheet>(null)
  const afterCloseRef = useRef<() => void>(undefined)

  function closeSheet(afterClose?: () => void): void {
    afterCloseRef.current = afterClose
    // Setting `index` to -1 would remove Android's sheet without its animation.
    sheetRef.current?.close()
  }

  useEffect(() => Keyboard.dismiss(), [])

  return (
    <BottomSheet
      ref={sheetRef}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enablePanDownToClose
      backgroundStyle={{ backgroundColor: colors.sheet }}
      onClose={() => {
        onClose()
        afterCloseRef.current?.()
      }}
    >
      <CloseSheetContext value={closeSheet}>
        <View style={[styles.frame, isTall && styles.tall]}>
          <View style={styles.header}>
            <AppText
              variant="heading"
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </AppText>
            {actions}
            <IconButton
              label="Close"
              icon={X}
              size={20}
              color="secondary"
              onPress={() => closeSheet()}
            />
          </View>
          {isTall ? (
            children
          ) : (
            <ScrollView
              nestedScrollEnabled
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              style={{ maxHeight: maxContentHeight }}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
        </View>
      </CloseSheetContext>
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', maxWidth: MAX_SHEET_WIDTH, width: '100%' },
  tall: { height: '100%' },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingBottom: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingBottom: spacing.xl, paddingHorizontal: spacing.lg },
})

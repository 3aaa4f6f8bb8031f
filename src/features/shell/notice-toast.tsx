import { type ReactElement, useEffect } from 'react'
import { AccessibilityInfo, StyleSheet } from 'react-native'
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { AppText } from '@/components/ui/app-text'
import { Touchable } from '@/components/ui/touchable'
import { useServices } from '@/hooks/use-services'
import { dismissNotice } from '@/services/notices'
import { MAX_READING_WIDTH, radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

const NOTICE_DURATION_MS = 6000

export function NoticeToast(): ReactElement | null {
  const services = useServices()
  const notice = useStore(services.notice)
  const { colors } = useTheme()
  const { top } = useSafeAreaInsets()

  useEffect(() => {
    if (!notice) return
    AccessibilityInfo.announceForAccessibility(notice.text)
    const timer = setTimeout(() => dismissNotice(services), NOTICE_DURATION_MS)
    return () => clearTimeout(timer)
  }, [notice, services])

  if (!notice) return null
  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOut}
      style={[styles.overlay, { top: top + spacing.sm }]}
    >
      <Touchable
        accessibilityHint="Dismisses this message"
        onPress={() => dismissNotice(services)}
        style={[styles.toast, { backgroundColor: colors.primary }]}
      >
        <AppText variant="compact" font="medium" color="inverse">
          {notice.text}
        </AppText>
      </Touchable>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    left: spacing.lg,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: spacing.lg,
  },
  toast: {
    borderRadius: radius.lg,
    maxWidth: MAX_READING_WIDTH,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
})

import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router'
import type { ReactElement } from 'react'

import { useTheme } from '@/theme/use-theme'

import { NoticeToast } from './notice-toast'

export function RootStack(): ReactElement {
  const { colors, isDark } = useTheme()
  const baseTheme = isDark ? DarkTheme : DefaultTheme
  const navigationColors = { ...baseTheme.colors, background: colors.background, card: colors.card }
  return (
    <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen
          name="synthesis/[turnId]"
          options={{ presentation: 'modal', animation: 'slide_from_bottom' }}
        />
      </Stack>
      <NoticeToast />
    </ThemeProvider>
  )
}

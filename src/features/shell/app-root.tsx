import { QueryClientProvider } from '@tanstack/react-query'
import { useFonts } from 'expo-font'
import { hideAsync } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { type ReactElement, type ReactNode, useEffect, useState } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'

import { ServicesContext } from '@/hooks/use-services'
import { ImageFlattener } from '@/platform/image-flattener'
import type { Services } from '@/services/services'
import { fontAssets } from '@/theme/font-assets'

import { FailureScreen } from './failure-screen'
import { useFileCleanup } from './use-file-cleanup'

interface AppRootProps {
  loadServices(): Promise<Services>
  children: ReactNode
}

type Startup = { services: Services } | { error: unknown }

/** Holds the splash screen until the fonts and the stored data are ready, or have failed. */
export function AppRoot({ loadServices, children }: AppRootProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets)
  const [startup, setStartup] = useState<Startup | null>(null)
  const [attemptCount, setAttemptCount] = useState(1)
  const isReady = startup !== null && (areFontsLoaded || fontError !== null)

  useEffect(() => {
    loadServices().then(
      (services) => setStartup({ services }),
      (error) => setStartup({ error }),
    )
  }, [loadServices, attemptCount])

  useEffect(() => {
    if (isReady) void hideAsync()
  }, [isReady])

  useFileCleanup(startup && 'services' in startup ? startup.services : null)

  if (!isReady) return null
  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <ImageFlattener />
      {'error' in startup ? (
        <FailureScreen
          title="Juxta couldn't open your data"
          error={startup.error}
          onRetry={() => setAttemptCount(attemptCount + 1)}
        />
      ) : (
        <ServicesContext value={startup.services}>
          <QueryClientProvider client={startup.services.queryClient}>
            <KeyboardProvider>{children}</KeyboardProvider>
          </QueryClientProvider>
        </ServicesContext>
      )}
    </GestureHandlerRootView>
  )
}

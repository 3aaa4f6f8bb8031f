import '@expo/metro-runtime'

import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { I18nManager } from 'react-native'

import { AppRoot } from '@/features/shell/app-root'
import type { AppDependencies } from '@/services/app-dependencies'
import { createServiceLoader } from '@/services/service-loader'

const routes = require.context('./app')

export function registerApp(dependencies: AppDependencies): void {
  void preventAutoHideAsync()
  // Android would mirror the English screens and the column offsets in a right-to-left locale.
  I18nManager.allowRTL(false)
  const loadServices = createServiceLoader(dependencies)
  registerRootComponent(() => (
    <AppRoot loadServices={loadServices}>
      <ExpoRoot context={routes} />
    </AppRoot>
  ))
}

import { Platform } from 'react-native'

import { createDeviceDependencies } from '@/device-dependencies'
import { registerApp } from '@/register-app'
import type { AppDependencies } from '@/services/app-dependencies'

import { addBrowserStandIns } from './browser/browser-dependencies'
import { createFakeProvider } from './fake-provider/fake-provider'
import { isTestKey } from './fake-provider/test-keys'
import { prepareInstall } from './install'

const deviceDependencies = createDeviceDependencies()
const hostDependencies =
  Platform.OS === 'web' ? addBrowserStandIns(deviceDependencies) : deviceDependencies

const dependencies: AppDependencies = {
  ...hostDependencies,
  openSqlConnection: () => prepareInstall(hostDependencies),
  createChatProvider: (providerId, apiKey) =>
    isTestKey(apiKey)
      ? createFakeProvider(providerId, apiKey)
      : hostDependencies.createChatProvider(providerId, apiKey),
}

registerApp(dependencies)

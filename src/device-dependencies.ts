import { fetch } from 'expo/fetch'
import { randomUUID } from 'expo-crypto'

import { deviceAppStateMonitor } from '@/platform/app-state-monitor'
import { deviceDocumentWriter } from '@/platform/document-writer'
import { deviceFilePicker } from '@/platform/file-picker'
import { deviceFileStorage } from '@/platform/file-storage'
import { createImageConverter } from '@/platform/image-converter'
import { deviceKeychain } from '@/platform/keychain'
import { deviceNetworkMonitor } from '@/platform/network-monitor'
import { deviceSettingsStorage } from '@/platform/settings-storage'
import { deviceShareSheet } from '@/platform/share-sheet'
import { deviceSourceFiles } from '@/platform/source-files'
import { openSqlConnection } from '@/platform/sql-connection'
import { deviceSystemSettings } from '@/platform/system-settings'
import { deviceWakeLock } from '@/platform/wake-lock'
import { createChatProvider } from '@/providers/create-chat-provider'
import type { AppDependencies } from '@/services/app-dependencies'

export function createDeviceDependencies(): AppDependencies {
  return {
    openSqlConnection: () => openSqlConnection('juxta.db'),
    keychain: deviceKeychain,
    settingsStorage: deviceSettingsStorage,
    fileStorage: deviceFileStorage,
    filePicker: deviceFilePicker,
    sourceFiles: deviceSourceFiles,
    imageConverter: createImageConverter(deviceSourceFiles),
    documentWriter: deviceDocumentWriter,
    shareSheet: deviceShareSheet,
    systemSettings: deviceSystemSettings,
    networkMonitor: deviceNetworkMonitor,
    appStateMonitor: deviceAppStateMonitor,
    wakeLock: deviceWakeLock,
    getTime: Date.now,
    createId: randomUUID,
    createChatProvider: (providerId, apiKey) => createChatProvider(providerId, apiKey, fetch),
  }
}

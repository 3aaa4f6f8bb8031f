import { randomUUID } from 'node:crypto'

import type { ProviderId } from '@/domain/provider'
import type { ChatRequest } from '@/providers/chat-provider'
import type { AppDependencies } from '@/services/app-dependencies'

import { createFakeProvider } from '../../dev/fake-provider/fake-provider'
import { createMemoryDocuments } from './memory-documents'
import { createMemoryFiles } from './memory-files'
import { createMemoryPickers } from './memory-pickers'
import { openTestConnection } from './sqlite-connection'

export type TestDevice = ReturnType<typeof createTestDevice>

function createMemoryStorage(items: Map<string, string>) {
  return {
    getItem: async (name: string) => items.get(name) ?? null,
    setItem: async (name: string, value: string) => void items.set(name, value),
    deleteItem: async (name: string) => void items.delete(name),
  }
}

function createMonitor() {
  const listeners: ((value: boolean) => void)[] = []
  let currentValue = true
  return {
    subscribe(listener: (value: boolean) => void) {
      listeners.push(listener)
      listener(currentValue)
    },
    setValue(value: boolean) {
      currentValue = value
      for (const listener of listeners) listener(value)
    },
    clearListeners: () => void listeners.splice(0),
  }
}

/** A phone whose storage outlives a launch of the app. Its providers are the fake adapter. */
export function createTestDevice(overrides: Partial<AppDependencies> = {}) {
  const connection = openTestConnection()
  const keychainItems = new Map<string, string>()
  const settingsItems = new Map<string, string>()
  const { files, fileStorage } = createMemoryFiles()
  const { sharedItems, documentWriter, shareSheet } = createMemoryDocuments()
  const { dependencies: pickerDependencies, ...pickerControls } = createMemoryPickers()
  const networkMonitor = createMonitor()
  const appStateMonitor = createMonitor()
  const requests: ChatRequest[] = []
  const { createChatProvider = createFakeProvider } = overrides

  const dependencies: AppDependencies = {
    openSqlConnection: async () => connection,
    keychain: createMemoryStorage(keychainItems),
    settingsStorage: createMemoryStorage(settingsItems),
    fileStorage,
    ...pickerDependencies,
    systemSettings: { openAppPage: async () => undefined },
    documentWriter,
    shareSheet,
    networkMonitor,
    appStateMonitor,
    wakeLock: { setHeld: () => undefined },
    getTime: () => Date.now(),
    createId: randomUUID,
    ...overrides,
    createChatProvider(providerId: ProviderId, apiKey: string) {
      const provider = createChatProvider(providerId, apiKey)
      return {
        ...provider,
        stream(request) {
          requests.push(request)
          return provider.stream(request)
        },
      }
    },
  }

  return {
    dependencies,
    connection,
    keychainItems,
    settingsItems,
    files,
    ...pickerControls,
    sharedItems,
    /** Every streaming request, in the order of sending. */
    requests,
    setOnline: networkMonitor.setValue,
    setForeground: appStateMonitor.setValue,
    clearListeners() {
      networkMonitor.clearListeners()
      appStateMonitor.clearListeners()
    },
    async countRows(tableName: string) {
      const rows = await connection.query(`SELECT count(*) FROM ${tableName}`, [])
      return Number(rows[0]?.[0])
    },
  }
}

import { createImageConverter } from '@/platform/image-converter'
import { createChatProvider } from '@/providers/create-chat-provider'
import type { AppDependencies } from '@/services/app-dependencies'

import { browserDocumentWriter } from './browser-document-writer'
import { browserFileStorage, loadBrowserFiles } from './browser-file-storage'
import { browserShareSheet } from './browser-share-sheet'
import { browserSourceFiles } from './browser-source-files'
import { installBrowserStyles } from './browser-styles'

/** Anthropic answers a browser's cross-origin request only if it carries this header. */
function fetchFromAnthropic(url: string, init: RequestInit): Promise<Response> {
  const headers = new Headers(init.headers)
  headers.set('anthropic-dangerous-direct-browser-access', 'true')
  return fetch(url, { ...init, headers })
}

/** Replaces what a browser lacks. The keychain becomes localStorage, which is not encrypted. */
export function addBrowserStandIns(dependencies: AppDependencies): AppDependencies {
  installBrowserStyles()
  return {
    ...dependencies,
    async openSqlConnection() {
      await loadBrowserFiles()
      return dependencies.openSqlConnection()
    },
    keychain: {
      getItem: async (name) => localStorage.getItem(name),
      setItem: async (name, value) => localStorage.setItem(name, value),
      deleteItem: async (name) => localStorage.removeItem(name),
    },
    fileStorage: browserFileStorage,
    sourceFiles: browserSourceFiles,
    imageConverter: createImageConverter(browserSourceFiles),
    systemSettings: {
      openAppPage: async () => alert('A phone opens its settings for Juxta here.'),
    },
    documentWriter: browserDocumentWriter,
    shareSheet: browserShareSheet,
    createChatProvider: (providerId, apiKey) =>
      providerId === 'anthropic'
        ? createChatProvider(providerId, apiKey, fetchFromAnthropic)
        : dependencies.createChatProvider(providerId, apiKey),
  }
}

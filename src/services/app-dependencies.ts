import type { ProviderId } from '@/domain/provider'
import type { AppStateMonitor } from '@/platform/app-state-monitor'
import type { DocumentWriter } from '@/platform/document-writer'
import type { FilePicker } from '@/platform/file-picker'
import type { FileStorage } from '@/platform/file-storage'
import type { ImageConverter } from '@/platform/image-converter'
import type { Keychain } from '@/platform/keychain'
import type { NetworkMonitor } from '@/platform/network-monitor'
import type { SettingsStorage } from '@/platform/settings-storage'
import type { ShareSheet } from '@/platform/share-sheet'
import type { SourceFiles } from '@/platform/source-files'
import type { SqlConnection } from '@/platform/sql-connection'
import type { SystemSettings } from '@/platform/system-settings'
import type { WakeLock } from '@/platform/wake-lock'
import type { ChatProvider } from '@/providers/chat-provider'

/** Everything that the app takes from outside itself. An entry point supplies it. */
export interface AppDependencies {
  openSqlConnection(): Promise<SqlConnection>
  keychain: Keychain
  settingsStorage: SettingsStorage
  fileStorage: FileStorage
  filePicker: FilePicker
  sourceFiles: SourceFiles
  imageConverter: ImageConverter
  documentWriter: DocumentWriter
  shareSheet: ShareSheet
  systemSettings: SystemSettings
  networkMonitor: NetworkMonitor
  appStateMonitor: AppStateMonitor
  wakeLock: WakeLock
  /** Returns epoch milliseconds. */
  getTime(): number
  createId(): string
  createChatProvider(providerId: ProviderId, apiKey: string): ChatProvider
}

import { notifyManager, QueryClient } from '@tanstack/react-query'
import { Mutex } from 'async-mutex'
import { createStore } from 'zustand/vanilla'

import { openDatabase } from '@/database/database'

import { forgetMissingKeys } from './api-keys'
import type { AppDependencies } from './app-dependencies'
import { createAttachmentState } from './attachments/attachment-state'
import { loadDrafts } from './drafts'
import { recoverInterruptedReplies } from './generation/recovery'
import { loadModels, refreshStaleModels } from './model-catalog'
import { reportError } from './notices'
import type { DeviceState, Notice, Services, Task } from './services'
import { loadSettings } from './settings'

function createQueryClient(): QueryClient {
  // The default, a timer, would deliver a stored reply one frame after its live copy is removed.
  notifyManager.setScheduler(queueMicrotask)
  return new QueryClient({
    defaultOptions: {
      // Queries read the local database, and each write invalidates what it changed.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  })
}

function connectToDevice(services: Services): void {
  const { networkMonitor, appStateMonitor, wakeLock } = services.dependencies
  networkMonitor.subscribe((isOnline) => services.device.setState({ isOnline }))
  appStateMonitor.subscribe((isForeground) => services.device.setState({ isForeground }))
  services.device.subscribe(() => void refreshStaleModels(services))
  services.tasks.subscribe((tasks, previousTasks) => {
    const isBusy = tasks.length > 0
    if (isBusy !== previousTasks.length > 0) wakeLock.setHeld(isBusy)
  })
}

/** Opens the stored data and repairs what an earlier exit left unfinished. */
export async function createServices(dependencies: AppDependencies): Promise<Services> {
  const database = await openDatabase(await dependencies.openSqlConnection())
  const settings = await loadSettings(dependencies)
  const drafts = await loadDrafts(database)
  const services: Services = {
    dependencies,
    database,
    queryClient: createQueryClient(),
    settings: createStore(() => settings),
    settingsMutex: new Mutex(),
    device: createStore<DeviceState>(() => ({
      isOnline: true,
      isForeground: true,
    })),
    tasks: createStore<readonly Task[]>(() => []),
    liveReplies: createStore(() => ({})),
    drafts: createStore(() => drafts),
    attachments: createAttachmentState(),
    synthesisRuns: createStore(() => ({})),
    notice: createStore<Notice | null>(() => null),
  }
  await loadModels(services)
  await recoverInterruptedReplies(services)
  // A locked keychain must not keep the user from reading their history.
  await forgetMissingKeys(services).catch((error) => reportError(services, error))
  connectToDevice(services)
  void refreshStaleModels(services)
  return services
}

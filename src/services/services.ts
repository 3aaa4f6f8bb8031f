import type { QueryClient } from '@tanstack/react-query'
import type { Mutex } from 'async-mutex'
import type { StoreApi } from 'zustand/vanilla'

import type { Database } from '@/database/database'
import type { Draft } from '@/domain/conversation'
import type { Message } from '@/domain/message'
import type { Settings } from '@/domain/settings'

import type { AppDependencies } from './app-dependencies'
import type { AttachmentState } from './attachments/attachment-state'
import type { SynthesisRun } from './synthesis/synthesis-run'

export interface DeviceState {
  isOnline: boolean
  isForeground: boolean
}

/** Work that continues when the user leaves its screen. */
export interface Task {
  id: string
  conversationId: string
  kind: 'reply' | 'synthesis' | 'import'
  stopController: AbortController
  /** Resolves, and never rejects, once the task has stored its result. */
  completion: Promise<void>
}

/** The values of a reply that are newer than its row. */
export interface LiveReply {
  /** Changes up to 20 times a second. */
  content: Pick<Message, 'text' | 'reasoningText'>
  /** Changes about once a second. */
  state: Partial<Message>
  /** Present if the final write failed: repeats that write. */
  retrySave?: () => Promise<void>
  /** Present with `retrySave`: the data URIs of the generated images, keyed by attachment id. */
  unsavedImageUris?: Record<string, string>
}

/** A short message that the app shows above every screen. */
export interface Notice {
  text: string
}

/** The state of a running app. Each use case is a function that takes it as its first parameter. */
export interface Services {
  dependencies: AppDependencies
  database: Database
  queryClient: QueryClient
  settings: StoreApi<Settings>
  settingsMutex: Mutex
  device: StoreApi<DeviceState>
  tasks: StoreApi<readonly Task[]>
  /** Keyed by message id. */
  liveReplies: StoreApi<Record<string, LiveReply>>
  /** Keyed by conversation id. */
  drafts: StoreApi<Record<string, Draft>>
  attachments: AttachmentState
  /** Keyed by turn id. A run outlives the sheet that started it. */
  synthesisRuns: StoreApi<Record<string, SynthesisRun>>
  notice: StoreApi<Notice | null>
}

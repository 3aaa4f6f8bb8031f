import { Mutex } from 'async-mutex'
import { createStore, type StoreApi } from 'zustand/vanilla'

/** A file on its way into a draft. */
export interface FileImport {
  id: string
  conversationId: string
  fileName: string
  isImage: boolean
}

export interface AttachmentState {
  imports: StoreApi<readonly FileImport[]>
  /** Why the latest files were not attached, in users' words. Keyed by conversation id. */
  failures: StoreApi<Record<string, readonly string[]>>
  /** One import runs at a time: a decoded 48 MP photo takes 200 MB. */
  importMutex: Mutex
  /** The paths that this launch wrote. A row may not refer to them yet, so cleanup keeps them. */
  writtenPaths: Set<string>
  /** True once a picker has opened or a file was dropped, after which temporary files are in use. */
  hasStartedImport: boolean
}

export function createAttachmentState(): AttachmentState {
  return {
    imports: createStore<readonly FileImport[]>(() => []),
    failures: createStore(() => ({})),
    importMutex: new Mutex(),
    writtenPaths: new Set(),
    hasStartedImport: false,
  }
}

import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Message } from '@/domain/message'
import type { ModelRef } from '@/domain/model'
import type { Synthesis, SynthesisSections, SynthesisSource } from '@/domain/synthesis'

import type { Services } from '../services'

/** The state of a turn's latest synthesis attempt, until its result is stored or dismissed. */
export type SynthesisRun =
  /** `sectionKey` is the section that the model is writing; null while it reads. */
  | { status: 'running'; sources: SynthesisSource[]; sectionKey: keyof SynthesisSections | null }
  | { status: 'stopped' }
  /** Nothing was sent. `message` is for users. */
  | { status: 'refused'; message: string }
  | {
      status: 'failed'
      model: ModelRef
      failure: Pick<Message, 'errorKind' | 'errorMessage' | 'retryAt'>
    }
  /** The final write failed. `synthesis` is null if the attempt has only usage to store. */
  | { status: 'unsaved'; synthesis: Synthesis | null; message: string; retrySave(): Promise<void> }

type RunStore = StoreApi<Record<string, SynthesisRun>>

const runStores = new WeakMap<Services, RunStore>()

/** Returns the runs, keyed by turn id. They outlive the sheet that started them. */
export function getSynthesisRuns(services: Services): RunStore {
  const store = runStores.get(services) ?? createStore<Record<string, SynthesisRun>>(() => ({}))
  runStores.set(services, store)
  return store
}

export function getSynthesisRun(services: Services, turnId: string): SynthesisRun | undefined {
  return getSynthesisRuns(services).getState()[turnId]
}

/** A null `run` removes the turn's entry. */
export function setSynthesisRun(
  services: Services,
  turnId: string,
  run: SynthesisRun | null,
): void {
  getSynthesisRuns(services).setState(
    ({ [turnId]: replacedRun, ...runs }) => (run ? { ...runs, [turnId]: run } : runs),
    true,
  )
}

/** Forgets an outcome that the user has seen. A running or unsaved attempt remains. */
export function dismissSynthesisRun(services: Services, turnId: string): void {
  const status = getSynthesisRun(services, turnId)?.status
  if (status !== 'running' && status !== 'unsaved') setSynthesisRun(services, turnId, null)
}

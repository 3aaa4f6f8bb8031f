import type { ModelRef } from '@/domain/model'
import type { FailureDetails } from '@/domain/request-error'
import type { Synthesis, SynthesisSections, SynthesisSource } from '@/domain/synthesis'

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
      failure: FailureDetails
    }
  /** The final write failed. `synthesis` is null if the attempt has only usage to store. */
  | { status: 'unsaved'; synthesis: Synthesis | null; message: string; retrySave(): Promise<void> }

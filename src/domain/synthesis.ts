import type { Cost } from './cost'
import type { ModelRef } from './model'

export const MIN_SOURCE_COUNT = 2

export interface SynthesisSections {
  consensus: string
  disagreements: string
  uniqueClaims: string
  questionable: string
}

/** An answer as the synthesis model saw it. */
export interface SynthesisSource extends ModelRef {
  /** The letter that replaced the model's name. */
  label: string
  messageId: string
  attemptId: string | null
}

export interface Synthesis extends ModelRef, SynthesisSections, Cost {
  id: string
  conversationId: string
  promptGroupId: string
  /** In column order. */
  sources: SynthesisSource[]
  /** True if the reply was not the requested JSON, so that `consensus` holds all of it. */
  isUnstructured: boolean
  inputTokens: number
  outputTokens: number
  createdAt: number
}

const CHARACTERS_PER_TOKEN = 4

/** What a provider reported. A field that it did not report is absent. */
export interface ReportedUsage {
  /** Includes `cachedInputTokens`, `cacheWriteTokens` and `imageInputTokens`. */
  inputTokens?: number
  /** Includes `reasoningTokens` and `imageOutputTokens`. */
  outputTokens?: number
  cachedInputTokens?: number
  cacheWriteTokens?: number
  imageInputTokens?: number
  reasoningTokens?: number
  imageOutputTokens?: number
  /** The billed amount, for a model that is priced by the image. */
  billedNanoUsd?: number
}

export interface TokenUsage extends ReportedUsage {
  inputTokens: number
  outputTokens: number
  isUsageEstimated: boolean
}

export function estimateTokenCount(characterCount: number): number {
  return Math.ceil(characterCount / CHARACTERS_PER_TOKEN)
}

interface UsageEvidence {
  reportedUsage: ReportedUsage
  inputCharacterCount: number
  outputCharacterCount: number
  /** False if the request ended before the provider's end event. */
  isComplete: boolean
}

/** Fills the counts that the provider did not report, or had not finished reporting, by estimate. */
export function resolveTokenUsage(evidence: UsageEvidence): TokenUsage {
  const { inputTokens, outputTokens } = evidence.reportedUsage
  const isOutputFinal = evidence.isComplete && outputTokens !== undefined
  return {
    ...evidence.reportedUsage,
    inputTokens: inputTokens ?? estimateTokenCount(evidence.inputCharacterCount),
    outputTokens: isOutputFinal
      ? outputTokens
      : Math.max(outputTokens ?? 0, estimateTokenCount(evidence.outputCharacterCount)),
    isUsageEstimated: inputTokens === undefined || !isOutputFinal,
  }
}

import type { Attachment } from './attachment'
import type { Draft } from './conversation'
import { calculateCost, type Cost, type TokenPrice } from './cost'
import type { ModelInfo } from './model'
import { estimateTokenCount } from './token-usage'

const TOKENS_PER_IMAGE = 1500
/** Providers bill a PDF by the page. This assumes 100 KB and 2,000 tokens a page. */
const PDF_BYTES_PER_TOKEN = 50

/** What is known of one column's next request before the prompt is typed. */
export interface EstimateBasis {
  model: ModelInfo
  price: TokenPrice | null
  historyTokens: number
  usualOutputTokens: number
}

export interface ReplyEstimate extends Cost {
  model: ModelInfo
  inputTokens: number
  outputTokens: number
}

function estimateAttachmentTokens({ kind, mimeType, bytes }: Attachment): number {
  if (kind !== 'document') return TOKENS_PER_IMAGE
  return mimeType === 'application/pdf'
    ? Math.ceil(bytes / PDF_BYTES_PER_TOKEN)
    : estimateTokenCount(bytes)
}

export function estimateReply(basis: EstimateBasis, draft: Draft): ReplyEstimate {
  const promptTokens = draft.attachments.reduce(
    (sum, attachment) => sum + estimateAttachmentTokens(attachment),
    estimateTokenCount(draft.text.length + draft.instructions.length),
  )
  const tokens = {
    inputTokens: basis.historyTokens + promptTokens,
    outputTokens: basis.usualOutputTokens,
  }
  const costNanoUsd = basis.price && calculateCost(tokens, basis.price)
  return { model: basis.model, ...tokens, costNanoUsd, isUsageEstimated: true }
}

import type { Cost } from './cost'
import type { ModelRef } from './model'

export interface UsageRecord extends ModelRef, Cost {
  attemptId: string
  /** Null once the conversation is deleted. */
  conversationId: string | null
  kind: 'chat' | 'synthesis'
  inputTokens: number
  outputTokens: number
  at: number
}

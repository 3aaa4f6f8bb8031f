import type { Conversation } from './conversation'
import type { Cost } from './cost'
import type { ProviderId } from './provider'

/** The values that a row of the conversation list shows. */
export interface ConversationSummary extends Pick<
  Conversation,
  'id' | 'title' | 'mode' | 'updatedAt'
> {
  /** The provider of each thread, in column order. */
  providerIds: ProviderId[]
  totalCost: Cost
}

/** The sort key of the conversation list. */
export type ConversationCursor = Pick<Conversation, 'updatedAt' | 'id'>

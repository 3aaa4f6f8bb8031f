import type { Attachment } from './attachment'
import type { Message } from './message'
import type { ModelRef } from './model'

export type ConversationMode = 'single' | 'compare'

export interface Conversation {
  id: string
  title: string
  mode: ConversationMode
  /** The system prompt of every thread; empty for none. */
  instructions: string
  createdAt: number
  updatedAt: number
}

/** One column of a comparison, or the only thread of a single chat, with its current model. */
export interface Thread extends ModelRef {
  id: string
  conversationId: string
  position: number
}

/** One prompt and its replies. `id` is the `promptGroupId` of their messages. */
export interface Turn {
  id: string
  conversationId: string
  position: number
  preferredMessageId: string | null
}

/** One thread's part of a turn. */
export interface Exchange {
  turn: Turn
  prompt: Message
  reply: Message
}

/** The unsent content of a composer. */
export interface Draft {
  conversationId: string
  /** The mode of the conversation that sending will create; null if the conversation exists. */
  newConversationMode: ConversationMode | null
  text: string
  /** The instructions of a conversation that does not exist yet. */
  instructions: string
  attachments: Attachment[]
}

export type DraftTarget = Pick<Draft, 'conversationId' | 'newConversationMode'>

export function isDraftEmpty(draft: Draft): boolean {
  return draft.text === '' && draft.instructions === '' && draft.attachments.length === 0
}

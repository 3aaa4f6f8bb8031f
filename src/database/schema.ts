import {
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core'

import type { Attachment } from '@/domain/attachment'
import type { ConversationMode } from '@/domain/conversation'
import type { PriceEntry, TokenPrice } from '@/domain/cost'
import type { FinishReason, Message, MessageStatus } from '@/domain/message'
import type { JsonMode, ReasoningMode } from '@/domain/model'
import type { ProviderId } from '@/domain/provider'
import type { RequestErrorKind } from '@/domain/request-error'
import type { SynthesisSource } from '@/domain/synthesis'
import type { UsageRecord } from '@/domain/usage-record'

// Timestamps are epoch milliseconds. Money is an integer in nano-USD, null for an unknown price.

const modelColumns = {
  providerId: text().$type<ProviderId>().notNull(),
  modelId: text().notNull(),
}

const costColumns = {
  costNanoUsd: integer(),
  isUsageEstimated: integer({ mode: 'boolean' }).notNull().default(false),
}

const CASCADE = { onDelete: 'cascade' } as const

export const models = sqliteTable(
  'models',
  {
    ...modelColumns,
    position: integer().notNull(),
    displayName: text().notNull(),
    supportsImagesIn: integer({ mode: 'boolean' }).notNull(),
    supportsImagesOut: integer({ mode: 'boolean' }).notNull(),
    supportsPdfIn: integer({ mode: 'boolean' }).notNull(),
    isImageOnly: integer({ mode: 'boolean' }).notNull(),
    jsonMode: text().$type<JsonMode>().notNull(),
    reasoningMode: text().$type<ReasoningMode>().notNull(),
    maxOutputTokens: integer(),
    listedPrice: text({ mode: 'json' }).$type<TokenPrice>(),
  },
  (table) => [primaryKey({ columns: [table.providerId, table.modelId] })],
)

/** The user's edits. They reference no model row, so a model refresh leaves them alone. */
export const userPrices = sqliteTable(
  'user_prices',
  { ...modelColumns, inputPerMTok: real().notNull(), outputPerMTok: real().notNull() },
  (table) => [primaryKey({ columns: [table.providerId, table.modelId] })],
)

export const conversations = sqliteTable(
  'conversations',
  {
    id: text().primaryKey(),
    mode: text().$type<ConversationMode>().notNull(),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
    title: text().notNull(),
    /** `title` after `normalizeSearchText`. */
    searchText: text().notNull(),
    instructions: text().notNull().default(''),
  },
  (table) => [index('conversations_by_update').on(table.updatedAt, table.id)],
)

const conversationColumn = {
  conversationId: text()
    .notNull()
    .references(() => conversations.id, CASCADE),
}

export const threads = sqliteTable(
  'threads',
  {
    id: text().primaryKey(),
    ...conversationColumn,
    ...modelColumns,
    position: integer().notNull(),
  },
  (table) => [uniqueIndex('threads_by_conversation').on(table.conversationId, table.position)],
)

export const turns = sqliteTable(
  'turns',
  {
    id: text().primaryKey(),
    ...conversationColumn,
    position: integer().notNull(),
    preferredMessageId: text(),
  },
  (table) => [
    uniqueIndex('turns_by_conversation').on(table.conversationId, table.position),
    index('turns_by_preference').on(table.preferredMessageId),
  ],
)

const turnColumn = {
  promptGroupId: text()
    .notNull()
    .references(() => turns.id, CASCADE),
}

export const messages = sqliteTable(
  'messages',
  {
    id: text().primaryKey(),
    threadId: text()
      .notNull()
      .references(() => threads.id, CASCADE),
    ...turnColumn,
    role: text().$type<Message['role']>().notNull(),
    ...modelColumns,
    status: text().$type<MessageStatus>().notNull(),
    attemptId: text(),
    finishReason: text().$type<FinishReason>(),
    errorKind: text().$type<RequestErrorKind>(),
    errorMessage: text(),
    retryAt: integer(),
    inputTokens: integer(),
    outputTokens: integer(),
    cachedInputTokens: integer(),
    reasoningTokens: integer(),
    imageOutputTokens: integer(),
    ...costColumns,
    price: text({ mode: 'json' }).$type<PriceEntry>(),
    firstTokenMs: integer(),
    reasoningMs: integer(),
    durationMs: integer(),
    omittedFileCount: integer().notNull().default(0),
    createdAt: integer().notNull(),
    // Long values come last: SQLite reads through a row's earlier columns to reach a later one.
    /** `text` after `normalizeSearchText`; empty in all but the first copy of a prompt. */
    searchText: text().notNull().default(''),
    text: text().notNull().default(''),
    reasoningText: text().notNull().default(''),
    signature: text(),
    /** While a Retry or Regenerate is pending: the earlier reply, which returns if no answer comes. */
    replacedReply: text({ mode: 'json' }).$type<Message>(),
  },
  (table) => [
    uniqueIndex('messages_by_turn').on(table.promptGroupId, table.threadId, table.role),
    index('messages_by_thread').on(table.threadId),
    index('messages_by_status').on(table.status),
  ],
)

export const attachments = sqliteTable(
  'attachments',
  {
    id: text().notNull(),
    messageId: text()
      .notNull()
      .references(() => messages.id, CASCADE),
    position: integer().notNull(),
    kind: text().$type<Attachment['kind']>().notNull(),
    fileName: text().notNull(),
    localPath: text().notNull(),
    mimeType: text().notNull(),
    bytes: integer().notNull(),
    width: integer(),
    height: integer(),
    signature: text(),
  },
  // The copies of a Compare prompt share each attachment's `id` and file.
  (table) => [primaryKey({ columns: [table.messageId, table.id] })],
)

export const syntheses = sqliteTable(
  'syntheses',
  {
    id: text().primaryKey(),
    ...conversationColumn,
    ...turnColumn,
    ...modelColumns,
    inputTokens: integer().notNull(),
    outputTokens: integer().notNull(),
    ...costColumns,
    isUnstructured: integer({ mode: 'boolean' }).notNull(),
    createdAt: integer().notNull(),
    sources: text({ mode: 'json' }).$type<SynthesisSource[]>().notNull(),
    consensus: text().notNull(),
    disagreements: text().notNull(),
    uniqueClaims: text().notNull(),
    questionable: text().notNull(),
  },
  (table) => [
    uniqueIndex('syntheses_by_turn').on(table.promptGroupId),
    index('syntheses_by_conversation').on(table.conversationId),
  ],
)

export const usageRecords = sqliteTable(
  'usage_records',
  {
    id: integer().primaryKey(),
    attemptId: text().notNull().unique(),
    conversationId: text().references(() => conversations.id, { onDelete: 'set null' }),
    kind: text().$type<UsageRecord['kind']>().notNull(),
    ...modelColumns,
    inputTokens: integer().notNull(),
    outputTokens: integer().notNull(),
    ...costColumns,
    at: integer().notNull(),
  },
  (table) => [
    index('usage_by_time').on(table.at),
    index('usage_by_conversation').on(table.conversationId),
    index('usage_by_model').on(table.providerId, table.modelId),
  ],
)

/** A draft can precede its conversation, so `conversationId` is not a foreign key. */
export const drafts = sqliteTable('drafts', {
  conversationId: text().primaryKey(),
  newConversationMode: text().$type<ConversationMode>(),
  text: text().notNull(),
  instructions: text().notNull(),
  attachments: text({ mode: 'json' }).$type<Attachment[]>().notNull(),
})

import type { Attachment } from '@/domain/attachment'
import type { ProviderId } from '@/domain/provider'

/** Text that the user typed, which is never read as Markdown. */
export interface UserTextBlock {
  type: 'userText'
  label: string
  text: string
}

/** The heading of one answer or synthesis. */
export interface BylineBlock {
  type: 'byline'
  /** Null for a synthesis. */
  providerId: ProviderId | null
  name: string
  badge: string | null
  /** The provider, tokens, time and cost. */
  detail: string
}

export interface NoteBlock {
  type: 'note'
  tone: 'neutral' | 'warning' | 'danger'
  text: string
}

/** The first column holds names and the others hold figures. */
export interface TableBlock {
  type: 'table'
  header: string[]
  rows: string[][]
  /** Null if there is only one row. */
  total: string[] | null
}

export interface ImageBlock {
  type: 'image'
  caption: string
  dataUri: string
}

export interface DocumentQuote {
  /** Null if the quote is credited to none of the answers. */
  providerId: ProviderId | null
  modelName: string
  text: string
  /** Null for a verified quote. */
  warning: string | null
}

export interface DocumentStatement {
  /** One line of Markdown. */
  source: string
  /** One entry for each source answer: its provider if it has a verified quote, otherwise null. */
  cells: (ProviderId | null)[]
  quotes: DocumentQuote[]
}

export interface ClaimBlock {
  type: 'claim'
  statement: DocumentStatement
  /** The sides of a disagreement. */
  positions: DocumentStatement[]
}

/** Every string is plain text, except a `source`, which is Markdown. */
export type DocumentBlock =
  | UserTextBlock
  | BylineBlock
  | NoteBlock
  | TableBlock
  | ImageBlock
  | ClaimBlock
  | { type: 'heading'; level: 2 | 4; text: string }
  | { type: 'divider'; text: string }
  | { type: 'file'; fileName: string }
  | { type: 'markdown'; source: string }

/** A block of a document whose attachments are not read from storage yet. */
export type UnresolvedBlock = DocumentBlock | { type: 'attachment'; attachment: Attachment }

/** The content of an export, independent of its format. */
export interface ExportDocument<Block = DocumentBlock> {
  title: string
  /** `title` as the first page shows it. */
  headline: string
  /** The kind of document, above the title. */
  category: string
  /** The part of the file name that follows the title. */
  qualifier: string | null
  /** The dates and the size of the conversation, under the title. */
  summary: string
  exportedAt: number
  blocks: Block[]
}

/** The content of an export: a Single chat or a whole comparison, one column, or one synthesis. */
export type ExportTarget =
  | { kind: 'conversation'; conversationId: string }
  | { kind: 'thread'; threadId: string }
  | { kind: 'synthesis'; turnId: string }

export type ExportFormat = 'pdf' | 'markdown'

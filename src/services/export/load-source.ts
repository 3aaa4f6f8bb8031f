import { findConversation, findThread, listThreads } from '@/database/conversation-repository'
import type { Session } from '@/database/database'
import { listThreadExchanges, listTurnExchanges } from '@/database/message-repository'
import { findSynthesis, listSyntheses } from '@/database/synthesis-repository'
import { sumConversationCost } from '@/database/usage-repository'
import type { Conversation, Exchange, Thread, Turn } from '@/domain/conversation'
import type { Cost } from '@/domain/cost'
import type { ExportTarget } from '@/domain/export-target'
import type { Message } from '@/domain/message'
import type { ModelInfo } from '@/domain/model'
import { RefusalError } from '@/domain/refusal-error'
import type { Synthesis } from '@/domain/synthesis'

import { loadModels } from '../model-catalog'
import type { LiveReply, Services } from '../services'

/** One prompt with the replies of the exported threads, in column order. */
export interface SourceTurn {
  turn: Turn
  prompt: Message
  replies: Message[]
  synthesis: Synthesis | undefined
}

/** The stored data of one export. */
export interface ExportSource {
  conversation: Conversation
  threads: Thread[]
  turns: SourceTurn[]
  /** The cost of the whole conversation, with retries and regenerations. */
  recordedCost: Cost
  models: ModelInfo[]
}

interface TargetRows {
  conversationId: string
  threads: Thread[]
  exchanges: Exchange[]
  syntheses: Synthesis[]
}

function requireRow<Row>(row: Row | undefined, target: ExportTarget): Row {
  if (row) return row
  throw new RefusalError(
    `target ${JSON.stringify(target)} does not exist`,
    'There is nothing to export. It may have been deleted.',
  )
}

async function readTargetRows(session: Session, target: ExportTarget): Promise<TargetRows> {
  switch (target.kind) {
    case 'conversation': {
      const { conversationId } = target
      const threads = await listThreads(session, conversationId)
      const exchanges: Exchange[][] = []
      for (const thread of threads) exchanges.push(await listThreadExchanges(session, thread))
      const syntheses = await listSyntheses(session, conversationId)
      return { conversationId, threads, exchanges: exchanges.flat(), syntheses }
    }
    case 'thread': {
      const thread = requireRow(await findThread(session, target.threadId), target)
      const exchanges = await listThreadExchanges(session, thread)
      return { conversationId: thread.conversationId, threads: [thread], exchanges, syntheses: [] }
    }
    case 'synthesis': {
      const synthesis = requireRow(await findSynthesis(session, target.turnId), target)
      const { conversationId } = synthesis
      const threads = await listThreads(session, conversationId)
      const exchanges = await listTurnExchanges(session, target.turnId)
      return { conversationId, threads, exchanges, syntheses: [synthesis] }
    }
  }
}

function applyLiveReply(reply: Message, liveReply: LiveReply | undefined): Message {
  const currentReply = { ...reply, ...liveReply?.state, ...liveReply?.content }
  // The row of a queued reply can still hold the answer that Regenerate is replacing.
  return currentReply.status === 'queued'
    ? { ...currentReply, text: '', attachments: [] }
    : currentReply
}

function groupByTurn(
  { exchanges, syntheses }: TargetRows,
  liveReplies: Record<string, LiveReply>,
): SourceTurn[] {
  const synthesesByTurnId = new Map(syntheses.map((row) => [row.promptGroupId, row]))
  const turnsById = new Map<string, SourceTurn>()
  for (const { turn, prompt, reply } of exchanges) {
    const synthesis = synthesesByTurnId.get(turn.id)
    const sourceTurn = turnsById.get(turn.id) ?? { turn, prompt, replies: [], synthesis }
    sourceTurn.replies.push(applyLiveReply(reply, liveReplies[reply.id]))
    turnsById.set(turn.id, sourceTurn)
  }
  return [...turnsById.values()]
}

/** A reply that is still streaming has the text that is on the screen. */
export async function loadExportSource(
  services: Services,
  target: ExportTarget,
): Promise<ExportSource> {
  const models = await loadModels(services)
  return services.database.read(async (session) => {
    const rows = await readTargetRows(session, target)
    const { conversationId, threads } = rows
    const conversation = requireRow(await findConversation(session, conversationId), target)
    const turns = groupByTurn(rows, services.liveReplies.getState())
    const recordedCost = await sumConversationCost(session, conversationId)
    return { conversation, threads, turns, recordedCost, models }
  })
}

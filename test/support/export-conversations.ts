import { insertConversation, insertTurn } from '@/database/conversation-repository'
import { insertMessages, replaceAttachments } from '@/database/message-repository'
import { upsertSynthesis } from '@/database/synthesis-repository'
import type { Attachment } from '@/domain/attachment'
import type { Message } from '@/domain/message'
import type { Synthesis } from '@/domain/synthesis'
import type { Services } from '@/services/services'

export const CONVERSATION_ID = 'conversation'

const MODELS = [
  { providerId: 'openai', modelId: 'gpt-6.2-sol' },
  { providerId: 'anthropic', modelId: 'claude-sonnet-5-6' },
] as const

const FIGURES = { inputTokens: 1000, outputTokens: 2000, costNanoUsd: 7_000_000 }

export interface TurnFixture {
  prompt?: string
  attachments?: Attachment[]
  /** One reply for each thread: OpenAI's, then Anthropic's in a comparison. */
  replies: Partial<Message>[]
  preferredIndex?: number
  synthesis?: Partial<Synthesis>
}

export interface ConversationFixture {
  title?: string
  instructions?: string
  turns: TurnFixture[]
}

export function createAttachment(values: Partial<Attachment> = {}): Attachment {
  const fileName = values.fileName ?? 'photo.jpg'
  return {
    id: fileName,
    kind: 'image',
    fileName,
    localPath: `conversations/${CONVERSATION_ID}/${fileName}`,
    mimeType: 'image/jpeg',
    bytes: 5,
    width: 4,
    height: 3,
    signature: null,
    ...values,
  }
}

/** Stores `CONVERSATION_ID`. Its threads are `thread-<index>` and its turns `turn-<index>`. */
export function storeConversationFixture(
  { database, dependencies }: Services,
  { title = 'Moons', instructions = '', turns }: ConversationFixture,
) {
  const conversationId = CONVERSATION_ID
  const createdAt = dependencies.getTime()
  const threads = MODELS.slice(0, turns[0]?.replies.length).map((model, position) => ({
    ...model,
    id: `thread-${position}`,
    conversationId,
    position,
  }))
  const mode = threads.length > 1 ? 'compare' : 'single'

  return database.write(async (session) => {
    await insertConversation(
      session,
      { id: conversationId, title, mode, instructions, createdAt, updatedAt: createdAt },
      threads,
    )
    for (const [position, turn] of turns.entries()) {
      const promptGroupId = `turn-${position}`
      const sources = threads.map(({ providerId, modelId }, index) => {
        const messageId = `reply-${position}-${index}`
        return { providerId, modelId, label: 'AB'.charAt(index), messageId, attemptId: messageId }
      })
      const preferredMessageId = sources[turn.preferredIndex ?? -1]?.messageId ?? null
      await insertTurn(session, { id: promptGroupId, conversationId, position, preferredMessageId })

      for (const [index, { providerId, modelId, messageId, attemptId }] of sources.entries()) {
        const promptId = `prompt-${position}-${index}`
        const { attachments = [], ...reply } = turn.replies[index] ?? {}
        const row = {
          providerId,
          modelId,
          promptGroupId,
          createdAt,
          threadId: `thread-${index}`,
          status: 'done' as const,
        }
        await insertMessages(session, [
          { ...row, id: promptId, role: 'user', text: turn.prompt ?? 'Name a moon' },
          {
            ...row,
            ...FIGURES,
            id: messageId,
            attemptId,
            role: 'assistant',
            text: 'Io',
            durationMs: 1500,
            ...reply,
          },
        ])
        const copies = (turn.attachments ?? []).map((file) => ({ ...file, id: promptId + file.id }))
        await replaceAttachments(session, promptId, copies)
        await replaceAttachments(session, messageId, attachments)
      }

      if (!turn.synthesis) continue
      await upsertSynthesis(session, {
        ...MODELS[1],
        ...FIGURES,
        id: `synthesis-${position}`,
        conversationId,
        promptGroupId,
        sources,
        consensus: '',
        disagreements: '',
        uniqueClaims: '',
        questionable: '',
        isUnstructured: false,
        isUsageEstimated: false,
        createdAt,
        ...turn.synthesis,
      })
    }
  })
}

import type { Database } from '@/database/database'
import { deleteDraft, listDrafts, upsertDraft } from '@/database/draft-repository'
import {
  type ConversationMode,
  type Draft,
  type DraftTarget,
  isDraftEmpty,
} from '@/domain/conversation'

import { reportError } from './notices'
import type { Services } from './services'

const NO_CONTENT = { text: '', instructions: '', attachments: [] }

export async function loadDrafts(database: Database): Promise<Record<string, Draft>> {
  const drafts = await database.read(listDrafts)
  return Object.fromEntries(drafts.map((draft) => [draft.conversationId, draft]))
}

export function selectDraft(drafts: Record<string, Draft>, target: DraftTarget): Draft {
  // `target` comes last: an edit made just as the first prompt was stored has an outdated mode.
  const { conversationId, newConversationMode } = target
  return { ...NO_CONTENT, ...drafts[conversationId], conversationId, newConversationMode }
}

/** Returns the id for a new conversation's route: that of an unsent draft if there is one. */
export function getNewConversationId(services: Services, mode: ConversationMode): string {
  const drafts = Object.values(services.drafts.getState())
  const unsentDraft = drafts.find((draft) => draft.newConversationMode === mode)
  return unsentDraft?.conversationId ?? services.dependencies.createId()
}

/** Removes the draft from memory. The caller deletes its row in its own transaction. */
export function forgetDraft(services: Services, conversationId: string): void {
  services.drafts.setState(({ [conversationId]: forgotten, ...drafts }) => drafts, true)
}

/** Changes the draft in memory. `saveDraft` stores it. */
export function editDraft(
  services: Services,
  target: DraftTarget,
  changes: Partial<Pick<Draft, 'text' | 'instructions' | 'attachments'>>,
): void {
  const draft = { ...selectDraft(services.drafts.getState(), target), ...changes }
  if (isDraftEmpty(draft)) forgetDraft(services, target.conversationId)
  else services.drafts.setState({ [target.conversationId]: draft })
}

/** Makes the draft's row equal to the draft in memory, and shows a notice if that fails. */
export async function saveDraft(services: Services, conversationId: string): Promise<void> {
  try {
    await services.database.write((session) => {
      const draft = services.drafts.getState()[conversationId]
      return draft ? upsertDraft(session, draft) : deleteDraft(session, conversationId)
    })
  } catch (error) {
    reportError(services, error)
  }
}

import type { ReactElement } from 'react'

import type { Conversation, DraftTarget } from '@/domain/conversation'
import { assertWithinPromptLimit } from '@/domain/prompt-rules'
import { useDraft } from '@/hooks/use-draft'
import { useServices } from '@/hooks/use-services'
import { saveInstructions } from '@/services/conversations'
import { editDraft } from '@/services/drafts'

import { TextEditSheet } from './text-edit-sheet'

interface InstructionsSheetProps {
  target: DraftTarget
  /** Undefined until the first prompt is sent; the draft holds the instructions until then. */
  conversation: Conversation | undefined
  onClose(): void
}

export function InstructionsSheet({
  target,
  conversation,
  onClose,
}: InstructionsSheetProps): ReactElement {
  const services = useServices()
  const draft = useDraft(target)

  async function storeInstructions(typedText: string): Promise<void> {
    const instructions = typedText.trim()
    assertWithinPromptLimit(instructions)
    if (conversation) await saveInstructions(services, conversation.id, instructions)
    else editDraft(services, target, { instructions })
  }

  return (
    <TextEditSheet
      title="Instructions"
      fieldLabel="Instructions for this conversation"
      placeholder="For example: answer briefly, in metric units."
      hint="Every model in this conversation gets these with each prompt."
      isMultiline
      initialText={(conversation ?? draft).instructions}
      onSave={storeInstructions}
      onClose={onClose}
    />
  )
}

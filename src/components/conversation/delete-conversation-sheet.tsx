import type { ReactElement } from 'react'

import { ConfirmationSheet } from '@/components/ui/confirmation-sheet'
import type { Conversation } from '@/domain/conversation'
import { useActionRunner } from '@/hooks/use-action-runner'
import { deleteConversation } from '@/services/conversations'

interface DeleteConversationSheetProps {
  conversation: Pick<Conversation, 'id' | 'title'>
  /** Called when the user confirms, before the deletion starts. */
  onConfirm?(): void
  onClose(): void
}

export function DeleteConversationSheet({
  conversation,
  onConfirm,
  onClose,
}: DeleteConversationSheetProps): ReactElement {
  const runAction = useActionRunner()
  return (
    <ConfirmationSheet
      title="Delete this conversation?"
      message={`“${conversation.title}” and its files will be removed from this phone. Your usage totals stay the same.`}
      confirmLabel="Delete conversation"
      isDestructive
      onConfirm={() => {
        onConfirm?.()
        runAction((services) => deleteConversation(services, conversation.id))
      }}
      onClose={onClose}
    />
  )
}

import Pencil from 'lucide-react-native/icons/pencil'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import Trash from 'lucide-react-native/icons/trash'
import { type ReactElement, useState } from 'react'

import { ExportMenuButton } from '@/components/export/export-menu-button'
import { useExportMenu } from '@/components/export/use-export-menu'
import type { ListRowProps } from '@/components/ui/list-row'
import { MenuSheet } from '@/components/ui/menu-sheet'
import { navigateBack } from '@/components/ui/stack-header'
import type { Conversation, DraftTarget } from '@/domain/conversation'
import { MAX_TITLE_LENGTH } from '@/domain/limits'
import { useServices } from '@/hooks/use-services'
import { renameConversation } from '@/services/conversations'

import { DeleteConversationSheet } from './delete-conversation-sheet'
import { InstructionsSheet } from './instructions-sheet'
import { TextEditSheet } from './text-edit-sheet'

interface ConversationMenuProps {
  target: DraftTarget
  /** Undefined until the first prompt is sent. */
  conversation: Conversation | undefined
}

/** The header's overflow button and the sheets that it leads to. */
export function ConversationMenu({ target, conversation }: ConversationMenuProps): ReactElement {
  const services = useServices()
  const [sheet, setSheet] = useState<'menu' | 'instructions' | 'rename' | 'delete' | null>(null)
  const closeSheet = (): void => setSheet(null)
  const { exportItems, isExporting } = useExportMenu({
    kind: 'conversation',
    conversationId: target.conversationId,
  })

  const instructionsItem = {
    label: 'Instructions',
    icon: ScrollText,
    onPress: () => setSheet('instructions'),
  }
  const items: ListRowProps[] = conversation
    ? [
        ...exportItems,
        instructionsItem,
        { label: 'Rename', icon: Pencil, onPress: () => setSheet('rename') },
        { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => setSheet('delete') },
      ]
    : [instructionsItem]

  return (
    <>
      <ExportMenuButton
        label="Conversation menu"
        isExporting={isExporting}
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && <MenuSheet title="Conversation" items={items} onClose={closeSheet} />}
      {sheet === 'instructions' && (
        <InstructionsSheet target={target} conversation={conversation} onClose={closeSheet} />
      )}
      {sheet === 'rename' && conversation && (
        <TextEditSheet
          title="Rename"
          fieldLabel="Title"
          hint={`Up to ${MAX_TITLE_LENGTH} characters.`}
          initialText={conversation.title}
          onSave={(title) => renameConversation(services, conversation.id, title)}
          onClose={closeSheet}
        />
      )}
      {sheet === 'delete' && conversation && (
        <DeleteConversationSheet
          conversation={conversation}
          onConfirm={navigateBack}
          onClose={closeSheet}
        />
      )}
    </>
  )
}

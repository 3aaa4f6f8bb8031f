import Columns3 from 'lucide-react-native/icons/columns-3'
import KeyRound from 'lucide-react-native/icons/key-round'
import MessageSquare from 'lucide-react-native/icons/message-square'
import type { ReactElement } from 'react'

import type { ListRowProps } from '@/components/ui/list-row'
import { MenuSheet } from '@/components/ui/menu-sheet'
import { openSettings } from '@/hooks/settings-route'
import { useNewConversation } from '@/hooks/use-new-conversation'

const SETTINGS_ITEM: ListRowProps = {
  label: 'Add a provider in Settings',
  icon: KeyRound,
  value: '',
  onPress: openSettings,
}

export function NewConversationMenu({ onClose }: { onClose(): void }): ReactElement {
  const { canStart, startConversation } = useNewConversation()
  const modeItems: ListRowProps[] = [
    {
      label: 'New Compare',
      icon: Columns3,
      description: canStart.compare ? 'Ask every provider at once' : 'Compare needs two providers',
      disabled: !canStart.compare,
      onPress: () => startConversation('compare'),
    },
    {
      label: 'New Single',
      icon: MessageSquare,
      description: canStart.single ? 'Chat with one model' : 'Single needs one provider',
      disabled: !canStart.single,
      onPress: () => startConversation('single'),
    },
  ]
  const items = canStart.compare ? modeItems : [...modeItems, SETTINGS_ITEM]
  return <MenuSheet title="New conversation" items={items} onClose={onClose} />
}

import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import CircleStop from 'lucide-react-native/icons/circle-stop'
import { type ReactElement, useState } from 'react'

import { ExportMenuButton } from '@/components/export/export-menu-button'
import { useExportMenu } from '@/components/export/use-export-menu'
import type { ListRowProps } from '@/components/ui/list-row'
import { MenuSheet } from '@/components/ui/menu-sheet'
import type { Thread } from '@/domain/conversation'
import { isPending, type Message } from '@/domain/message'
import { PROVIDER_NAMES } from '@/domain/provider'
import { useActionRunner } from '@/hooks/use-action-runner'
import { stopReply } from '@/services/generation/submit-prompt'

interface ColumnMenuProps {
  thread: Thread
  latestReply: Message
  onChooseModel(): void
}

export function ColumnMenu({ thread, latestReply, onChooseModel }: ColumnMenuProps): ReactElement {
  const runAction = useActionRunner()
  const [isOpen, setIsOpen] = useState(false)
  const { exportItems, isExporting } = useExportMenu({ kind: 'thread', threadId: thread.id })
  const providerName = PROVIDER_NAMES[thread.providerId]

  const stopItem = {
    label: 'Stop this answer',
    icon: CircleStop,
    onPress: () => runAction((services) => stopReply(services, latestReply.id)),
  }
  const items: ListRowProps[] = [
    ...(isPending(latestReply.status) ? [stopItem] : []),
    { label: 'Change model', icon: ArrowLeftRight, onPress: onChooseModel },
    ...exportItems,
  ]
  return (
    <>
      <ExportMenuButton
        label={`${providerName} column menu`}
        isExporting={isExporting}
        size={18}
        color="secondary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title={providerName} items={items} onClose={() => setIsOpen(false)} />}
    </>
  )
}

import FileText from 'lucide-react-native/icons/file-text'
import Images from 'lucide-react-native/icons/images'
import Plus from 'lucide-react-native/icons/plus'
import { type ReactElement, useState } from 'react'

import { ConfirmationSheet } from '@/components/ui/confirmation-sheet'
import { IconButton } from '@/components/ui/icon-button'
import { MenuSheet } from '@/components/ui/menu-sheet'
import { formatFileSize } from '@/domain/attachment'
import type { DraftTarget } from '@/domain/conversation'
import { MAX_ATTACHMENT_COUNT, MAX_DOCUMENT_BYTES } from '@/domain/limits'
import { useActionRunner } from '@/hooks/use-action-runner'
import { useServices } from '@/hooks/use-services'
import {
  attachDocuments,
  attachPhotos,
  countFreeSlots,
} from '@/services/attachments/draft-attachments'
import { showNotice } from '@/services/notices'

export function AttachButton({ target }: { target: DraftTarget }): ReactElement {
  const services = useServices()
  const runAction = useActionRunner()
  const [openSheet, setOpenSheet] = useState<'menu' | 'permission' | null>(null)
  const closeSheet = (): void => setOpenSheet(null)

  function openMenu(): void {
    if (countFreeSlots(services, target) > 0) setOpenSheet('menu')
    else showNotice(services, `You can attach up to ${MAX_ATTACHMENT_COUNT} files.`)
  }

  async function choosePhotos(): Promise<void> {
    const { isPermitted } = await attachPhotos(services, target)
    if (!isPermitted) setOpenSheet('permission')
  }

  return (
    <>
      <IconButton label="Attach" icon={Plus} color="secondary" onPress={openMenu} />
      {openSheet === 'menu' && (
        <MenuSheet
          title="Attach"
          onClose={closeSheet}
          items={[
            {
              label: 'Photos',
              icon: Images,
              description: 'Resized, and sent without their location',
              onPress: () => runAction(choosePhotos),
            },
            {
              label: 'Documents',
              icon: FileText,
              description: `PDF, TXT or MD, up to ${formatFileSize(MAX_DOCUMENT_BYTES)}`,
              onPress: () => runAction(() => attachDocuments(services, target)),
            },
          ]}
        />
      )}
      {openSheet === 'permission' && (
        <ConfirmationSheet
          title="Juxta can't see your photos"
          message="To attach a photo, allow photo access in your phone's settings. You can attach documents without it."
          confirmLabel="Open phone settings"
          onConfirm={() => runAction(() => services.dependencies.systemSettings.openAppPage())}
          onClose={closeSheet}
        />
      )}
    </>
  )
}

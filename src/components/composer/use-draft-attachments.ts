import { useStore } from 'zustand'
import { useShallow } from 'zustand/shallow'

import type { Draft } from '@/domain/conversation'
import { findModel, type ModelRef } from '@/domain/model'
import { useModels } from '@/hooks/use-models'
import { useServices } from '@/hooks/use-services'
import type { FileImport } from '@/services/attachments/attachment-state'
import {
  type AttachmentWarning,
  findAttachmentWarning,
} from '@/services/attachments/attachment-warnings'
import { selectImports } from '@/services/attachments/draft-attachments'

interface DraftAttachments {
  imports: FileImport[]
  warning: AttachmentWarning | null
}

export function useDraftAttachments(
  draft: Draft,
  recipients: readonly ModelRef[],
): DraftAttachments {
  const models = useModels()
  const imports = useStore(
    useServices().attachments.imports,
    useShallow((allImports) => selectImports(allImports, draft.conversationId)),
  )
  const recipientModels = recipients.flatMap((ref) => findModel(models, ref) ?? [])
  return { imports, warning: findAttachmentWarning(draft, recipientModels) }
}

import type { ReactElement } from 'react'

import { ModelPickerSheet } from '@/components/model-picker/model-picker-sheet'
import type { Thread } from '@/domain/conversation'
import { useActionRunner } from '@/hooks/use-action-runner'
import { changeThreadModel } from '@/services/conversations'

/** A column keeps its provider, so its picker offers only that provider's models. */
export function ThreadModelPicker({
  thread,
  onClose,
}: {
  thread: Thread
  onClose(): void
}): ReactElement {
  const runAction = useActionRunner()
  return (
    <ModelPickerSheet
      providerIds={[thread.providerId]}
      selectedModel={thread}
      onSelect={(model) => runAction((services) => changeThreadModel(services, thread, model))}
      onClose={onClose}
    />
  )
}

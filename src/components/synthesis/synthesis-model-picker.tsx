import type { ReactElement } from 'react'

import { ModelPickerSheet } from '@/components/model-picker/model-picker-sheet'
import type { ModelRef } from '@/domain/model'
import { listUsableProviderIds } from '@/domain/settings'
import { useSettings } from '@/hooks/use-settings'

interface SynthesisModelPickerProps {
  selectedModel: ModelRef | null
  onSelect(model: ModelRef): void
  onClose(): void
}

/** Offers the text models of every usable provider. */
export function SynthesisModelPicker(props: SynthesisModelPickerProps): ReactElement | null {
  const [firstProviderId, ...otherProviderIds] = listUsableProviderIds(useSettings())
  if (!firstProviderId) return null
  return (
    <ModelPickerSheet {...props} isTextOnly providerIds={[firstProviderId, ...otherProviderIds]} />
  )
}

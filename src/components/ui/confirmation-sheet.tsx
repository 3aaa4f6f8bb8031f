import type { ReactElement } from 'react'

import { AppText } from './app-text'
import { Button } from './button'
import { Sheet, useCloseSheet } from './sheet'

interface ChoiceProps {
  confirmLabel: string
  isDestructive?: boolean
  /** Runs after the sheet has closed. */
  onConfirm(): void
}

interface ConfirmationSheetProps extends ChoiceProps {
  title: string
  message: string
  onClose(): void
}

function ChoiceButtons({ confirmLabel, isDestructive, onConfirm }: ChoiceProps): ReactElement {
  const closeSheet = useCloseSheet()
  return (
    <>
      <Button
        label={confirmLabel}
        size="large"
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => closeSheet(onConfirm)}
      />
      <Button label="Cancel" size="large" variant="secondary" onPress={() => closeSheet()} />
    </>
  )
}

export function ConfirmationSheet({
  title,
  message,
  onClose,
  ...choice
}: ConfirmationSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="secondary">{message}</AppText>
      <ChoiceButtons {...choice} />
    </Sheet>
  )
}

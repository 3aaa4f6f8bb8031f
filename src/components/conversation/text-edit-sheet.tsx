import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { StyleSheet } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { Sheet, useCloseSheet } from '@/components/ui/sheet'
import { TextField } from '@/components/ui/text-field'
import { describeError } from '@/domain/error-description'
import { useActionRunner } from '@/hooks/use-action-runner'

interface TextEditFormProps {
  fieldLabel: string
  text: string
  onChangeText(text: string): void
  hint: string
  placeholder?: string
  isMultiline?: boolean
  /** Its rejection is shown beside the field, and the sheet stays open. */
  onSave(text: string): Promise<void>
}

function TextEditForm(props: TextEditFormProps): ReactElement {
  const closeSheet = useCloseSheet()
  const save = useMutation({
    mutationFn: () => props.onSave(props.text),
    onSuccess: () => closeSheet(),
  })
  return (
    <>
      <TextField
        label={props.fieldLabel}
        surface="card"
        autoFocus
        multiline={props.isMultiline}
        placeholder={props.placeholder}
        value={props.text}
        onChangeText={props.onChangeText}
        onSubmitEditing={props.isMultiline ? undefined : () => save.mutate()}
        errorText={save.error ? describeError(save.error) : undefined}
        style={props.isMultiline && styles.multiline}
      />
      <AppText variant="caption" color="secondary">
        {props.hint}
      </AppText>
      <Button label="Save" size="large" isLoading={save.isPending} onPress={() => save.mutate()} />
    </>
  )
}

interface TextEditSheetProps extends Omit<TextEditFormProps, 'text' | 'onChangeText'> {
  title: string
  initialText: string
  onClose(): void
}

/** Dismissing the sheet cancels a one-line edit, but saves a multiline one, which took long to type. */
export function TextEditSheet({
  title,
  initialText,
  onClose,
  ...formProps
}: TextEditSheetProps): ReactElement {
  const runAction = useActionRunner()
  const [text, setText] = useState(initialText)

  function handleClose(): void {
    if (formProps.isMultiline && text !== initialText) runAction(() => formProps.onSave(text))
    onClose()
  }

  return (
    <Sheet title={title} onClose={handleClose}>
      <TextEditForm {...formProps} text={text} onChangeText={setText} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  multiline: { maxHeight: 140, minHeight: 96, textAlignVertical: 'top' },
})

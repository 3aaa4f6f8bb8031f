import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { StyleSheet } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { Sheet, useCloseSheet } from '@/components/ui/sheet'
import { TextField } from '@/components/ui/text-field'
import { describeError } from '@/domain/error-description'

interface TextEditFormProps {
  fieldLabel: string
  initialText: string
  hint: string
  placeholder?: string
  isMultiline?: boolean
  /** Its rejection is shown beside the field, and the sheet stays open. */
  onSave(text: string): Promise<void>
}

function TextEditForm(props: TextEditFormProps): ReactElement {
  const closeSheet = useCloseSheet()
  const [text, setText] = useState(props.initialText)
  const save = useMutation({ mutationFn: () => props.onSave(text), onSuccess: () => closeSheet() })
  return (
    <>
      <TextField
        label={props.fieldLabel}
        surface="card"
        autoFocus
        multiline={props.isMultiline}
        placeholder={props.placeholder}
        value={text}
        onChangeText={setText}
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

export function TextEditSheet({
  title,
  onClose,
  ...formProps
}: TextEditFormProps & { title: string; onClose(): void }): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <TextEditForm {...formProps} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  multiline: { maxHeight: 140, minHeight: 96, textAlignVertical: 'top' },
})

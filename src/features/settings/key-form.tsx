import KeyRound from 'lucide-react-native/icons/key-round'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet'
import { TextField } from '@/components/ui/text-field'
import { useIsOnline } from '@/hooks/use-is-online'
import { spacing } from '@/theme/tokens'

import type { KeyFormState } from './use-key-form'

/** Stands for a saved key of any length. The key itself is never read into the interface. */
const SAVED_KEY_MASK = '•'.repeat(20)

interface KeyFormProps {
  providerName: string
  hasSavedKey: boolean
  form: KeyFormState
}

export function KeyForm({ providerName, hasSavedKey, form }: KeyFormProps): ReactElement {
  const { typedKey, pendingAction, feedback, changeTypedKey, runAction } = form
  const isOnline = useIsOnline()
  const [isFocused, setIsFocused] = useState(false)
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false)
  const hasTypedKey = typedKey !== ''
  const isBusy = pendingAction !== null
  const savedKeyPlaceholder = isFocused ? 'Paste a new key' : SAVED_KEY_MASK

  return (
    <View style={styles.form}>
      <TextField
        label={`${providerName} API key`}
        accessibilityHint={hasSavedKey ? 'A key is saved. Type to replace it.' : undefined}
        placeholder={hasSavedKey ? savedKeyPlaceholder : 'Paste your API key'}
        icon={KeyRound}
        value={typedKey}
        errorText={feedback?.isError ? feedback.text : undefined}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        importantForAutofill="no"
        returnKeyType="done"
        onChangeText={changeTypedKey}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onSubmitEditing={() => hasTypedKey && runAction('save')}
      />
      {feedback?.isError === false && (
        <AppText variant="compact" color="secondary">
          {feedback.text}
        </AppText>
      )}
      <View style={styles.buttons}>
        <Button
          label="Save"
          aria-label={`Save ${providerName} key`}
          disabled={pendingAction !== 'save' && (isBusy || !hasTypedKey)}
          isLoading={pendingAction === 'save'}
          onPress={() => runAction('save')}
          style={styles.button}
        />
        <Button
          label="Test"
          aria-label={`Test ${providerName} key`}
          variant="secondary"
          disabled={
            pendingAction !== 'test' && (isBusy || !isOnline || !(hasTypedKey || hasSavedKey))
          }
          isLoading={pendingAction === 'test'}
          onPress={() => runAction('test')}
          style={styles.button}
        />
        <Button
          label="Delete"
          aria-label={`Delete ${providerName} key`}
          variant="danger"
          disabled={isBusy || !hasSavedKey}
          onPress={() => setIsConfirmingDeletion(true)}
          style={styles.button}
        />
      </View>
      {isConfirmingDeletion && (
        <ConfirmationSheet
          title={`Delete your ${providerName} key?`}
          message={`It will be removed from this phone's keychain. It stays valid at ${providerName}, and your conversations stay here.`}
          confirmLabel="Delete key"
          isDestructive
          onConfirm={() => runAction('delete')}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '30%', paddingHorizontal: spacing.sm },
})

import { useState } from 'react'
import { Keyboard } from 'react-native'

import { describeError } from '@/domain/error-description'
import type { ProviderId } from '@/domain/provider'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useServices } from '@/hooks/use-services'
import { deleteApiKey, saveApiKey, testApiKey } from '@/services/api-keys'

type KeyAction = 'save' | 'test' | 'delete'

interface Feedback {
  text: string
  isError: boolean
}

export interface KeyFormState {
  typedKey: string
  pendingAction: KeyAction | null
  feedback: Feedback | null
  changeTypedKey(typedKey: string): void
  runAction(action: KeyAction): void
}

const ACTIONS = {
  save: { operation: saveApiKey, successText: 'Key saved.' },
  test: { operation: testApiKey, successText: 'The key works. The model list is up to date.' },
  delete: { operation: deleteApiKey, successText: 'Key deleted.' },
}

/** Uses component state, because `useMutation` would keep the typed key in the mutation cache. */
export function useKeyForm(providerId: ProviderId): KeyFormState {
  const services = useServices()
  const [typedKey, setTypedKey] = useState('')
  const [pendingAction, setPendingAction] = useState<KeyAction | null>(null)
  const [feedback, setFeedback] = useState<Feedback | null>(null)
  // `TextField` announces an error.
  useAnnouncement(feedback?.isError ? null : feedback?.text)

  function finishAction(result: Feedback): void {
    setPendingAction(null)
    setFeedback(result)
  }

  function clearStoredKey(): void {
    setTypedKey('')
    Keyboard.dismiss()
  }

  function runAction(action: KeyAction): void {
    if (pendingAction) return
    const { operation, successText } = ACTIONS[action]
    setPendingAction(action)
    setFeedback(null)
    operation(services, providerId, typedKey, clearStoredKey).then(
      () => finishAction({ text: successText, isError: false }),
      (error) => finishAction({ text: describeError(error), isError: true }),
    )
  }

  function changeTypedKey(text: string): void {
    setTypedKey(text)
    setFeedback(null)
  }

  return { typedKey, pendingAction, feedback, changeTypedKey, runAction }
}

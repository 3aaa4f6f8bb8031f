import KeyRound from 'lucide-react-native/icons/key-round'
import type { ReactElement } from 'react'

import { Button } from '@/components/ui/button'
import { StateView } from '@/components/ui/state-view'
import { openSettings } from '@/hooks/settings-route'

export function ProviderNeededState({ title }: { title: string }): ReactElement {
  return (
    <StateView
      icon={KeyRound}
      title={title}
      message="Add a key, or turn a provider on, in Settings."
    >
      <Button label="Open Settings" onPress={openSettings} />
    </StateView>
  )
}

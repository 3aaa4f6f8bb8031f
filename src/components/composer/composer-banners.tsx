import KeyRound from 'lucide-react-native/icons/key-round'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'

import { Banner } from '@/components/ui/banner'
import { TextButton } from '@/components/ui/text-button'
import { openSettings } from '@/hooks/settings-route'

interface ComposerBannersProps {
  isOnline: boolean
  hasRecipient: boolean
}

/** Says why sending is blocked. */
export function ComposerBanners({ isOnline, hasRecipient }: ComposerBannersProps): ReactElement {
  return (
    <>
      {!isOnline && <Banner icon={WifiOff} text="You're offline. Your draft is kept." />}
      {!hasRecipient && (
        <Banner icon={KeyRound} text="Sending needs a provider that is on and has a working key.">
          <TextButton label="Settings" onPress={openSettings} />
        </Banner>
      )}
    </>
  )
}

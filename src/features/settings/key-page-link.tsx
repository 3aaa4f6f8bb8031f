import ExternalLink from 'lucide-react-native/icons/external-link'
import type { ReactElement } from 'react'
import { Linking } from 'react-native'

import { TextButton } from '@/components/ui/text-button'
import { PROVIDER_NAMES, type ProviderId } from '@/domain/provider'
import { useActionRunner } from '@/hooks/use-action-runner'

const KEY_PAGE_URLS: Record<ProviderId, string> = {
  openai: 'https://platform.openai.com/api-keys',
  anthropic: 'https://console.anthropic.com/settings/keys',
  google: 'https://aistudio.google.com/apikey',
  xai: 'https://console.x.ai',
  groq: 'https://console.groq.com/keys',
}

export function KeyPageLink({ providerId }: { providerId: ProviderId }): ReactElement {
  const runAction = useActionRunner()
  return (
    <TextButton
      role="link"
      label={`Get a key from ${PROVIDER_NAMES[providerId]}`}
      icon={ExternalLink}
      color="secondary"
      onPress={() => runAction(() => Linking.openURL(KEY_PAGE_URLS[providerId]))}
    />
  )
}

import { router } from 'expo-router'
import Info from 'lucide-react-native/icons/info'
import type { ReactElement } from 'react'

import { Banner } from '@/components/ui/banner'
import { TextButton } from '@/components/ui/text-button'
import { formatQuantity } from '@/domain/number-format'

export function UnpricedNote({ requestCount }: { requestCount: number }): ReactElement {
  const requests = formatQuantity(requestCount, 'request')
  return (
    <Banner icon={Info} text={`${requests} had no known price, counted as $0.`}>
      <TextButton label="Pricing" onPress={() => router.push('/pricing')} />
    </Banner>
  )
}

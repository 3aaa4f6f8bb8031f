import type { ReactElement } from 'react'

import { Screen } from '@/components/ui/screen'
import { TabHeader } from '@/components/ui/tab-header'

export default function SettingsRoute(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Settings" />
    </Screen>
  )
}

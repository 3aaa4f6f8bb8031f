import { router } from 'expo-router'
import Info from 'lucide-react-native/icons/info'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'

import { BudgetRow } from '@/components/budget/budget-row'
import { PricingRow } from '@/components/pricing/pricing-row'
import { SynthesisModelRow } from '@/components/synthesis/synthesis-model-row'
import { Banner } from '@/components/ui/banner'
import { ListRow } from '@/components/ui/list-row'
import { RowGroup } from '@/components/ui/row-group'
import { Screen } from '@/components/ui/screen'
import { TabHeader } from '@/components/ui/tab-header'
import { hasAnyKey } from '@/domain/key-status'
import { PROVIDER_IDS } from '@/domain/provider'
import { useIsOnline } from '@/hooks/use-is-online'
import { useSettings } from '@/hooks/use-settings'
import { spacing } from '@/theme/tokens'

import { ProviderCard } from './provider-card'

/** Keeps a key field's error text and buttons above the keyboard. */
const KEYBOARD_CLEARANCE = 140

export function SettingsScreen(): ReactElement {
  const isOnline = useIsOnline()
  const hasKey = hasAnyKey(useSettings())
  return (
    <Screen surface="background">
      <TabHeader title="Settings" />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.providers}>
          {!isOnline && <Banner icon={WifiOff} text="You're offline, so keys can't be tested." />}
          {PROVIDER_IDS.map((providerId, index) => (
            <ProviderCard
              key={providerId}
              providerId={providerId}
              isInitiallyExpanded={index === 0 && !hasKey}
            />
          ))}
        </View>
        <RowGroup>
          <SynthesisModelRow />
          <PricingRow />
          <BudgetRow />
          <ListRow label="About" icon={Info} value="" onPress={() => router.navigate('/about')} />
        </RowGroup>
      </KeyboardAwareScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  providers: { gap: spacing.sm },
})

import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { ProviderLogo } from '@/components/ui/provider-logo'
import { StatusLabel } from '@/components/ui/status-label'
import { Touchable } from '@/components/ui/touchable'
import { PROVIDER_NAMES, type ProviderId } from '@/domain/provider'
import type { ProviderSettings } from '@/domain/settings'
import { useActionRunner } from '@/hooks/use-action-runner'
import { useSettings } from '@/hooks/use-settings'
import { updateProviderSettings } from '@/services/settings'
import { type ColorName, spacing } from '@/theme/tokens'

import { DefaultModelRow } from './default-model-row'
import { KeyForm } from './key-form'
import { KeyPageLink } from './key-page-link'
import { Toggle } from './toggle'
import { useKeyForm } from './use-key-form'

interface Status {
  label: string
  color: ColorName
}

const KEY_STATUSES: Record<ProviderSettings['keyStatus'], Status> = {
  missing: { label: 'Not configured', color: 'secondary' },
  unverified: { label: 'Saved, not tested', color: 'warning' },
  configured: { label: 'Configured', color: 'success' },
  rejected: { label: 'Key rejected', color: 'danger' },
}

function describeStatus({ keyStatus, isEnabled }: ProviderSettings): Status {
  const isTurnedOff = keyStatus === 'configured' && !isEnabled
  return isTurnedOff ? { label: 'Turned off', color: 'secondary' } : KEY_STATUSES[keyStatus]
}

interface ProviderCardProps {
  providerId: ProviderId
  isInitiallyExpanded: boolean
}

export function ProviderCard({ providerId, isInitiallyExpanded }: ProviderCardProps): ReactElement {
  const runAction = useActionRunner()
  const provider = useSettings().providers[providerId]
  // The form's state lives here so that a typed key survives collapsing the card.
  const form = useKeyForm(providerId)
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded)
  const providerName = PROVIDER_NAMES[providerId]
  const hasSavedKey = provider.keyStatus !== 'missing'
  const status = describeStatus(provider)

  function saveIsEnabled(isEnabled: boolean): void {
    runAction((services) => updateProviderSettings(services, providerId, { isEnabled }))
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Touchable
          aria-label={`${providerName}, ${status.label}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.summary}
        >
          <ProviderLogo providerId={providerId} size={34} />
          <View style={styles.labels}>
            <View style={styles.name}>
              <AppText font="semibold">{providerName}</AppText>
              <Icon glyph={isExpanded ? ChevronUp : ChevronDown} size={14} color="secondary" />
            </View>
            <StatusLabel {...status} />
          </View>
        </Touchable>
        {hasSavedKey && (
          <Toggle
            label={`Use ${providerName}`}
            isOn={provider.isEnabled}
            onChange={saveIsEnabled}
          />
        )}
        {!hasSavedKey && !isExpanded && (
          <Button
            label="Add key"
            aria-label={`Add key for ${providerName}`}
            variant="secondary"
            size="small"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
      {isExpanded && (
        <View style={styles.details}>
          <KeyForm providerName={providerName} hasSavedKey={hasSavedKey} form={form} />
          <View>
            {hasSavedKey && <DefaultModelRow providerId={providerId} />}
            <KeyPageLink providerId={providerId} />
          </View>
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg },
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  summary: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1, gap: 2 },
  name: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  details: { gap: spacing.xs, paddingBottom: spacing.xs },
})

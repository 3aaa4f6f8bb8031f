import CloudDownload from 'lucide-react-native/icons/cloud-download'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { type ReactElement, useState } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { ProviderLogo } from '@/components/ui/provider-logo'
import { SearchField } from '@/components/ui/search-field'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Sheet } from '@/components/ui/sheet'
import { StateView } from '@/components/ui/state-view'
import { describeError } from '@/domain/error-description'
import type { ModelInfo, ModelRef } from '@/domain/model'
import { PROVIDER_NAMES, type ProviderId } from '@/domain/provider'
import { useIsOnline } from '@/hooks/use-is-online'
import { useModelRefresh } from '@/hooks/use-model-refresh'
import { useModels } from '@/hooks/use-models'
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { ModelList } from './model-list'

interface ModelPickerSheetProps {
  /** The providers to choose among. The sheet shows one at a time. */
  providerIds: readonly [ProviderId, ...ProviderId[]]
  selectedModel: ModelRef | null
  /** Leaves out the models that make images. */
  isTextOnly?: boolean
  onSelect(model: ModelRef): void
  onClose(): void
}

export function ModelPickerSheet({
  providerIds,
  selectedModel,
  isTextOnly = false,
  onSelect,
  onClose,
}: ModelPickerSheetProps): ReactElement {
  const { colors } = useTheme()
  const isOnline = useIsOnline()
  const [query, setQuery] = useState('')
  const [providerId, setProviderId] = useState(
    providerIds.find((id) => id === selectedModel?.providerId) ?? providerIds[0],
  )
  const { refresh, isRefreshing, error } = useModelRefresh(providerId)
  const models = useModels().filter(
    (model) => model.providerId === providerId && !(isTextOnly && model.supportsImagesOut),
  )
  const providerName = PROVIDER_NAMES[providerId]

  function selectModel(model: ModelInfo): void {
    onSelect({ providerId: model.providerId, modelId: model.modelId })
  }

  const refreshControl = isRefreshing ? (
    <ActivityIndicator
      accessible
      accessibilityLabel="Refreshing models"
      color={colors.secondary}
      style={styles.spinner}
    />
  ) : (
    <IconButton
      label="Refresh models"
      icon={RefreshCw}
      size={18}
      disabled={!isOnline}
      onPress={refresh}
    />
  )

  return (
    <Sheet title={`${providerName} models`} isTall actions={refreshControl} onClose={onClose}>
      <View style={styles.controls}>
        {providerIds.length > 1 && (
          <SegmentedControl<ProviderId>
            segments={providerIds.map((id) => ({
              value: id,
              label: PROVIDER_NAMES[id],
              content: <ProviderLogo providerId={id} size={18} hasTile={false} />,
            }))}
            selectedValue={providerId}
            onSelect={setProviderId}
          />
        )}
        {models.length > 0 && (
          <SearchField label="Search models" surface="card" value={query} onChangeText={setQuery} />
        )}
        {!isOnline && (
          <Banner icon={WifiOff} text="You're offline, so the list can't be refreshed." />
        )}
        {error && <Banner icon={TriangleAlert} text={describeError(error)} />}
      </View>
      {models.length > 0 ? (
        <ModelList
          models={models}
          query={query}
          selectedModel={selectedModel}
          onSelect={selectModel}
        />
      ) : (
        <StateView
          icon={CloudDownload}
          title="No models yet"
          message={`Fetch the list from ${providerName}. It is then kept on this phone.`}
        >
          <Button
            label="Fetch models"
            disabled={!isOnline}
            isLoading={isRefreshing}
            onPress={refresh}
          />
        </StateView>
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
  spinner: { height: MIN_TOUCH_SIZE, width: MIN_TOUCH_SIZE },
})

import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign'
import SearchX from 'lucide-react-native/icons/search-x'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { SearchField } from '@/components/ui/search-field'
import { StackHeader } from '@/components/ui/stack-header'
import { ErrorState, LoadingState, StateView } from '@/components/ui/state-view'
import { filterModels, type ModelInfo } from '@/domain/model'
import { openSettings } from '@/hooks/settings-route'
import { useModels } from '@/hooks/use-models'
import { usePriceList } from '@/hooks/use-price-list'
import { spacing } from '@/theme/tokens'

import { type PricedModel, PriceSheet } from './price-sheet'
import { PriceTable } from './price-table'

function PricingContent({ models }: { models: ModelInfo[] }): ReactElement {
  const { data: prices, error, refetch } = usePriceList()
  const [query, setQuery] = useState('')
  const [selection, setSelection] = useState<PricedModel | null>(null)
  if (!prices) {
    return error ? (
      <ErrorState title="Prices couldn't be read" error={error} onRetry={() => void refetch()} />
    ) : (
      <LoadingState label="Loading prices" />
    )
  }
  const matchingModels = filterModels(models, query)
  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search models" value={query} onChangeText={setQuery} />
      </View>
      {matchingModels.length > 0 ? (
        <PriceTable models={matchingModels} prices={prices} onSelect={setSelection} />
      ) : (
        <View>
          <StateView
            icon={SearchX}
            title="No matching model"
            message="Try a shorter name, or the name of a provider."
          />
        </View>
      )}
      {selection && <PriceSheet {...selection} onClose={() => setSelection(null)} />}
    </>
  )
}

export function PricingScreen(): ReactElement {
  const models = useModels()
  return (
    <Screen>
      <StackHeader title="Pricing" />
      {models.length > 0 ? (
        <PricingContent models={models} />
      ) : (
        <StateView
          icon={CircleDollarSign}
          title="No models yet"
          message="Add a provider key, and its models and their prices appear here."
        >
          <Button label="Open Settings" onPress={openSettings} />
        </StateView>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
})

import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement } from 'react'
import { FlatList, StyleSheet } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { StateView } from '@/components/ui/state-view'
import { filterModels, isSameModel, type ModelInfo, type ModelRef } from '@/domain/model'
import { usePriceList } from '@/hooks/use-price-list'
import { spacing } from '@/theme/tokens'

import { ModelRow } from './model-row'

interface ModelListProps {
  models: ModelInfo[]
  query: string
  selectedModel: ModelRef | null
  onSelect(model: ModelInfo): void
}

export function ModelList({
  models,
  query,
  selectedModel,
  onSelect,
}: ModelListProps): ReactElement {
  const prices = usePriceList().data
  const matchingModels = filterModels(models, query)
  if (matchingModels.length === 0) {
    return (
      <StateView
        icon={SearchX}
        title="No matching model"
        message="Try a shorter name, or refresh the list."
      />
    )
  }
  return (
    <FlatList
      role="radiogroup"
      aria-label="Models"
      data={matchingModels}
      keyExtractor={(model) => model.modelId}
      nestedScrollEnabled
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      renderItem={({ item }) => (
        <ModelRow
          model={item}
          price={prices?.findPrice(item)}
          isSelected={selectedModel !== null && isSameModel(item, selectedModel)}
          onSelect={onSelect}
        />
      )}
      ListFooterComponent={
        <AppText variant="caption" color="secondary" style={styles.footnote}>
          Prices are in US dollars per 1M tokens.
        </AppText>
      }
    />
  )
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.xxl, paddingHorizontal: spacing.lg },
  footnote: { padding: spacing.md },
})

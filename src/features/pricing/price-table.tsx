import { parseISO } from 'date-fns/parseISO'
import type { ReactElement } from 'react'
import { SectionList, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AppText } from '@/components/ui/app-text'
import { LONG_DATE_FORMAT } from '@/domain/date-formats'
import type { ModelInfo } from '@/domain/model'
import { PROVIDER_IDS } from '@/domain/provider'
import { BUNDLED_PRICES_RELEASE } from '@/services/pricing/bundled-release'
import type { PriceList } from '@/services/pricing/price-list'
import { spacing } from '@/theme/tokens'

import { PriceRow, ProviderHeader } from './price-row'
import type { PricedModel } from './price-sheet'

interface PriceTableProps {
  models: ModelInfo[]
  prices: PriceList
  onSelect(selection: PricedModel): void
}

export function PriceTable({ models, prices, onSelect }: PriceTableProps): ReactElement {
  const { bottom } = useSafeAreaInsets()
  const bundledDate = LONG_DATE_FORMAT.format(parseISO(BUNDLED_PRICES_RELEASE.publishedOn))
  const sections = PROVIDER_IDS.map((providerId) => ({
    key: providerId,
    data: models.filter((model) => model.providerId === providerId),
  })).filter((section) => section.data.length > 0)
  return (
    <SectionList
      sections={sections}
      keyExtractor={(model) => model.modelId}
      initialNumToRender={24}
      stickySectionHeadersEnabled
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.list, { paddingBottom: bottom + spacing.xl }]}
      renderSectionHeader={({ section }) => <ProviderHeader providerId={section.key} />}
      renderItem={({ item: model }) => {
        const price = prices.findPrice(model)
        return <PriceRow model={model} price={price} onPress={() => onSelect({ model, price })} />
      }}
      ListHeaderComponent={
        <AppText variant="compact" color="secondary" style={styles.note}>
          {`US dollars per 1M tokens. Bundled prices are from ${bundledDate}. Tap a model to set your own.`}
        </AppText>
      }
      ListFooterComponent={
        <AppText variant="caption" color="secondary" style={styles.note}>
          A request with no known price shows “—” and counts as $0 in totals. Costs are estimates:
          your provider’s bill is final.
        </AppText>
      }
    />
  )
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  note: { paddingTop: spacing.md },
})

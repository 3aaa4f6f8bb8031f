import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { formatCost } from '@/domain/cost'
import { getModelName } from '@/domain/model'
import { formatQuantity } from '@/domain/number-format'
import { PROVIDER_NAMES } from '@/domain/provider'
import type { ProviderUsage, UsageBreakdown } from '@/domain/usage-report'
import { useModels } from '@/hooks/use-models'
import { spacing } from '@/theme/tokens'

import { FigureLines, ShareRow } from './share-row'
import { describeTotals } from './usage-format'

interface ProviderSectionProps {
  provider: ProviderUsage
  totalNanoUsd: number | null
}

/** The subtotal of a provider with one model is that model's row, so it is not repeated. */
function ProviderSection({ provider, totalNanoUsd }: ProviderSectionProps): ReactElement {
  const catalog = useModels()
  const { providerId, models, costNanoUsd } = provider
  const onlyModel = models.length === 1 ? models[0] : undefined
  return (
    <ShareRow
      providerId={providerId}
      title={PROVIDER_NAMES[providerId]}
      qualifier={
        onlyModel ? getModelName(catalog, onlyModel) : formatQuantity(models.length, 'model')
      }
      figure={formatCost(provider)}
      details={describeTotals(provider)}
      shareRatio={costNanoUsd && totalNanoUsd ? costNanoUsd / totalNanoUsd : 0}
    >
      {!onlyModel &&
        models.map((model) => (
          <FigureLines
            key={model.modelId}
            isNested
            title={getModelName(catalog, model)}
            figure={formatCost(model)}
            details={describeTotals(model)}
          />
        ))}
    </ShareRow>
  )
}

export function UsageTable({ usage }: { usage: UsageBreakdown }): ReactElement {
  return (
    <View>
      <AppText variant="section" role="heading">
        By provider and model
      </AppText>
      {usage.providers.map((provider) => (
        <ProviderSection
          key={provider.providerId}
          provider={provider}
          totalNanoUsd={usage.costNanoUsd}
        />
      ))}
      <View style={styles.total}>
        <FigureLines title="Total" figure={formatCost(usage)} details={describeTotals(usage)} />
        {usage.estimatedRequestCount > 0 && (
          <AppText variant="caption" color="secondary">
            ~ includes estimated tokens, for a request that ended early or reported no counts.
          </AppText>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  total: { gap: spacing.sm, paddingTop: spacing.md },
})

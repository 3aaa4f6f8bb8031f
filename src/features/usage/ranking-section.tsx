import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { formatCost } from '@/domain/cost'
import { getModelName } from '@/domain/model'
import {
  calculatePreferenceRate,
  type ModelRanking,
  type RankedModel,
} from '@/domain/model-ranking'
import { formatCount, formatElapsedTime, formatQuantity } from '@/domain/number-format'
import { useModels } from '@/hooks/use-models'
import { spacing } from '@/theme/tokens'

import { ShareRow } from './share-row'

function describeSample(markedTurnCount: number): string {
  return markedTurnCount === 0
    ? 'In a comparison, tap “Pick as best” under the answer you prefer. Your picks rank the models here, beside their cost and speed.'
    : `How often you picked each model when it answered. From ${formatQuantity(markedTurnCount, 'pick')}, all time.`
}

function describeMedians({ medianCost, medianDurationMs }: RankedModel): string {
  const duration = medianDurationMs === null ? '—' : formatElapsedTime(medianDurationMs)
  return `Median cost ${formatCost(medianCost)} · time ${duration}`
}

export function RankingSection({ ranking }: { ranking: ModelRanking }): ReactElement {
  const catalog = useModels()
  return (
    <View>
      <AppText variant="section" role="heading">
        Your best answers
      </AppText>
      <AppText variant="compact" color="secondary" style={styles.sample}>
        {describeSample(ranking.markedTurnCount)}
      </AppText>
      {ranking.models.map((model) => (
        <ShareRow
          key={`${model.providerId}/${model.modelId}`}
          providerId={model.providerId}
          title={getModelName(catalog, model)}
          figure={`${formatCount(model.preferenceCount)} of ${formatCount(model.turnCount)}`}
          details={describeMedians(model)}
          shareRatio={calculatePreferenceRate(model)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  sample: { paddingVertical: spacing.xs },
})

import type { ReactElement } from 'react'

import { AppText } from '@/components/ui/app-text'
import { FigureRow } from '@/components/ui/figure-row'
import { RowGroup } from '@/components/ui/row-group'
import { Sheet } from '@/components/ui/sheet'
import { formatCost } from '@/domain/cost'
import { calculateTokensPerSecond, type Message } from '@/domain/message'
import {
  formatCount,
  formatElapsedTime,
  formatPrice,
  formatTokenCount,
} from '@/domain/number-format'
import { useModelName } from '@/hooks/use-models'

type Figure = [label: string, value: number | null, format: (value: number) => string]

function FigureGroup({ figures }: { figures: Figure[] }): ReactElement {
  return (
    <RowGroup>
      {figures.map(
        ([label, value, format]) =>
          value !== null && <FigureRow key={label} label={label} figure={format(value)} />,
      )}
    </RowGroup>
  )
}

function describePriceSource({ price, costNanoUsd }: Message): string {
  if (price?.source === 'user') return 'At the price that you set'
  if (price) return 'At the published price'
  return costNanoUsd === null
    ? 'No price is known, so totals count it as 0'
    : 'As billed by the provider'
}

export function ReplyDetailSheet({
  reply,
  onClose,
}: {
  reply: Message
  onClose(): void
}): ReactElement {
  const { price, isUsageEstimated } = reply
  const formatTokens = (tokenCount: number): string =>
    formatTokenCount(tokenCount, isUsageEstimated)
  return (
    <Sheet title={useModelName(reply)} onClose={onClose}>
      <RowGroup>
        <FigureRow
          label="Cost"
          description={describePriceSource(reply)}
          figure={formatCost(reply)}
        />
        {price && (
          <FigureRow label="Input, per 1M tokens" figure={formatPrice(price.inputPerMTok)} />
        )}
        {price && (
          <FigureRow label="Output, per 1M tokens" figure={formatPrice(price.outputPerMTok)} />
        )}
      </RowGroup>
      <FigureGroup
        figures={[
          ['Input tokens', reply.inputTokens, formatTokens],
          ['Of which cached', reply.cachedInputTokens || null, formatCount],
          ['Output tokens', reply.outputTokens, formatTokens],
          ['Of which reasoning', reply.reasoningTokens || null, formatCount],
          ['Of which images', reply.imageOutputTokens || null, formatCount],
        ]}
      />
      <FigureGroup
        figures={[
          ['Time to first token', reply.firstTokenMs, formatElapsedTime],
          ['Total time', reply.durationMs, formatElapsedTime],
          ['Tokens a second', calculateTokensPerSecond(reply), formatTokens],
        ]}
      />
      {isUsageEstimated && (
        <AppText variant="caption" color="secondary">
          “~” marks an estimate of one token for every four characters. The provider has not
          reported a final count.
        </AppText>
      )}
    </Sheet>
  )
}

import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { FigureRow } from '@/components/ui/figure-row'
import { ProviderLogo } from '@/components/ui/provider-logo'
import { RowGroup } from '@/components/ui/row-group'
import type { Message } from '@/domain/message'
import { getModelName } from '@/domain/model'
import type { SynthesisSource } from '@/domain/synthesis'
import type { ClaimQuote } from '@/domain/synthesis-quotes'
import { useModels } from '@/hooks/use-models'
import { spacing } from '@/theme/tokens'

interface SourceListProps {
  sources: readonly SynthesisSource[]
  replies: readonly Message[]
  quotes: readonly ClaimQuote[]
}

function describeSource(source: SynthesisSource, quotes: readonly ClaimQuote[]): string {
  const sourceQuotes = quotes.filter((quote) => quote.source?.label === source.label)
  if (sourceQuotes.length === 0) return 'Not quoted'
  if (sourceQuotes.some((quote) => quote.status === 'answer_replaced')) return 'Regenerated since'
  const verifiedCount = sourceQuotes.filter((quote) => quote.status === 'verified').length
  return `${verifiedCount} of ${sourceQuotes.length} quotes verified`
}

/** Every column of the turn: the sources with their letter, and the others as not included. */
export function SourceList({ sources, replies, quotes }: SourceListProps): ReactElement {
  const models = useModels()
  return (
    <View style={styles.list}>
      <AppText role="heading" font="semibold" style={styles.inset}>
        Sources
      </AppText>
      <RowGroup>
        {replies.map((reply) => {
          const source = sources.find(({ messageId }) => messageId === reply.id)
          const model = source ?? reply
          return (
            <FigureRow
              key={reply.id}
              leading={<ProviderLogo providerId={model.providerId} />}
              label={getModelName(models, model)}
              description={source ? describeSource(source, quotes) : 'Not included'}
              figure={source?.label ?? ''}
            />
          )
        })}
      </RowGroup>
      <AppText variant="caption" color="secondary" style={styles.inset}>
        The answers were shuffled and sent under these letters. Each quote is checked on this phone.
        A found quote shows who said it, not that it is true.
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.xs },
})

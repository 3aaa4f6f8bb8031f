import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { ProviderLogo } from '@/components/ui/provider-logo'
import { Touchable } from '@/components/ui/touchable'
import type { PriceEntry } from '@/domain/cost'
import type { ModelInfo } from '@/domain/model'
import { formatPrice } from '@/domain/number-format'
import { PROVIDER_NAMES, type ProviderId } from '@/domain/provider'
import { spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

const COLUMN_WIDTH = 64

interface PriceColumnsProps {
  input: string
  output: string
  isHeader?: boolean
}

function PriceColumns({ input, output, isHeader = false }: PriceColumnsProps): ReactElement {
  const minWidth = COLUMN_WIDTH * useWindowDimensions().fontScale
  return (
    <View style={styles.columns}>
      {[input, output].map((text, index) => (
        <AppText
          key={index}
          variant={isHeader ? 'caption' : 'code'}
          color={isHeader ? 'secondary' : 'primary'}
          style={[styles.column, { minWidth }]}
        >
          {text}
        </AppText>
      ))}
    </View>
  )
}

export function ProviderHeader({ providerId }: { providerId: ProviderId }): ReactElement {
  const { colors } = useTheme()
  return (
    <View style={[styles.line, styles.header, { backgroundColor: colors.card }]}>
      <View style={[styles.name, styles.providerName]}>
        <ProviderLogo providerId={providerId} size={24} />
        <AppText variant="section" role="heading">
          {PROVIDER_NAMES[providerId]}
        </AppText>
      </View>
      <PriceColumns isHeader input="Input" output="Output" />
    </View>
  )
}

function describeSource(model: ModelInfo, price: PriceEntry | null): string {
  if (price === null) return model.isImageOnly ? 'Priced by the image' : 'No known price'
  return price.source === 'user' ? 'Edited' : 'Bundled'
}

interface PriceRowProps {
  model: ModelInfo
  price: PriceEntry | null
  onPress(): void
}

export function PriceRow({ model, price, onPress }: PriceRowProps): ReactElement {
  const { colors } = useTheme()
  const source = describeSource(model, price)
  const input = price ? formatPrice(price.inputPerMTok) : '—'
  const output = price ? formatPrice(price.outputPerMTok) : '—'
  const isEdited = price?.source === 'user'
  return (
    <Touchable
      aria-label={[
        model.displayName,
        source,
        ...(price ? [input, `${output}, input and output`] : []),
      ].join(', ')}
      accessibilityHint="Edits the price"
      onPress={onPress}
      style={[styles.line, styles.row, { borderTopColor: colors.separator }]}
    >
      <View style={styles.name}>
        <AppText>{model.displayName}</AppText>
        <AppText
          variant="caption"
          font={isEdited ? 'medium' : 'regular'}
          color={isEdited ? 'info' : 'secondary'}
        >
          {source}
        </AppText>
      </View>
      <PriceColumns input={input} output={output} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  // Under large text the columns wrap below the name.
  line: { alignItems: 'center', columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
  header: { paddingBottom: spacing.sm, paddingTop: spacing.lg },
  row: { borderTopWidth: 1, paddingVertical: spacing.sm },
  name: { flexBasis: 130, flexGrow: 1 },
  providerName: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  columns: { flexDirection: 'row', gap: spacing.xs, marginLeft: 'auto' },
  column: { textAlign: 'right' },
})

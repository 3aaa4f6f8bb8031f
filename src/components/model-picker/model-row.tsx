import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Badge } from '@/components/ui/badge'
import { Icon } from '@/components/ui/icon'
import { useCloseSheet } from '@/components/ui/sheet'
import { Touchable } from '@/components/ui/touchable'
import type { TokenPrice } from '@/domain/cost'
import type { ModelInfo } from '@/domain/model'
import { formatPrice } from '@/domain/number-format'
import { radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

interface ModelRowProps {
  model: ModelInfo
  /** Undefined while the prices load. */
  price: TokenPrice | null | undefined
  isSelected: boolean
  onSelect(model: ModelInfo): void
}

function listCapabilities(model: ModelInfo): string[] {
  if (model.supportsImagesOut) return ['Makes images']
  return [...(model.supportsImagesIn ? ['Images'] : []), ...(model.supportsPdfIn ? ['PDFs'] : [])]
}

function describePrice(model: ModelInfo, price: ModelRowProps['price']): string {
  if (price === undefined) return ' '
  if (price === null) return model.isImageOnly ? 'Priced by the image' : 'No known price'
  return `${formatPrice(price.inputPerMTok)} in · ${formatPrice(price.outputPerMTok)} out`
}

export function ModelRow({ model, price, isSelected, onSelect }: ModelRowProps): ReactElement {
  const { colors } = useTheme()
  const closeSheet = useCloseSheet()
  const capabilities = listCapabilities(model)
  const priceText = describePrice(model, price)
  return (
    <Touchable
      role="radio"
      aria-label={model.displayName}
      aria-checked={isSelected}
      accessibilityHint={[priceText, ...capabilities].join(', ')}
      onPress={() => {
        onSelect(model)
        closeSheet()
      }}
      style={[
        styles.row,
        isSelected && { backgroundColor: colors.card, borderColor: colors.separator },
      ]}
    >
      <View style={styles.labels}>
        <AppText font="medium">{model.displayName}</AppText>
        <View style={styles.details}>
          <AppText variant="figure" color="secondary" style={styles.price}>
            {priceText}
          </AppText>
          {capabilities.map((capability) => (
            <Badge key={capability} label={capability} />
          ))}
        </View>
      </View>
      {isSelected && <Icon glyph={Check} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: radius.lg,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
  },
  labels: { flex: 1, gap: spacing.xs },
  details: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  price: { marginRight: spacing.xs },
})

import ChevronDown from 'lucide-react-native/icons/chevron-down'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { ProviderLogo } from '@/components/ui/provider-logo'
import { Touchable } from '@/components/ui/touchable'
import type { ModelRef } from '@/domain/model'
import { useModelName } from '@/hooks/use-models'
import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '@/theme/tokens'

/** Names a thread's model and opens its picker. */
export function ModelButton({
  model,
  onPress,
}: {
  model: ModelRef
  onPress(): void
}): ReactElement {
  const modelName = useModelName(model)
  return (
    <Touchable aria-label={`Model: ${modelName}`} onPress={onPress} style={styles.button}>
      <ProviderLogo providerId={model.providerId} />
      <AppText
        font="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.name}
      >
        {modelName}
      </AppText>
      <Icon glyph={ChevronDown} size={16} color="secondary" />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
  name: { flexShrink: 1, marginLeft: spacing.xs },
})

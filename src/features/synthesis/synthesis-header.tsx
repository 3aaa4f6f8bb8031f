import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { ProviderLogo } from '@/components/ui/provider-logo'
import { navigateBack } from '@/components/ui/stack-header'
import { Touchable } from '@/components/ui/touchable'
import type { ModelRef } from '@/domain/model'
import { MIN_SOURCE_COUNT } from '@/domain/synthesis'
import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

export function SynthesisHeader({ sources }: { sources: readonly ModelRef[] }): ReactElement {
  const { colors } = useTheme()
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="heading" role="heading" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          Synthesis
        </AppText>
        {sources.length >= MIN_SOURCE_COUNT && (
          <View style={styles.sources}>
            {sources.map(({ providerId }, index) => (
              <ProviderLogo key={index} providerId={providerId} size={18} />
            ))}
            <AppText
              variant="caption"
              color="secondary"
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              style={styles.caption}
            >
              {sources.length} answers, read without their names
            </AppText>
          </View>
        )}
      </View>
      <Touchable aria-label="Close synthesis" onPress={navigateBack} style={styles.close}>
        <View style={[styles.closeCircle, { backgroundColor: colors.fill }]}>
          <Icon glyph={X} size={16} color="secondary" />
        </View>
      </Touchable>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingTop: spacing.lg,
  },
  titles: { gap: spacing.xs },
  sources: { alignItems: 'center', flexDirection: 'row', gap: 3 },
  caption: { flex: 1, marginLeft: spacing.xs },
  close: {
    alignItems: 'center',
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    position: 'absolute',
    right: spacing.md - 2,
    top: spacing.sm,
    width: MIN_TOUCH_SIZE,
  },
  closeCircle: { borderRadius: radius.full, padding: 7 },
})

import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Separator } from '@/components/ui/separator'
import type { ModelRef } from '@/domain/model'
import { useModelName } from '@/hooks/use-models'
import { spacing } from '@/theme/tokens'

export function ModelDivider({ model }: { model: ModelRef }): ReactElement {
  return (
    <View style={styles.divider}>
      <Separator style={styles.line} />
      <AppText variant="caption" color="secondary" style={styles.label}>
        Model changed to {useModelName(model)}
      </AppText>
      <Separator style={styles.line} />
    </View>
  )
}

const styles = StyleSheet.create({
  divider: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  line: { flex: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
})

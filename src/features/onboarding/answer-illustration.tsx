import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/card'
import { ProviderLogo } from '@/components/ui/provider-logo'
import type { ProviderId } from '@/domain/provider'
import { radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

/** Line widths are percentages of the column. A width of 0 separates two paragraphs. */
const COLUMNS: { providerId: ProviderId; lineWidths: number[] }[] = [
  { providerId: 'openai', lineWidths: [90, 100, 70, 0, 94, 60] },
  { providerId: 'anthropic', lineWidths: [100, 86, 94, 50, 0, 100, 90, 64] },
  { providerId: 'google', lineWidths: [94, 74, 0, 100, 44] },
]

/** Three answers side by side. */
export function AnswerIllustration(): ReactElement {
  const { colors } = useTheme()
  return (
    <View aria-hidden style={styles.columns}>
      {COLUMNS.map(({ providerId, lineWidths }) => (
        <Card key={providerId} style={styles.column}>
          <ProviderLogo providerId={providerId} />
          <View style={styles.lines}>
            {lineWidths.map((width, index) => (
              <View
                key={index}
                style={[styles.line, { backgroundColor: colors.fill, width: `${width}%` }]}
              />
            ))}
          </View>
        </Card>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, gap: spacing.md, padding: spacing.md, paddingBottom: spacing.xl },
  lines: { gap: 6 },
  line: { borderRadius: radius.full, height: 6 },
})

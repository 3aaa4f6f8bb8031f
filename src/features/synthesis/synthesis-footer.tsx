import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Share from 'lucide-react-native/icons/share'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { formatCost } from '@/domain/cost'
import { listTokenTexts } from '@/domain/number-format'
import type { Synthesis } from '@/domain/synthesis'
import { useModelName } from '@/hooks/use-models'
import { MAX_CHROME_FONT_SCALE, spacing } from '@/theme/tokens'

interface SynthesisFooterProps {
  synthesis: Synthesis
  canRegenerate: boolean
  canExport: boolean
  isExportingPdf: boolean
  onRegenerate(): void
  onExportPdf(): void
}

export function SynthesisFooter({ synthesis, ...props }: SynthesisFooterProps): ReactElement {
  const figures = [
    useModelName(synthesis),
    ...listTokenTexts(synthesis).map((text) => text.replace(' ', '\u00a0')),
  ]
  return (
    <>
      <View accessible style={styles.figures}>
        <AppText
          variant="figure"
          color="secondary"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={styles.tokens}
        >
          {figures.join(' · ')}
        </AppText>
        <AppText variant="figure" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {formatCost(synthesis)}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <Button
          label="Regenerate"
          icon={RotateCw}
          variant="secondary"
          disabled={!props.canRegenerate}
          onPress={props.onRegenerate}
          style={styles.button}
        />
        <Button
          label="Export PDF"
          icon={Share}
          disabled={!props.canExport}
          isLoading={props.isExportingPdf}
          onPress={props.onExportPdf}
          style={styles.button}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
  tokens: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
})

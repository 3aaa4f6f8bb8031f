import Check from 'lucide-react-native/icons/check'
import CircleStop from 'lucide-react-native/icons/circle-stop'
import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { WaitingLines } from '@/components/message/waiting-lines'
import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { type ClaimSection, SECTION_LABELS } from '@/domain/synthesis-claims'
import { MAX_CHROME_FONT_SCALE, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { SectionHeading } from './section-heading'
import { SynthesisLayout } from './synthesis-layout'

interface SynthesisProgressProps {
  /** Null until the model starts to write. */
  sectionKey: ClaimSection['key'] | null
  onStop(): void
}

export function SynthesisProgress({ sectionKey, onStop }: SynthesisProgressProps): ReactElement {
  const { colors } = useTheme()
  const activeIndex = SECTION_LABELS.findIndex(({ key }) => key === sectionKey)
  const statusText =
    activeIndex < 0
      ? 'Reading the answers…'
      : `Writing section ${activeIndex + 1} of ${SECTION_LABELS.length}…`
  return (
    <SynthesisLayout
      footer={
        <>
          <View accessible role="progressbar" aria-label={statusText} style={styles.status}>
            <ActivityIndicator aria-hidden size="small" color={colors.secondary} />
            <AppText
              variant="compact"
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              style={styles.statusText}
            >
              {statusText}
            </AppText>
          </View>
          <Button label="Stop" icon={CircleStop} variant="secondary" onPress={onStop} />
        </>
      }
    >
      {SECTION_LABELS.map((section, index) => (
        <View key={section.key} aria-hidden>
          <SectionHeading section={section} isDimmed={index > activeIndex}>
            {index < activeIndex && <Icon glyph={Check} size={15} color="secondary" />}
          </SectionHeading>
          <Card style={styles.placeholder}>
            <WaitingLines />
          </Card>
        </View>
      ))}
      <AppText variant="caption" color="secondary" style={styles.note}>
        You can close this. The synthesis carries on.
      </AppText>
    </SynthesisLayout>
  )
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, justifyContent: 'center' },
  statusText: { flexShrink: 1 },
  placeholder: { paddingHorizontal: spacing.md + 2, paddingVertical: spacing.md },
  note: { textAlign: 'center' },
})

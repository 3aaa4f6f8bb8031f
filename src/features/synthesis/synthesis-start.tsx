import GitMerge from 'lucide-react-native/icons/git-merge'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { SynthesisModelRow } from '@/components/synthesis/synthesis-model-row'
import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { SECTION_LABELS } from '@/domain/synthesis-claims'
import { spacing } from '@/theme/tokens'

import { SectionHeading } from './section-heading'
import { SynthesisLayout } from './synthesis-layout'

interface SynthesisStartProps {
  canStart: boolean
  /** Undefined if `children` offer the action instead. */
  onStart?(): void
  /** Notices above the description. */
  children: ReactNode
}

/** Shown while a turn has no synthesis and none is running. */
export function SynthesisStart({ canStart, onStart, children }: SynthesisStartProps): ReactElement {
  return (
    <SynthesisLayout
      footer={
        onStart && (
          <Button label="Synthesise" icon={GitMerge} disabled={!canStart} onPress={onStart} />
        )
      }
    >
      {children}
      <Card>
        <SynthesisModelRow />
      </Card>
      <View>
        <AppText variant="compact" color="secondary" style={styles.description}>
          This model reads the answers without their names and quotes them under four headings. It
          is one request, billed to your key.
        </AppText>
        {SECTION_LABELS.map((section) => (
          <SectionHeading key={section.key} section={section} isDimmed />
        ))}
      </View>
    </SynthesisLayout>
  )
}

const styles = StyleSheet.create({
  description: { paddingBottom: spacing.lg, paddingHorizontal: spacing.xs },
})

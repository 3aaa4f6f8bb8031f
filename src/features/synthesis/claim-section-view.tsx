import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Markdown } from '@/components/markdown/markdown'
import { RenderBoundary } from '@/components/message/render-boundary'
import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { RowGroup } from '@/components/ui/row-group'
import type { ClaimSection } from '@/domain/synthesis-claims'
import { spacing } from '@/theme/tokens'

import { ClaimRow, type EvidenceProps } from './claim-row'
import { SectionHeading } from './section-heading'

interface ClaimSectionViewProps extends EvidenceProps {
  section: ClaimSection
  hasTapHint: boolean
}

export function ClaimSectionView(props: ClaimSectionViewProps): ReactElement {
  const { section, hasTapHint, ...evidence } = props
  const { claims, markdown } = section
  return (
    <View testID={`section-${section.key}`}>
      <SectionHeading section={section}>
        {claims.length > 0 && (
          <AppText variant="compact" color="secondary">
            {claims.length}
          </AppText>
        )}
        {hasTapHint && (
          <AppText
            aria-hidden
            variant="caption"
            color="secondary"
            numberOfLines={1}
            style={styles.hint}
          >
            Tap for quotes
          </AppText>
        )}
      </SectionHeading>
      <RenderBoundary text={markdown}>
        {claims.length > 0 ? (
          <RowGroup>
            {claims.map((claim, index) => (
              <ClaimRow key={index} claim={claim} {...evidence} />
            ))}
          </RowGroup>
        ) : (
          <Card style={styles.prose}>
            {markdown === '' ? (
              <AppText variant="compact" color="secondary">
                {section.emptyText}
              </AppText>
            ) : (
              <Markdown text={markdown} isStreaming={false} />
            )}
          </Card>
        )}
      </RenderBoundary>
    </View>
  )
}

const styles = StyleSheet.create({
  hint: { flex: 1, textAlign: 'right' },
  prose: { paddingHorizontal: spacing.md + 2, paddingVertical: spacing.md },
})

import type { LucideIcon } from 'lucide-react-native'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Sparkle from 'lucide-react-native/icons/sparkle'
import Split from 'lucide-react-native/icons/split'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import type { ClaimSection } from '@/domain/synthesis-claims'
import { type ColorName, spacing } from '@/theme/tokens'

const SECTION_ICONS: Record<ClaimSection['key'], { glyph: LucideIcon; color: ColorName }> = {
  consensus: { glyph: CircleCheck, color: 'success' },
  disagreements: { glyph: Split, color: 'warning' },
  uniqueClaims: { glyph: Sparkle, color: 'info' },
  questionable: { glyph: TriangleAlert, color: 'danger' },
}

interface SectionHeadingProps {
  section: Pick<ClaimSection, 'key' | 'title'>
  isDimmed?: boolean
  /** Follows the title. */
  children?: ReactNode
}

export function SectionHeading({ section, isDimmed, children }: SectionHeadingProps): ReactElement {
  const { glyph, color } = SECTION_ICONS[section.key]
  return (
    <View style={styles.heading}>
      <Icon glyph={glyph} size={17} color={isDimmed ? 'disabled' : color} />
      <AppText
        role="heading"
        font="semibold"
        color={isDimmed ? 'secondary' : 'primary'}
        style={styles.title}
      >
        {section.title}
      </AppText>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  title: { flexShrink: 1 },
})

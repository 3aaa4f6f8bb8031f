import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { IconButton } from '@/components/ui/icon-button'
import { useAnnouncement } from '@/hooks/use-announcement'
import { radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

interface BarStepperProps {
  label: string
  selectedIndex: number
  barCount: number
  onSelect(index: number | null): void
}

/** Names the selected bar, and reaches bars that are too narrow for an exact tap. */
export function BarStepper({
  label,
  selectedIndex,
  barCount,
  onSelect,
}: BarStepperProps): ReactElement {
  const { colors } = useTheme()
  useAnnouncement(label)
  return (
    <View style={[styles.stepper, { backgroundColor: colors.fill }]}>
      <IconButton
        label="Earlier"
        icon={ChevronLeft}
        size={18}
        disabled={selectedIndex === 0}
        onPress={() => onSelect(selectedIndex - 1)}
      />
      <AppText variant="compact" font="medium" style={styles.label}>
        {label}
      </AppText>
      <IconButton
        label="Later"
        icon={ChevronRight}
        size={18}
        disabled={selectedIndex === barCount - 1}
        onPress={() => onSelect(selectedIndex + 1)}
      />
      <IconButton
        label="Show the whole period"
        icon={X}
        size={16}
        color="secondary"
        onPress={() => onSelect(null)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  stepper: { alignItems: 'center', borderRadius: radius.lg, flexDirection: 'row' },
  label: { flex: 1, paddingVertical: spacing.xs, textAlign: 'center' },
})

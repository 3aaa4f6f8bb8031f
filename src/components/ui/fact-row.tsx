import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/theme/tokens'

import { AppText } from './app-text'
import { Icon } from './icon'

interface FactRowProps {
  icon: LucideIcon
  title: string
  text: string
}

/** A titled paragraph beside an icon. */
export function FactRow({ icon, title, text }: FactRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon glyph={icon} size={20} />
      <View style={styles.texts}>
        <AppText font="semibold">{title}</AppText>
        <AppText variant="compact" color="secondary">
          {text}
        </AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
})

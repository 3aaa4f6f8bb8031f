import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { type ColorName, radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { AppText } from './app-text'
import { Icon } from './icon'

interface BannerProps {
  icon: LucideIcon
  text: string
  iconColor?: ColorName
  /** A trailing link or icon button. */
  children?: ReactNode
}

/** An inline note about a condition that lasts, such as being offline. */
export function Banner({ icon, text, iconColor = 'warning', children }: BannerProps): ReactElement {
  const { colors } = useTheme()
  return (
    <View style={[styles.banner, { backgroundColor: colors.fill }]}>
      <Icon glyph={icon} size={16} color={iconColor} />
      <AppText variant="compact" role="alert" style={styles.text}>
        {text}
      </AppText>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: radius.lg,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
})

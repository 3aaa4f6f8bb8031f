import type { LucideIcon } from 'lucide-react-native'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement, ReactNode } from 'react'
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native'

import { describeError } from '@/domain/error-description'
import { radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { AppText } from './app-text'
import { Button } from './button'
import { Icon } from './icon'

interface StateViewProps {
  icon: LucideIcon
  title: string
  message: string
  /** The buttons that say what to do next. */
  children?: ReactNode
}

/** Fills a screen or sheet that has no content to show. */
export function StateView({ icon, title, message, children }: StateViewProps): ReactElement {
  const { colors } = useTheme()
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.state}
    >
      <View style={[styles.iconTile, { backgroundColor: colors.fill }]}>
        <Icon glyph={icon} size={24} />
      </View>
      <AppText variant="section" role="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="compact" color="secondary" style={styles.text}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  )
}

export function LoadingState({ label }: { label: string }): ReactElement {
  const { colors } = useTheme()
  return (
    <View style={styles.state}>
      <ActivityIndicator accessible accessibilityLabel={label} color={colors.secondary} />
    </View>
  )
}

interface ErrorStateProps {
  title: string
  error: unknown
  onRetry(): void
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactElement {
  return (
    <StateView icon={TriangleAlert} title={title} message={describeError(error)}>
      <Button label="Try again" onPress={onRetry} />
    </StateView>
  )
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: 'center',
    padding: spacing.xl,
  },
  iconTile: { borderRadius: radius.xl, marginBottom: spacing.sm, padding: spacing.lg },
  text: { maxWidth: 320, textAlign: 'center' },
  actions: { gap: spacing.sm, marginTop: spacing.lg, maxWidth: 280, width: '100%' },
})

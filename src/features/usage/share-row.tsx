import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { ProviderLogo } from '@/components/ui/provider-logo'
import type { ProviderId } from '@/domain/provider'
import { spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { ShareBar } from './share-bar'

const LOGO_SIZE = 28

interface FigureLinesProps {
  title: string
  /** Follows `title` in the secondary colour. */
  qualifier?: string
  figure: string
  details: string
  isNested?: boolean
}

/** A name with its figure, above a line of details. A screen reader reads it as one item. */
export function FigureLines({
  title,
  qualifier,
  figure,
  details,
  isNested = false,
}: FigureLinesProps): ReactElement {
  const label = [title, qualifier, figure, details].filter(Boolean).join(', ')
  return (
    <View accessible role="group" aria-label={label} style={styles.lines}>
      <View style={styles.titleLine}>
        <View style={styles.names}>
          <AppText variant={isNested ? 'compact' : 'body'} font={isNested ? 'regular' : 'medium'}>
            {title}
          </AppText>
          {qualifier && (
            <AppText variant="compact" color="secondary">
              {qualifier}
            </AppText>
          )}
        </View>
        <AppText variant="code" color={isNested ? 'secondary' : 'primary'}>
          {figure}
        </AppText>
      </View>
      <AppText variant="caption" color="secondary">
        {details}
      </AppText>
    </View>
  )
}

interface ShareRowProps extends FigureLinesProps {
  providerId: ProviderId
  shareRatio: number
  children?: ReactNode
}

/** `FigureLines` with the provider's logo and a share bar in its colour. */
export function ShareRow({
  providerId,
  shareRatio,
  children,
  ...lines
}: ShareRowProps): ReactElement {
  const { colors, providerColors } = useTheme()
  return (
    <View style={[styles.row, { borderBottomColor: colors.separator }]}>
      <ProviderLogo providerId={providerId} size={LOGO_SIZE} />
      <View style={styles.content}>
        <FigureLines {...lines} />
        <ShareBar ratio={shareRatio} color={providerColors[providerId]} />
        {children}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  lines: { gap: 2 },
  titleLine: { alignItems: 'baseline', flexDirection: 'row', gap: spacing.md },
  names: {
    alignItems: 'baseline',
    columnGap: spacing.sm,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  row: { borderBottomWidth: 1, flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  content: { flex: 1, gap: spacing.sm },
})

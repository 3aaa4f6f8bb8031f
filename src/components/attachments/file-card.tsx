import FileText from 'lucide-react-native/icons/file-text'
import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { MAX_CHROME_FONT_SCALE, radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

/** The height of a file card, and the side of a thumbnail beside it. */
export const TILE_SIZE = 60

const ICON_TILE_SIZE = 42
const MAX_CARD_WIDTH = 232

interface FileCardProps {
  fileName: string
  description: string
  isBusy?: boolean
}

export function FileCard({ fileName, description, isBusy }: FileCardProps): ReactElement {
  const { colors } = useTheme()
  return (
    <View
      accessible
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.separator }]}
    >
      <View style={[styles.iconTile, { backgroundColor: colors.fill }]}>
        {isBusy ? (
          <ActivityIndicator aria-hidden size="small" color={colors.secondary} />
        ) : (
          <Icon glyph={FileText} color="secondary" />
        )}
      </View>
      <View style={styles.labels}>
        <AppText
          variant="compact"
          font="medium"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {fileName}
        </AppText>
        <AppText
          variant="caption"
          color="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {description}
        </AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    borderRadius: radius.lg,
    borderWidth: 1,
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacing.sm + 2,
    height: TILE_SIZE,
    maxWidth: MAX_CARD_WIDTH,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
  iconTile: {
    alignItems: 'center',
    borderRadius: radius.sm + 2,
    height: ICON_TILE_SIZE,
    justifyContent: 'center',
    width: ICON_TILE_SIZE,
  },
  labels: { flexShrink: 1 },
})

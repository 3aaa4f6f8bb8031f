import Check from 'lucide-react-native/icons/check'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { ProviderLogo } from '@/components/ui/provider-logo'
import { Touchable } from '@/components/ui/touchable'
import type { SynthesisSource } from '@/domain/synthesis'
import { type ClaimQuote, describeQuoteStatus } from '@/domain/synthesis-quotes'
import { radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

export type ShowPassage = (source: SynthesisSource, passage: string) => void

interface QuoteCardProps {
  quote: ClaimQuote
  onShowPassage: ShowPassage
}

/** A quote with the result of its check. A verified one opens its passage. */
export function QuoteCard({ quote, onShowPassage }: QuoteCardProps): ReactElement {
  const { colors } = useTheme()
  const { source, text } = quote
  const isVerified = quote.status === 'verified'
  const statusText = describeQuoteStatus(quote)
  const cardStyle = [styles.card, { backgroundColor: colors.background }]
  const content = (
    <>
      <View style={styles.quote}>
        {source && isVerified && (
          <View style={styles.logo}>
            <ProviderLogo providerId={source.providerId} size={14} hasTile={false} />
          </View>
        )}
        <AppText variant="compact" color={isVerified ? 'primary' : 'secondary'} style={styles.text}>
          “{text}”
        </AppText>
      </View>
      <View style={styles.status}>
        <Icon
          glyph={isVerified ? Check : CircleQuestionMark}
          size={14}
          color={isVerified ? 'success' : 'warning'}
        />
        <AppText variant="caption" color={isVerified ? 'secondary' : 'warning'} style={styles.text}>
          {statusText}
        </AppText>
        {isVerified && (
          <View style={styles.link}>
            <AppText variant="caption" font="medium">
              Show
            </AppText>
            <Icon glyph={ChevronRight} size={14} color="secondary" />
          </View>
        )}
      </View>
    </>
  )

  if (!source || !isVerified) {
    return (
      <View accessible style={cardStyle}>
        {content}
      </View>
    )
  }
  return (
    <Touchable
      aria-label={`“${text}” ${statusText}. Show`}
      onPress={() => onShowPassage(source, text)}
      style={cardStyle}
    >
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.md, gap: 6, padding: spacing.md - 2 },
  quote: { flexDirection: 'row', gap: spacing.sm },
  logo: { paddingTop: 3 },
  status: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
  link: { alignItems: 'center', flexDirection: 'row', gap: 2 },
})

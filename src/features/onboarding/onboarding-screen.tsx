import KeyRound from 'lucide-react-native/icons/key-round'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { AppMark } from '@/components/ui/app-mark'
import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { FactRow } from '@/components/ui/fact-row'
import { Screen } from '@/components/ui/screen'
import { openSettings } from '@/hooks/settings-route'
import { MAX_CHROME_FONT_SCALE, spacing } from '@/theme/tokens'

import { AnswerIllustration } from './answer-illustration'

/** In a lower window, the illustration would push the main button out of view. */
const MIN_ILLUSTRATED_HEIGHT = 740

export function OnboardingScreen(): ReactElement {
  const { height, fontScale } = useWindowDimensions()
  const isIllustrated = height / fontScale >= MIN_ILLUSTRATED_HEIGHT
  return (
    <Screen>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <AppMark size={30} />
          <AppText variant="heading">Juxta</AppText>
        </View>
        <View style={styles.introduction}>
          {isIllustrated && <AnswerIllustration />}
          <AppText
            variant={isIllustrated ? 'title' : 'heading'}
            role="heading"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {'Ask once.\nCompare every answer.'}
          </AppText>
          <FactRow
            icon={KeyRound}
            title="Bring your own keys"
            text="Juxta needs an API key from OpenAI, Anthropic, Google, xAI or Groq. You pay them directly."
          />
          <FactRow
            icon={Lock}
            title="Stays on this phone"
            text="No account and no tracking. Your keys stay in the keychain."
          />
        </View>
        <View style={styles.actions}>
          <Button label="Add a provider key" size="large" onPress={openSettings} />
          <Button label="New Compare" size="large" disabled />
          <AppText variant="caption" color="secondary" style={styles.hint}>
            Compare needs two providers
          </AppText>
        </View>
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  brand: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  introduction: { flexGrow: 1, gap: spacing.xl, justifyContent: 'center' },
  actions: { gap: spacing.sm },
  hint: { textAlign: 'center' },
})

import EyeOff from 'lucide-react-native/icons/eye-off'
import KeyRound from 'lucide-react-native/icons/key-round'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Merge from 'lucide-react-native/icons/merge'
import Send from 'lucide-react-native/icons/send'
import Share from 'lucide-react-native/icons/share'
import Smartphone from 'lucide-react-native/icons/smartphone'
import type { ComponentProps, ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AppMark } from '@/components/ui/app-mark'
import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { FactRow } from '@/components/ui/fact-row'
import { Screen } from '@/components/ui/screen'
import { StackHeader } from '@/components/ui/stack-header'
import { spacing } from '@/theme/tokens'

import appConfig from '../../../app.json'

const SECTIONS: { heading: string; facts: ComponentProps<typeof FactRow>[] }[] = [
  {
    heading: 'What leaves this phone',
    facts: [
      {
        icon: Send,
        title: 'What you send',
        text: 'Your prompt, files, instructions and the earlier messages of that thread go straight to each provider you ask: OpenAI, Anthropic, Google, xAI or Groq. Its own terms and privacy policy then apply.',
      },
      {
        icon: Merge,
        title: 'A synthesis',
        text: 'The prompt and the answers to it, including those of other providers, go to the provider of your synthesis model.',
      },
      {
        icon: KeyRound,
        title: 'Your keys',
        text: 'Each key goes only to its own provider, with each request. On this phone it is kept in the keychain.',
      },
      {
        icon: ListChecks,
        title: 'Model list requests',
        text: 'Juxta asks a provider for its models when you test a key or refresh, and about once a day.',
      },
      {
        icon: Share,
        title: 'What you share',
        text: 'A PDF or an answer goes only where you send it from the share sheet.',
      },
    ],
  },
  {
    heading: 'What stays',
    facts: [
      {
        icon: Smartphone,
        title: 'Your history',
        text: 'Conversations, files, usage and settings are stored on this phone. A backup of the phone may include them, but no backup can carry your keys to another phone.',
      },
      {
        icon: EyeOff,
        title: 'No account, no tracking',
        text: 'Juxta has no server, analytics or crash reports. Its developer receives nothing.',
      },
    ],
  },
]

export function AboutScreen(): ReactElement {
  const { bottom } = useSafeAreaInsets()
  return (
    <Screen surface="background">
      <StackHeader title="About" />
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.xl }]}
      >
        <View style={styles.identity}>
          <AppMark size={64} />
          <AppText variant="heading" style={styles.name}>
            Juxta
          </AppText>
          <AppText variant="compact" color="secondary" selectable>
            Version {appConfig.expo.version}
          </AppText>
        </View>
        {SECTIONS.map(({ heading, facts }) => (
          <View key={heading} style={styles.section}>
            <AppText variant="section" role="heading">
              {heading}
            </AppText>
            <Card style={styles.facts}>
              {facts.map((fact) => (
                <FactRow key={fact.title} {...fact} />
              ))}
            </Card>
          </View>
        ))}
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.lg },
  identity: { alignItems: 'center' },
  name: { marginTop: spacing.md },
  section: { gap: spacing.sm },
  facts: { gap: spacing.lg, padding: spacing.lg },
})

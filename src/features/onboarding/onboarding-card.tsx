import KeyRound from 'lucide-react-native/icons/key-round'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { FactRow } from '@/components/ui/fact-row'
import { openSettings } from '@/hooks/settings-route'
import { spacing } from '@/theme/tokens'

export function OnboardingCard(): ReactElement {
  return (
    <Card style={styles.card}>
      <FactRow
        icon={KeyRound}
        title="Bring your own keys"
        text="Your conversations are still here. To ask something new, add an API key from OpenAI, Anthropic, Google, xAI or Groq."
      />
      <Button label="Add a provider key" onPress={openSettings} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    padding: spacing.lg,
  },
})

import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { StateView } from '@/components/ui/state-view'
import { describeError } from '@/domain/error-description'
import { useTheme } from '@/theme/use-theme'

interface FailureScreenProps {
  title: string
  error: unknown
  onRetry(): void
}

/** Needs no provider above it, because it also shows when the app fails to start. */
export function FailureScreen({ title, error, onRetry }: FailureScreenProps): ReactElement {
  const { colors } = useTheme()
  const message = `${describeError(error)}\nNothing has been deleted.`
  return (
    <View style={[styles.screen, { backgroundColor: colors.card }]}>
      <StateView icon={TriangleAlert} title={title} message={message}>
        <Button label="Try again" onPress={onRetry} />
      </StateView>
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
})

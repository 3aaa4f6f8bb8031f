import RotateCw from 'lucide-react-native/icons/rotate-cw'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { REQUEST_ERROR_DESCRIPTIONS } from '@/domain/error-description'
import { formatCountdown } from '@/domain/number-format'
import type { FailureDetails } from '@/domain/request-error'
import { openSettings } from '@/hooks/settings-route'
import { useCountdown } from '@/hooks/use-countdown'
import { spacing } from '@/theme/tokens'

interface RequestFailureProps {
  failure: FailureDetails
  onRetry(): void
  onChooseModel(): void
}

/** Says what failed and offers Retry, after the provider's delay, beside the action that helps. */
export function RequestFailure({
  failure,
  onRetry,
  onChooseModel,
}: RequestFailureProps): ReactElement {
  const { title, advice, remedy } =
    REQUEST_ERROR_DESCRIPTIONS[failure.errorKind ?? 'provider_error']
  const remainingSeconds = useCountdown(failure.retryAt)
  return (
    <View style={styles.failure}>
      <AppText font="medium" role="alert">
        {title}
      </AppText>
      <AppText variant="compact" color="secondary">
        {remainingSeconds > 0 ? `You can retry in ${formatCountdown(remainingSeconds)}` : advice}
      </AppText>
      {failure.errorMessage && (
        <AppText
          variant="figure"
          color="secondary"
          numberOfLines={8}
          selectable
          style={styles.detail}
        >
          {failure.errorMessage}
        </AppText>
      )}
      <View style={styles.actions}>
        <Button
          label="Retry"
          icon={RotateCw}
          variant="secondary"
          size="small"
          disabled={remainingSeconds > 0}
          onPress={onRetry}
        />
        {remedy === 'settings' && (
          <Button label="Open Settings" size="small" onPress={openSettings} />
        )}
        {remedy === 'model' && (
          <Button label="Choose a model" size="small" onPress={onChooseModel} />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  failure: { gap: 2 },
  detail: { marginTop: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginVertical: spacing.sm },
})

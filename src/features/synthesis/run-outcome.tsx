import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { RequestFailure } from '@/components/message/request-failure'
import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ProviderLogo } from '@/components/ui/provider-logo'
import { getModelName, type ModelRef } from '@/domain/model'
import { useModels } from '@/hooks/use-models'
import type { SynthesisRun } from '@/services/synthesis/synthesis-run'
import { spacing } from '@/theme/tokens'

export type EndedRun = Exclude<SynthesisRun, { status: 'running' }>

interface RunOutcomeProps {
  run: EndedRun
  /** The model that Retry would use. */
  nextModel: ModelRef | null
  onRetry(): void
  onChooseModel(): void
}

function describeRun(run: Exclude<EndedRun, { status: 'failed' }>): [string, string] {
  switch (run.status) {
    case 'stopped':
      return ['Stopped', 'The tokens used until then count in Usage.']
    case 'refused':
      return ['Nothing was sent', run.message]
    case 'unsaved':
      return ['Not saved yet', `${run.message} Saving again costs nothing.`]
  }
}

/** Says why the latest attempt left no stored synthesis. */
export function RunOutcome(props: RunOutcomeProps): ReactElement {
  const { run, nextModel, onRetry, onChooseModel } = props
  const models = useModels()
  if (run.status === 'failed') {
    // A provider's delay does not apply to a retry that goes to another provider.
    const retryAt = nextModel?.providerId === run.model.providerId ? run.failure.retryAt : null
    return (
      <Card style={[styles.card, styles.failure]}>
        <View style={styles.model}>
          <ProviderLogo providerId={run.model.providerId} size={18} />
          <AppText variant="caption" color="secondary">
            {getModelName(models, run.model)}
          </AppText>
        </View>
        <RequestFailure
          failure={{ ...run.failure, retryAt }}
          onRetry={onRetry}
          onChooseModel={onChooseModel}
        />
      </Card>
    )
  }
  const [title, message] = describeRun(run)
  return (
    <Card style={styles.card}>
      <AppText font="medium" role="alert">
        {title}
      </AppText>
      <AppText variant="compact" color="secondary">
        {message}
      </AppText>
      {run.status === 'unsaved' && (
        <Button label="Save again" size="small" onPress={onRetry} style={styles.button} />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  model: { alignItems: 'center', flexDirection: 'row', gap: 6, marginBottom: spacing.xs },
  failure: { paddingBottom: spacing.xs },
  button: { alignSelf: 'flex-start', marginTop: spacing.sm },
})

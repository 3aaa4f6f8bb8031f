import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactElement } from 'react'

import { FailureScreen } from '@/features/shell/failure-screen'

export { RootStack as default } from '@/features/shell/root-stack'

export const unstable_settings = { anchor: '(tabs)' }

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  return <FailureScreen title="This screen couldn't be shown" error={error} onRetry={retry} />
}

import { useQuery } from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { navigateBack } from '@/components/ui/stack-header'
import { ErrorState, LoadingState, StateView } from '@/components/ui/state-view'
import { findTurn } from '@/database/conversation-repository'
import { useServices } from '@/hooks/use-services'
import { queryKeys } from '@/services/query-keys'
import { loadTurnSynthesis } from '@/services/synthesis/turn-synthesis'

import { SynthesisContent } from './synthesis-content'
import { SynthesisHeader } from './synthesis-header'

function SynthesisLoader({ turnId }: { turnId: string }): ReactElement {
  const services = useServices()
  const turnQuery = useQuery({
    queryKey: ['turn', turnId],
    queryFn: async () =>
      (await services.database.read((session) => findTurn(session, turnId))) ?? null,
  })
  const turn = turnQuery.data
  // The conversation's key reloads the synthesis whenever one of its answers changes.
  const synthesisQuery = useQuery({
    queryKey: [...queryKeys.conversation(turn?.conversationId ?? ''), 'synthesis', turnId],
    queryFn: () => loadTurnSynthesis(services, turnId),
    enabled: Boolean(turn),
  })
  if (turn && synthesisQuery.data)
    return <SynthesisContent turn={turn} data={synthesisQuery.data} />

  const failedQuery = [turnQuery, synthesisQuery].find((query) => query.isError)
  return (
    <>
      <SynthesisHeader sources={[]} />
      {failedQuery && (
        <ErrorState
          title="This synthesis couldn't be opened"
          error={failedQuery.error}
          onRetry={failedQuery.refetch}
        />
      )}
      {turn === null && (
        <StateView
          icon={SearchX}
          title="This comparison is gone"
          message="It may have been deleted."
        >
          <Button label="Go back" onPress={navigateBack} />
        </StateView>
      )}
      {!failedQuery && turn !== null && <LoadingState label="Opening the synthesis" />}
    </>
  )
}

export function SynthesisScreen(): ReactElement {
  const { turnId } = useLocalSearchParams<{ turnId: string }>()
  return (
    // A modal has its own insets: iOS shows it below the status bar, and Android behind it.
    <SafeAreaProvider>
      <Screen surface="background">
        <SynthesisLoader key={turnId} turnId={turnId} />
      </Screen>
    </SafeAreaProvider>
  )
}

import { type ReactElement, useEffect, useRef } from 'react'
import { AccessibilityInfo } from 'react-native'

import type { Turn } from '@/domain/conversation'
import { listSourceReplies } from '@/domain/synthesis-sources'
import { useServices } from '@/hooks/use-services'
import { useSynthesisRun } from '@/hooks/use-synthesis-run'
import { stopSynthesis } from '@/services/synthesis/generate-synthesis'
import type { SynthesisRun } from '@/services/synthesis/synthesis-run'
import { dismissSynthesisRun } from '@/services/synthesis/synthesis-runs'
import type { TurnSynthesis } from '@/services/synthesis/turn-synthesis'

import { IdleSynthesis } from './idle-synthesis'
import { SynthesisHeader } from './synthesis-header'
import { SynthesisProgress } from './synthesis-progress'

function useCompletionAnnouncement(run: SynthesisRun | undefined): void {
  const previousRun = useRef(run)
  useEffect(() => {
    if (previousRun.current?.status === 'running' && run?.status !== 'running') {
      AccessibilityInfo.announceForAccessibility(
        run ? 'The synthesis needs attention' : 'Synthesis ready',
      )
    }
    previousRun.current = run
  }, [run])
}

export function SynthesisContent({
  turn,
  data,
}: {
  turn: Turn
  data: TurnSynthesis
}): ReactElement {
  const services = useServices()
  const run = useSynthesisRun(turn.id)
  useCompletionAnnouncement(run)
  useEffect(() => () => dismissSynthesisRun(services, turn.id), [services, turn.id])

  const { replies } = data
  if (run?.status === 'running') {
    return (
      <>
        <SynthesisHeader sources={run.sources} />
        <SynthesisProgress
          sectionKey={run.sectionKey}
          onStop={() => void stopSynthesis(services, turn.id)}
        />
      </>
    )
  }
  const synthesis = (run?.status === 'unsaved' ? run.synthesis : null) ?? data.synthesis
  return (
    <>
      <SynthesisHeader sources={synthesis?.sources ?? listSourceReplies(replies)} />
      <IdleSynthesis turn={turn} replies={replies} synthesis={synthesis} run={run} />
    </>
  )
}

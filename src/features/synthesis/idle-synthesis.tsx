import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { type ReactElement, useEffect, useState } from 'react'

import { SynthesisModelPicker } from '@/components/synthesis/synthesis-model-picker'
import { Banner } from '@/components/ui/banner'
import { TextButton } from '@/components/ui/text-button'
import type { Turn } from '@/domain/conversation'
import type { Message } from '@/domain/message'
import { listUsableProviderIds } from '@/domain/settings'
import { MIN_SOURCE_COUNT, type Synthesis } from '@/domain/synthesis'
import { listSourceReplies } from '@/domain/synthesis-sources'
import { openSettings } from '@/hooks/settings-route'
import { useIsOnline } from '@/hooks/use-is-online'
import { useServices } from '@/hooks/use-services'
import { useSettings } from '@/hooks/use-settings'
import { useSynthesisModel } from '@/hooks/use-synthesis-model'
import { generateSynthesis } from '@/services/synthesis/generate-synthesis'
import { dismissSynthesisRun } from '@/services/synthesis/synthesis-runs'

import { type EndedRun, RunOutcome } from './run-outcome'
import { SynthesisResult } from './synthesis-result'
import { SynthesisStart } from './synthesis-start'

interface IdleSynthesisProps {
  turn: Turn
  replies: readonly Message[]
  synthesis: Synthesis | null
  run: EndedRun | undefined
}

/** The sheet while no request runs: the synthesis if there is one, and what prevents the next. */
export function IdleSynthesis({ turn, replies, synthesis, run }: IdleSynthesisProps): ReactElement {
  const services = useServices()
  const isOnline = useIsOnline()
  const hasUsableProvider = listUsableProviderIds(useSettings()).length > 0
  const { model, problem, saveModel, saveError } = useSynthesisModel()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const openPicker = (): void => setIsPickerOpen(true)
  const startSynthesis = (): void => void generateSynthesis(services, turn)
  const hasEnoughAnswers = listSourceReplies(replies).length >= MIN_SOURCE_COUNT
  const canSend = isOnline && hasEnoughAnswers && problem === null

  // The banners give the cause of such a refusal, and leave when the cause does.
  const isRefusalExplained = run?.status === 'refused' && !canSend
  useEffect(() => {
    if (isRefusalExplained) dismissSynthesisRun(services, turn.id)
  }, [isRefusalExplained, services, turn.id])

  const notices = (
    <>
      {run && !isRefusalExplained && (
        <RunOutcome
          run={run}
          nextModel={model}
          onRetry={startSynthesis}
          onChooseModel={openPicker}
        />
      )}
      {!isOnline && (
        <Banner
          icon={WifiOff}
          text={
            synthesis
              ? "You're offline. Reading and exporting still work."
              : "You're offline. Connect to synthesise."
          }
        />
      )}
      {!hasEnoughAnswers && (
        <Banner
          icon={Info}
          iconColor="info"
          text="A synthesis needs two finished answers with text. Retry or regenerate a column first."
        />
      )}
      {problem !== null && (
        <Banner icon={TriangleAlert} text="The synthesis model can't be used.">
          {hasUsableProvider ? (
            <TextButton label="Change" onPress={openPicker} />
          ) : (
            <TextButton label="Open Settings" onPress={openSettings} />
          )}
        </Banner>
      )}
      {saveError && <Banner icon={TriangleAlert} text={saveError} />}
    </>
  )
  const hasOwnRetry = run?.status === 'failed' || run?.status === 'unsaved'
  return (
    <>
      {synthesis ? (
        <SynthesisResult
          synthesis={synthesis}
          replies={replies}
          isSaved={run?.status !== 'unsaved' || run.synthesis === null}
          canRegenerate={canSend && !hasOwnRetry}
          onRegenerate={startSynthesis}
        >
          {notices}
        </SynthesisResult>
      ) : (
        <SynthesisStart canStart={canSend} onStart={hasOwnRetry ? undefined : startSynthesis}>
          {notices}
        </SynthesisStart>
      )}
      {isPickerOpen && (
        <SynthesisModelPicker
          selectedModel={model}
          onSelect={saveModel}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  )
}

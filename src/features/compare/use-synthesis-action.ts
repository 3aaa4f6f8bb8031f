import { useQuery } from '@tanstack/react-query'
import type { LucideIcon } from 'lucide-react-native'
import GitMerge from 'lucide-react-native/icons/git-merge'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'

import { listSynthesisAvailability } from '@/database/synthesis-repository'
import type { Turn } from '@/domain/conversation'
import { MIN_SOURCE_COUNT } from '@/domain/synthesis'
import { openSynthesis } from '@/hooks/synthesis-route'
import { useServices } from '@/hooks/use-services'
import { useSynthesisRun } from '@/hooks/use-synthesis-run'
import { queryKeys } from '@/services/query-keys'
import { generateSynthesis } from '@/services/synthesis/generate-synthesis'
import type { SynthesisRun } from '@/services/synthesis/synthesis-run'

const RUN_LABELS: Record<SynthesisRun['status'], string> = {
  running: 'Synthesising…',
  stopped: 'Synthesis stopped',
  refused: 'Synthesis failed',
  failed: 'Synthesis failed',
  unsaved: 'Synthesis not saved',
}

interface SynthesisAction {
  label: string
  icon: LucideIcon
  disabled: boolean
  onPress(): void
}

/** Returns the props of a turn's button. It sends a request only if there is nothing to show. */
export function useSynthesisAction(turn: Turn): SynthesisAction {
  const services = useServices()
  const run = useSynthesisRun(turn.id)
  const { data: availability } = useQuery({
    queryKey: [...queryKeys.conversation(turn.conversationId), 'synthesis-availability'],
    queryFn: () =>
      services.database.read((session) => listSynthesisAvailability(session, turn.conversationId)),
    select: (entries) => entries.find((entry) => entry.turnId === turn.id),
  })

  if (run || availability?.hasSynthesis) {
    return {
      label: run ? RUN_LABELS[run.status] : 'View synthesis',
      icon: run && run.status !== 'running' ? TriangleAlert : GitMerge,
      disabled: false,
      onPress: () => openSynthesis(turn.id),
    }
  }
  return {
    label: 'Synthesise',
    icon: GitMerge,
    disabled: (availability?.doneReplyCount ?? 0) < MIN_SOURCE_COUNT,
    onPress() {
      void generateSynthesis(services, turn)
      openSynthesis(turn.id)
    },
  }
}

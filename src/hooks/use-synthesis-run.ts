import { useStore } from 'zustand'

import { getSynthesisRuns, type SynthesisRun } from '@/services/synthesis/synthesis-runs'

import { useServices } from './use-services'

export function useSynthesisRun(turnId: string): SynthesisRun | undefined {
  return useStore(getSynthesisRuns(useServices()), (runs) => runs[turnId])
}

import { useStore } from 'zustand'

import type { SynthesisRun } from '@/services/synthesis/synthesis-run'

import { useServices } from './use-services'

export function useSynthesisRun(turnId: string): SynthesisRun | undefined {
  return useStore(useServices().synthesisRuns, (runs) => runs[turnId])
}

import type { Services } from '../services'
import type { SynthesisRun } from './synthesis-run'

export function getSynthesisRun(services: Services, turnId: string): SynthesisRun | undefined {
  return services.synthesisRuns.getState()[turnId]
}

/** A null `run` removes the turn's entry. */
export function setSynthesisRun(
  services: Services,
  turnId: string,
  run: SynthesisRun | null,
): void {
  services.synthesisRuns.setState(
    ({ [turnId]: replacedRun, ...runs }) => (run ? { ...runs, [turnId]: run } : runs),
    true,
  )
}

/** Forgets an outcome that the user has seen. A running or unsaved attempt remains. */
export function dismissSynthesisRun(services: Services, turnId: string): void {
  const status = getSynthesisRun(services, turnId)?.status
  if (status !== 'running' && status !== 'unsaved') setSynthesisRun(services, turnId, null)
}

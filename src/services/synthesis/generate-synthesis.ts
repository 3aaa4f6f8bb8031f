import type { Turn } from '@/domain/conversation'
import { describeError } from '@/domain/error-description'
import type { ReplyMetrics } from '@/domain/message'
import type { ModelInfo } from '@/domain/model'
import { RefusalError } from '@/domain/refusal-error'
import { MIN_SOURCE_COUNT, type SynthesisSections } from '@/domain/synthesis'
import { SECTION_LABELS } from '@/domain/synthesis-claims'
import { assignRandomLabels, listSourceReplies } from '@/domain/synthesis-sources'

import { assertOnline } from '../connectivity'
import type { RequestProgress } from '../generation/request-progress'
import { runRequest } from '../generation/request-runner'
import { getUsableModel } from '../generation/usable-model'
import { recordUsage } from '../generation/usage-recording'
import { loadModels } from '../model-catalog'
import type { Services } from '../services'
import { runTask, stopTasks } from '../tasks'
import { finishSynthesis } from './finish-synthesis'
import { resolveSynthesisModel } from './synthesis-model'
import { buildSynthesisRequest } from './synthesis-request'
import { getSynthesisRun, setSynthesisRun } from './synthesis-runs'
import { loadTurnSynthesis } from './turn-synthesis'

/** Longer than any field name, which a batch boundary can split. */
const SCAN_OVERLAP_LENGTH = 20

function getTaskId(turnId: string): string {
  return `synthesis:${turnId}`
}

async function getSynthesisModel(services: Services): Promise<ModelInfo> {
  const choice = resolveSynthesisModel(services.settings.getState(), await loadModels(services))
  if (choice.problem === null) return getUsableModel(services, choice.model)
  throw new RefusalError(`synthesis model ${choice.model?.modelId} is unusable`, choice.problem)
}

/** Calls `onSection` as each section's field name arrives in the JSON. */
function createSectionReporter(
  onSection: (sectionKey: keyof SynthesisSections, metrics: ReplyMetrics) => void,
): (progress: RequestProgress, measureMetrics: () => ReplyMetrics) => void {
  let scannedLength = 0
  return ({ text }, measureMetrics) => {
    const newText = text.slice(Math.max(scannedLength - SCAN_OVERLAP_LENGTH, 0))
    scannedLength = text.length
    const section = SECTION_LABELS.findLast(({ key }) => newText.includes(`"${key}"`))
    if (section) onSection(section.key, measureMetrics())
  }
}

async function requestSynthesis(
  services: Services,
  turn: Turn,
  stopSignal: AbortSignal,
): Promise<void> {
  const { promptText, replies, synthesis } = await loadTurnSynthesis(services, turn.id)
  const answers = assignRandomLabels(listSourceReplies(replies))
  if (answers.length < MIN_SOURCE_COUNT) {
    throw new RefusalError(
      `source count ${answers.length} is below MIN_SOURCE_COUNT ${MIN_SOURCE_COUNT}`,
      'A synthesis needs two finished answers with text.',
    )
  }
  assertOnline(services)
  const model = await getSynthesisModel(services)
  const attemptId = services.dependencies.createId()
  const content = buildSynthesisRequest({ model, promptText, answers, boundary: attemptId })
  const sources = answers.map((answer) => answer.source)
  const publishSection = (sectionKey: keyof SynthesisSections | null): void =>
    setSynthesisRun(services, turn.id, { status: 'running', sources, sectionKey })
  publishSection(null)
  const onProgress = createSectionReporter((sectionKey, metrics) => {
    publishSection(sectionKey)
    // The final write replaces this record. It remains if the system ends the app first.
    const usage = {
      attemptId,
      conversationId: turn.conversationId,
      kind: 'synthesis' as const,
      model,
      at: services.dependencies.getTime(),
    }
    services.database
      .write((session) => recordUsage(session, usage, metrics))
      .catch(() => undefined)
  })
  const outcome = await runRequest(services, content, { stopSignal, onProgress })
  await finishSynthesis(
    services,
    { attemptId, turn, model, sources, isRegeneration: synthesis !== null },
    outcome,
  )
}

/**
 * Sends one paid request and resolves when it has ended. It never rejects: a failure is the turn's
 * `SynthesisRun`. A result that only failed to save is saved again instead.
 */
export function generateSynthesis(services: Services, turn: Turn): Promise<void> {
  const { conversationId } = turn
  const identity = { id: getTaskId(turn.id), conversationId, kind: 'synthesis' as const }
  return runTask(services, identity, async (stopSignal) => {
    const previousRun = getSynthesisRun(services, turn.id)
    if (previousRun?.status === 'unsaved') return previousRun.retrySave()
    setSynthesisRun(services, turn.id, { status: 'running', sources: [], sectionKey: null })
    try {
      await requestSynthesis(services, turn, stopSignal)
    } catch (error) {
      setSynthesisRun(services, turn.id, { status: 'refused', message: describeError(error) })
    }
  })
}

export function stopSynthesis(services: Services, turnId: string): Promise<void> {
  return stopTasks(services, (task) => task.id === getTaskId(turnId))
}

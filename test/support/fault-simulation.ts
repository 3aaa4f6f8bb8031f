import { RefusalError } from '@/domain/refusal-error'
import { RequestError } from '@/domain/request-error'
import { changeThreadModel, deleteConversation, loadConversation } from '@/services/conversations'
import { retryReply } from '@/services/generation/retry-reply'
import { stopReplies } from '@/services/generation/submit-prompt'

import { launchServices } from './app-launch'
import { createManualStreams } from './manual-streams'
import { findLostCheckpoints, findStorageViolations, readCheckpoints } from './storage-invariants'
import { createTestDevice } from './test-device'
import { readReplies, sendPrompt, startServices } from './test-services'

const FAILURE_KINDS = ['network', 'rate_limited', 'overloaded', 'provider_error'] as const
const PIXEL_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg=='

export interface Step {
  action:
    | 'startSingle'
    | 'startCompare'
    | 'followUp'
    | 'stop'
    | 'retry'
    | 'switchModel'
    | 'delete'
    | 'emitText'
    | 'emitImage'
    | 'finish'
    | 'fail'
    | 'toggleNetwork'
    | 'toggleBackground'
    | 'waitForCheckpoint'
    | 'waitForTimeout'
    | 'restart'
  /** Selects the conversation, reply or stream, modulo their number. */
  targetIndex: number
  /** Starts the next step while this one's writes are still in progress. */
  overlapsNextStep: boolean
}

function selectItem<Item>(items: readonly Item[], index: number) {
  return items[index % items.length]
}

/** Drives the services on real SQLite through the actions of a user, a provider and the system. */
export async function createFaultSimulation() {
  const { streams, createChatProvider } = createManualStreams()
  const device = createTestDevice({ createChatProvider })
  let launch: Awaited<ReturnType<typeof launchServices>> = await startServices({ device })
  const conversationIds: string[] = []
  const violations: string[] = []

  async function runUserAction({ action, targetIndex }: Step) {
    const { services } = launch
    if (action === 'startSingle' || action === 'startCompare') {
      const mode = action === 'startSingle' ? 'single' : 'compare'
      conversationIds.push(await sendPrompt(services, 'A prompt', { mode }))
      return
    }
    const conversationId = selectItem(conversationIds, targetIndex)
    if (!conversationId) return
    if (action === 'followUp') await sendPrompt(services, 'A follow-up', { conversationId })
    if (action === 'stop') await stopReplies(services, conversationId)
    if (action === 'delete') {
      conversationIds.splice(conversationIds.indexOf(conversationId), 1)
      await deleteConversation(services, conversationId)
    }
    if (action === 'retry') {
      const reply = selectItem(await readReplies(services, conversationId), targetIndex)
      if (reply) await retryReply(services, conversationId, reply.id)
    }
    if (action === 'switchModel') {
      const thread = (await loadConversation(services, conversationId))?.threads[0]
      const model = { providerId: 'openai', modelId: 'gpt-6-luna' } as const
      if (thread) await changeThreadModel(services, thread, model)
    }
  }

  async function runProviderAction({ action, targetIndex }: Step) {
    // The newest streams include aborted ones, which must have no effect.
    const stream = selectItem(streams.slice(-3), targetIndex)
    const image = { type: 'image', mimeType: 'image/png', base64: PIXEL_PNG_BASE64 } as const
    if (action === 'emitText') await stream?.emitText(`delta ${targetIndex} `)
    if (action === 'emitImage') await stream?.emit({ type: 'image', image })
    if (action === 'finish') await stream?.finish({ inputTokens: 10, outputTokens: 20 })
    if (action === 'fail')
      await stream?.fail(new RequestError(selectItem(FAILURE_KINDS, targetIndex)!))
  }

  async function restartApp() {
    await launch.terminateApp()
    const checkpoints = await readCheckpoints(device)
    launch = await launchServices(device)
    violations.push(...(await findLostCheckpoints(device, checkpoints)))
  }

  async function runStep(step: Step) {
    const currentLaunch = launch
    const { isOnline, isForeground } = launch.services.device.getState()
    switch (step.action) {
      case 'toggleNetwork':
        return device.setOnline(!isOnline)
      case 'toggleBackground':
        return device.setForeground(!isForeground)
      case 'waitForCheckpoint':
        return jest.advanceTimersByTimeAsync(1000)
      case 'waitForTimeout':
        return jest.advanceTimersByTimeAsync(60_000)
      case 'restart':
        return restartApp()
      case 'emitText':
      case 'emitImage':
      case 'finish':
      case 'fail':
        return runProviderAction(step)
      default:
        runUserAction(step).catch((error) => {
          const isExpected = error instanceof RefusalError || currentLaunch.isTerminated()
          if (!isExpected) violations.push(`${step.action} threw ${error}`)
        })
        if (!step.overlapsNextStep) await jest.advanceTimersByTimeAsync(0)
    }
  }

  /** Lets every request time out, and then inspects the storage. */
  async function findViolations() {
    device.setForeground(true)
    await jest.advanceTimersByTimeAsync(61_000)
    violations.push(...(await findStorageViolations(device)))
    await launch.terminateApp()
    return violations
  }

  return { runStep, findViolations }
}

import { updateMessage } from '@/database/message-repository'
import type { ReplyMetrics } from '@/domain/message'

import type { Services } from '../services'
import { publishLiveReply } from './live-replies'
import { hasOutput, type RequestProgress } from './request-progress'

const PUBLISH_INTERVAL_MS = 50
const CHECKPOINT_INTERVAL_MS = 1000

export interface ProgressReporter {
  report(progress: RequestProgress, measureMetrics: () => ReplyMetrics): void
  dispose(): void
}

/** Throttles one reply's progress to the screen, and checkpoints it to the database. */
export function createProgressReporter(services: Services, messageId: string): ProgressReporter {
  let latest: { progress: RequestProgress; measureMetrics: () => ReplyMetrics } | undefined
  let publishTimer: ReturnType<typeof setTimeout> | undefined
  let hasUnsavedProgress = false

  function publishContent(): void {
    publishTimer = undefined
    if (!latest) return
    const { text, reasoningText } = latest.progress
    publishLiveReply(services, messageId, { content: { text, reasoningText } })
  }

  function writeCheckpoint(): void {
    if (!latest) return
    const state = { status: 'streaming' as const, ...latest.measureMetrics() }
    publishLiveReply(services, messageId, { state })
    if (!hasUnsavedProgress) return
    hasUnsavedProgress = false
    const { text, reasoningText } = latest.progress
    services.database
      .write((session) => updateMessage(session, messageId, { ...state, text, reasoningText }))
      .catch(() => {
        // The next checkpoint tries again, and the final write reports a lasting failure.
        hasUnsavedProgress = true
      })
  }

  const checkpointTimer = setInterval(writeCheckpoint, CHECKPOINT_INTERVAL_MS)
  const unsubscribe = services.device.subscribe((device) => {
    if (!device.isForeground) writeCheckpoint()
  })

  return {
    report(progress, measureMetrics) {
      if (!hasOutput(progress)) return
      const isFirstOutput = latest === undefined
      latest = { progress, measureMetrics }
      hasUnsavedProgress = true
      if (isFirstOutput) {
        publishContent()
        writeCheckpoint()
      } else {
        publishTimer ??= setTimeout(publishContent, PUBLISH_INTERVAL_MS)
      }
    },
    dispose() {
      clearTimeout(publishTimer)
      clearInterval(checkpointTimer)
      unsubscribe()
    },
  }
}

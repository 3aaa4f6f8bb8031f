import type { Thread } from '@/domain/conversation'

import type { LiveReply, Services } from '../services'

const NO_CONTENT = { text: '', reasoningText: '' }

export function publishLiveReply(
  services: Services,
  messageId: string,
  changes: Partial<LiveReply>,
): void {
  services.liveReplies.setState((replies) => ({
    [messageId]: { content: NO_CONTENT, state: {}, ...replies[messageId], ...changes },
  }))
}

export function forgetLiveReply(services: Services, messageId: string): void {
  services.liveReplies.setState(({ [messageId]: forgotten, ...replies }) => replies, true)
}

/** Drops the unsaved replies of deleted threads. */
export function forgetLiveReplies(services: Services, threads: readonly Thread[]): void {
  for (const [messageId, { state }] of Object.entries(services.liveReplies.getState())) {
    if (threads.some((thread) => thread.id === state.threadId)) forgetLiveReply(services, messageId)
  }
}

import { useStore } from 'zustand'

import { isReplyTask } from '@/services/tasks'

import { useServices } from './use-services'

export function useIsReplying(conversationId: string): boolean {
  return useStore(useServices().tasks, (tasks) =>
    tasks.some((task) => isReplyTask(task, conversationId)),
  )
}

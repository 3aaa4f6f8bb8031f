import type { Services, Task } from './services'

type TaskIdentity = Pick<Task, 'id' | 'conversationId' | 'kind'>

/**
 * Registers the task synchronously and runs `operation`. Does nothing if a task with the same `id`
 * is running, which absorbs a double tap.
 */
export async function runTask(
  services: Services,
  identity: TaskIdentity,
  operation: (stopSignal: AbortSignal) => Promise<void>,
): Promise<void> {
  if (services.tasks.getState().some((task) => task.id === identity.id)) return
  const stopController = new AbortController()
  const result = operation(stopController.signal).finally(() =>
    services.tasks.setState((tasks) => tasks.filter((task) => task.id !== identity.id), true),
  )
  const task = { ...identity, stopController, completion: result.catch(() => undefined) }
  services.tasks.setState((tasks) => [...tasks, task], true)
  await result
}

/** Resolves once no matching task runs, including any that a stopped task started. */
export async function stopTasks(
  services: Services,
  isMatch: (task: Task) => boolean,
): Promise<void> {
  const tasks = services.tasks.getState().filter(isMatch)
  if (tasks.length === 0) return
  for (const task of tasks) task.stopController.abort()
  await Promise.all(tasks.map((task) => task.completion))
  await stopTasks(services, isMatch)
}

export function isReplyTask(task: Task, conversationId: string): boolean {
  return task.kind === 'reply' && task.conversationId === conversationId
}

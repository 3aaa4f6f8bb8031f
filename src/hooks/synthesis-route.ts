import { router } from 'expo-router'

/** Opening the route sends no request. */
export function openSynthesis(turnId: string): void {
  router.navigate({ pathname: '/synthesis/[turnId]', params: { turnId } })
}

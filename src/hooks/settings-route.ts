import { router } from 'expo-router'

/** Closes any pushed screens first. A conversation keeps its draft and its running replies. */
export function openSettings(): void {
  if (router.canDismiss()) router.dismissTo('/settings')
  else router.navigate('/settings')
}

import { router } from 'expo-router'

export function openSettings(): void {
  router.navigate('/settings')
}

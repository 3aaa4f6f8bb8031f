import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'

export interface WakeLock {
  setHeld(isHeld: boolean): void
}

const WAKE_LOCK_TAG = 'juxta-generation'

export const deviceWakeLock: WakeLock = {
  setHeld(isHeld) {
    const change = isHeld ? activateKeepAwakeAsync : deactivateKeepAwake
    // The call rejects when the app has no visible window, and then no screen needs the lock.
    change(WAKE_LOCK_TAG).catch(() => undefined)
  },
}

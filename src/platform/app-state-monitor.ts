import { AppState } from 'react-native'

export interface AppStateMonitor {
  subscribe(listener: (isForeground: boolean) => void): void
}

export const deviceAppStateMonitor: AppStateMonitor = {
  subscribe(listener) {
    // iOS's `inactive` state, such as an open Control Center, still runs timers and requests.
    AppState.addEventListener('change', (status) => listener(status !== 'background'))
  },
}

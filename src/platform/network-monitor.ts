import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network'
import { AppState } from 'react-native'

export interface NetworkMonitor {
  /** Reports the current state and each change. Offline means known to be disconnected. */
  subscribe(listener: (isOnline: boolean) => void): void
}

export const deviceNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const reportState = (state: NetworkState): void => listener(state.isConnected !== false)
    const refreshState = (): void =>
      void getNetworkStateAsync().then(reportState, () => listener(true))
    addNetworkStateListener(reportState)
    // Android reports a network that it blocks in the background as disconnected, and expo-network
    // sends no event when the block ends.
    AppState.addEventListener('change', (status) => {
      if (status === 'active') refreshState()
    })
    refreshState()
  },
}

import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network'

export interface NetworkMonitor {
  /** Reports the current state and each change. Offline means known to be disconnected. */
  subscribe(listener: (isOnline: boolean) => void): void
}

export const deviceNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const reportState = (state: NetworkState): void => listener(state.isConnected !== false)
    addNetworkStateListener(reportState)
    getNetworkStateAsync().then(reportState, () => listener(true))
  },
}

import { Linking } from 'react-native'

export interface SystemSettings {
  /** Opens the system's page for this app, where the user grants permissions. */
  openAppPage(): Promise<void>
}

export const deviceSystemSettings: SystemSettings = {
  openAppPage: () => Linking.openSettings(),
}

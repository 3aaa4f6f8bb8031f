import AsyncStorage from '@react-native-async-storage/async-storage'

export interface SettingsStorage {
  getItem(name: string): Promise<string | null>
  setItem(name: string, value: string): Promise<void>
}

export const deviceSettingsStorage: SettingsStorage = AsyncStorage

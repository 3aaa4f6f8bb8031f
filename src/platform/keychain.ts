import * as SecureStore from 'expo-secure-store'

/** Every method rejects while the keychain is locked. */
export interface Keychain {
  getItem(name: string): Promise<string | null>
  setItem(name: string, value: string): Promise<void>
  deleteItem(name: string): Promise<void>
}

const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY }

export const deviceKeychain: Keychain = {
  getItem: (name) => SecureStore.getItemAsync(name, OPTIONS),
  setItem: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
  deleteItem: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
}

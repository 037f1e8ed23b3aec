import * as SecureStore from 'expo-secure-store';

const STORAGE_KEY = 'tokens';

export function createTokenStore() {
  // A backup restored on another phone must not clone the session.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    readTokens: () => SecureStore.getItemAsync(STORAGE_KEY, options),
    writeTokens: (text) => SecureStore.setItemAsync(STORAGE_KEY, text, options),
  };
}

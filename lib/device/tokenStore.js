import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'session-token';

// Readable while the phone is locked, and excluded from a backup that is restored to another phone.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keeps the session token in the iOS Keychain or the Android Keystore. */
export const tokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, STORE_OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, STORE_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, STORE_OPTIONS),
};

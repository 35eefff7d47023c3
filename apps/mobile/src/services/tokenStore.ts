import * as SecureStore from 'expo-secure-store';

// With the default, iOS refuses to read the token while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secretAt = (key: string) => ({
  read: () => SecureStore.getItemAsync(key, OPTIONS),
  write: (secret: string) => SecureStore.setItemAsync(key, secret, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(key, OPTIONS),
});

export const tokenStore = secretAt('session-token');
export const signedOutTokenStore = secretAt('signed-out-tokens');

// The session token, in the keychain or keystore of this device only.
import * as SecureStore from "expo-secure-store";

const KEY = "session-token";
// Readable while the screen is locked, so that a send that began before the lock can finish.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  /** Null means signed out. A rejection means that the keychain is locked: try again later. */
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token, OPTIONS),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS),
};

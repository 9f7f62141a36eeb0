// The session token in a browser, which has no keychain.
import type * as native from "./token";

const KEY = "session-token";

export const tokenStore: typeof native.tokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};

import * as SecureStore from "expo-secure-store";

const TOKEN_KEY = "kawo.sessionToken";
// The default, WHEN_UNLOCKED, would hide the token from the location task while an iPhone is locked.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  async getToken() {
    try {
      return await SecureStore.getItemAsync(TOKEN_KEY, STORE_OPTIONS);
    } catch {
      // Android cannot decrypt the value after a keystore reset. Signing in again overwrites it.
      return null;
    }
  },
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, STORE_OPTIONS),
  clearToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, STORE_OPTIONS),
};

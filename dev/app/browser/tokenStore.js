const TOKEN_KEY = "kawo.sessionToken";

// sessionStorage is per tab, so each tab can be signed in to a different account.
export const tokenStore = {
  getToken: async () => window.sessionStorage.getItem(TOKEN_KEY),
  setToken: async (token) => window.sessionStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => window.sessionStorage.removeItem(TOKEN_KEY),
};

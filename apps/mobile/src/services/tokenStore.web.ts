const secretAt = (key: string) => ({
  read: async () => localStorage.getItem(key),
  write: async (secret: string) => localStorage.setItem(key, secret),
  clear: async () => localStorage.removeItem(key),
});

export const tokenStore = secretAt('session-token');
export const signedOutTokenStore = secretAt('signed-out-tokens');

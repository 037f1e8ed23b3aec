export const createMockTokenStore = () => ({
  readTokens: async () => localStorage.getItem('tokens'),
  writeTokens: async (text) => localStorage.setItem('tokens', text),
});

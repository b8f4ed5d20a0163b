/** The `adapters` parameter of `createServices`, with an in-memory token store. */
export function createFakeAdapters() {
  let storedToken = null;

  return {
    apiUrl: 'https://api.example.com',
    tokenStore: {
      readToken: jest.fn(async () => storedToken),
      writeToken: jest.fn(async (token) => {
        storedToken = token;
      }),
      deleteToken: jest.fn(async () => {
        storedToken = null;
      }),
    },
    shareImage: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    activateKeepAwake: jest.fn(async () => {}),
    deactivateKeepAwake: jest.fn(async () => {}),
  };
}

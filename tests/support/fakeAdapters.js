/** `runTask` runs the defined task, as the system's scheduler would. */
function createFakeBackgroundTask() {
  const backgroundTask = {
    isRegistered: false,
    runTask: null,
    defineTask(runTask) {
      backgroundTask.runTask = runTask;
    },
    async registerTask() {
      backgroundTask.isRegistered = true;
    },
    async unregisterTask() {
      backgroundTask.isRegistered = false;
    },
  };
  return backgroundTask;
}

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
    backgroundTask: createFakeBackgroundTask(),
    shareImage: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
    shareWorkbook: jest.fn(async () => {}),
    deleteSharedFiles: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    activateKeepAwake: jest.fn(async () => {}),
    deactivateKeepAwake: jest.fn(async () => {}),
  };
}

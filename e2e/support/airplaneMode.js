/** Runs in the page. The flag is in sessionStorage, so that it survives a reload. */
function overrideOnlineState() {
  Object.defineProperty(navigator, 'onLine', { get: () => sessionStorage.getItem('isOffline') !== 'true' });
}

/** Runs in the page. */
function updateOnlineState(isOffline) {
  sessionStorage.setItem('isOffline', isOffline);
  window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
}

/**
 * Returns `setAirplaneMode(isEnabled)`, which cuts the API's HTTP and WebSocket traffic. The preview's files
 * still load, as an installed app starts without a network. Call this before the first navigation.
 */
export async function installAirplaneMode(page, apiUrl) {
  const apiUrlPattern = `${apiUrl}/**`;
  const abortRequest = (route) => route.abort('internetdisconnected');
  const openSockets = [];
  let isOffline = false;

  await page.addInitScript(overrideOnlineState);
  await page.routeWebSocket(/\/ws$/, async (pageSocket) => {
    if (isOffline) {
      await pageSocket.close();
      return;
    }
    const serverSocket = pageSocket.connectToServer();
    openSockets.push(pageSocket, serverSocket);
    // Playwright would forward a message in transit to the closed serverSocket, which logs a console error.
    pageSocket.onMessage((message) => {
      if (openSockets.includes(serverSocket)) serverSocket.send(message);
    });
  });

  return async function setAirplaneMode(isEnabled) {
    isOffline = isEnabled;
    if (isEnabled) {
      await page.route(apiUrlPattern, abortRequest);
      await Promise.all(openSockets.splice(0).map((socket) => socket.close()));
    } else {
      await page.unroute(apiUrlPattern, abortRequest);
    }
    await page.evaluate(updateOnlineState, isEnabled);
  };
}

const listeners = new Set();

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function emitNetworkState(isConnected) {
  const networkState = {
    isConnected,
    isInternetReachable: isConnected,
    type: isConnected ? 'CELLULAR' : 'NONE',
  };
  for (const listener of listeners) listener(networkState);
}

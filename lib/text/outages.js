const TEXTS_BY_OUTAGE = {
  network: {
    label: 'Offline',
    cause: 'You’re offline',
    closeWarning: 'You’re offline, so this list may be out of date. Closing needs a signal.',
    passWarning: 'You’re offline, so this pass may be out of date.',
    staffWarning: 'Changes to staff need a connection.',
    signOutTitle: 'Sign out while offline?',
    signOutWarning: 'Signing in again needs a signal. Without one, nobody can check guests in on this phone.',
  },
  server: {
    label: 'Server error',
    cause: 'The server is having trouble',
    closeWarning: 'The server is having trouble, so this list may be out of date.',
    passWarning: 'The server is having trouble, so this pass may be out of date.',
    staffWarning: 'This list may be out of date.',
    signOutTitle: 'Sign out during a server error?',
    signOutWarning:
      'Signing in again needs the server. Until then, nobody can check guests in on this phone.',
  },
};

/** `outage` is 'network' when the last request had no response, and 'server' when it had status 5xx. */
export function describeOutage(outage) {
  return TEXTS_BY_OUTAGE[outage];
}

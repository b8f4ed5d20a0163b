import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { useEffect } from 'react';

import { ServicesContext } from '../../lib/hooks/session/useServices';
import { createServices } from '../../lib/session/services';
import { ACCOUNT_KEY } from '../../lib/storage/recordKeys';
import { createRecordStorage } from '../../lib/storage/recordStorage';
import { createPreferencesStore } from '../../lib/stores/preferencesStore';
import { advanceTime } from './deviceEvents';
import { createFakeAdapters } from './fakeAdapters';

/** Writes `preferences`, and the token and account record of a signed-in `user`. No tour is cached. */
async function seedDevice(server, tokenStore, user, preferences) {
  const storage = createRecordStorage(AsyncStorage, console.error);
  const preferencesStore = createPreferencesStore(storage);
  await preferencesStore.loadPreferences();
  await preferencesStore.updatePreferences(preferences);
  if (!user) return;

  const { token, ...account } = server.addSession(user, preferencesStore.getState().deviceId);
  await tokenStore.writeToken(token);
  await preferencesStore.updatePreferences({ partnerCode: account.partner.code });
  await storage.writeRecord(ACCOUNT_KEY, account);
}

/** Unmounting simulates the end of the process, so it stops the session's timers and requests. */
function ServicesProvider({ services, children }) {
  useEffect(() => () => services.sessionManager.suspendSession(), [services]);
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

async function launchApp(adapters, initialUrl) {
  const services = createServices(adapters, AsyncStorage);
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await advanceTime(0);
}

/**
 * Starts the whole app against `server`, a result of `createFakeServer`.
 *
 * @param {object | null} [options.user] The signed-in user, by default the guide. null starts signed out.
 * @param {object} [options.preferences] Values of the preferences store.
 */
export async function renderApp(server, { user = server.guide, initialUrl = '/', preferences = {} } = {}) {
  const adapters = createFakeAdapters();
  await seedDevice(server, adapters.tokenStore, user, preferences);
  await launchApp(adapters, initialUrl);

  /** A cold start: only the token store and AsyncStorage are kept. */
  async function restartApp(restartUrl = '/') {
    await screen.unmountAsync();
    await launchApp(adapters, restartUrl);
  }

  return { adapters, restartApp };
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { ServicesProvider } from '../../components/shell/ServicesProvider';
import { createServices } from '../../lib/session/services';
import { advanceTime } from './deviceEvents';
import { createFakeAdapters } from './fakeAdapters';

/** Leaves the token store and AsyncStorage as an earlier run of the app would, without cached tours. */
async function prepareDevice(adapters, { partner, user, preferences }) {
  const services = createServices(adapters, AsyncStorage);
  await services.sessionManager.restoreSession();
  await services.preferencesStore.updatePreferences(preferences);
  if (!user) return;

  const credentials = { partner_code: partner.code, username: user.username, password: user.password };
  await services.sessionManager.signInWithPassword(credentials);
  await services.sessionManager.suspendSession();
}

async function launchApp(adapters, initialUrl) {
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesProvider adapters={adapters}>{children}</ServicesProvider>,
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
  await prepareDevice(adapters, { partner: server.partner, user, preferences });
  await launchApp(adapters, initialUrl);

  /** A cold start: only the token store and AsyncStorage are kept. */
  async function restartApp(restartUrl = '/') {
    await screen.unmountAsync();
    await launchApp(adapters, restartUrl);
  }

  return { adapters, restartApp };
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { ServicesContext } from './lib/hooks/session/useServices';
import { logError } from './lib/logging/logger';
import { createServices } from './lib/session/services';

/** Starts the app. `adapters` are the API URL and the device functions; see lib/device. */
export function registerApp(adapters) {
  const routeContext = require.context('./app');
  // Created outside React, because the background task runs without a mounted component.
  const services = createServices(adapters, AsyncStorage);

  function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    );
  }

  preventAutoHideAsync().catch((error) => logError('preventAutoHide', error));
  registerRootComponent(App);
}

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { ServicesProvider } from './components/shell/ServicesProvider';

/** Starts the app. `adapters` are the API URL and the device functions; see lib/device. */
export function registerApp(adapters) {
  const routeContext = require.context('./app');

  function App() {
    return (
      <ServicesProvider adapters={adapters}>
        <ExpoRoot context={routeContext} />
      </ServicesProvider>
    );
  }

  preventAutoHideAsync();
  registerRootComponent(App);
}

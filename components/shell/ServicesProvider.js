import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

import { ServicesContext } from '../../lib/hooks/useServices';
import { createServices } from '../../lib/sync/services';

export function ServicesProvider({ adapters, children }) {
  const [services] = useState(() => createServices(adapters, AsyncStorage));

  useEffect(() => {
    services.restoreSession();
    return () => {
      services.sessionStore.getState().session?.closeSession();
    };
  }, [services]);

  return <ServicesContext value={services}>{children}</ServicesContext>;
}

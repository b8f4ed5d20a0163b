import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

import { ServicesContext } from '../../lib/hooks/session/useServices';
import { logError } from '../../lib/logging/logger';
import { createServices } from '../../lib/session/services';

export function ServicesProvider({ adapters, children }) {
  const [services] = useState(() => createServices(adapters, AsyncStorage));

  useEffect(() => {
    services.sessionManager.restoreSession().catch((error) => logError('restoreSession', error));
    return () => {
      services.sessionManager.suspendSession();
    };
  }, [services]);

  return <ServicesContext value={services}>{children}</ServicesContext>;
}

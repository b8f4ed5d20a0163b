import { useEffect, useState } from 'react';

import { logError } from '../../logging/logger';
import { useSession } from '../session/useSession';
import { useIsOnline } from '../session/useSyncStatus';

// No WebSocket message reports a change of may_hold_changes.
const POLL_INTERVAL_MS = 10_000;

/** The other devices that may have pending actions for `tour`. A change of the tour refetches them. */
export function useSilentDevices(tour) {
  const { listTourDevices } = useSession().manifests;
  const isOnline = useIsOnline();
  const [devices, setDevices] = useState([]);

  useEffect(() => {
    let isCurrent = true;
    async function refreshDevices() {
      try {
        const tourDevices = await listTourDevices(tour.id);
        if (isCurrent) setDevices(tourDevices);
      } catch (error) {
        logError('listTourDevices', error);
      }
    }

    refreshDevices();
    const timer = setInterval(refreshDevices, POLL_INTERVAL_MS);
    return () => {
      isCurrent = false;
      clearInterval(timer);
    };
  }, [listTourDevices, tour.id, tour.version, isOnline]);

  // While this device is offline, last_seen_at is stale.
  return isOnline ? devices.filter((device) => device.may_hold_changes) : [];
}

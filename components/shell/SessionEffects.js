import { router } from 'expo-router';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import { playHaptic } from '../../lib/feedback/haptics';
import { hideToast, showToast } from '../../lib/feedback/toasts';
import { useAccount } from '../../lib/hooks/useAccount';
import { useNewAlertListener } from '../../lib/hooks/useAlerts';
import { useSyncLifecycle } from '../../lib/hooks/useSyncLifecycle';
import { summarizeAlerts } from '../../lib/text/alerts';

/** Mounted while a user is signed in. It runs the sync and reports new alerts on whichever screen is open. */
export function SessionEffects() {
  const { timeZone } = useAccount();
  useSyncLifecycle();

  useNewAlertListener(
    useLatestCallback((alerts) => {
      playHaptic('warning');
      showToast({
        message: summarizeAlerts(alerts, timeZone),
        action: { label: 'Review', onPress: () => router.navigate('/sync') },
        isError: true,
      });
    }),
  );

  useEffect(() => hideToast, []);

  return null;
}

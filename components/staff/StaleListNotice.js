import { useIsOnline } from '../../lib/hooks/session/useSyncStatus';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Notice } from '../ui/Notice';

/** Says why the loaded staff list may be out of date, or renders nothing. */
export function StaleListNotice({ refresh }) {
  const isOnline = useIsOnline();
  const isOffline = refresh.error ? refresh.error.code === 'network_unavailable' : !isOnline;

  if (isOffline) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        title="You’re offline"
        message="Changes to staff need a connection."
      />
    );
  }
  return (
    <ErrorNotice error={refresh.error} actions={[{ label: 'Try again', onPress: refresh.retryRefresh }]} />
  );
}

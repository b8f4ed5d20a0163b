import { useOutage } from '../../lib/hooks/session/useSyncStatus';
import { describeOutage } from '../../lib/text/outages';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Notice } from '../ui/Notice';

/** Says why the loaded staff list may be out of date, or renders nothing. */
export function StaleListNotice({ refresh }) {
  const sessionOutage = useOutage();
  const refreshOutage = refresh.error?.code === 'network_unavailable' ? 'network' : null;
  const outage = refresh.error ? refreshOutage : sessionOutage;

  if (outage) {
    const { cause, staffWarning } = describeOutage(outage);
    return <Notice tone="warning" icon="cloud-offline-outline" title={cause} message={staffWarning} />;
  }
  return (
    <ErrorNotice error={refresh.error} actions={[{ label: 'Try again', onPress: refresh.retryRefresh }]} />
  );
}

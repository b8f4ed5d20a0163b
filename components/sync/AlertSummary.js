import { useAlerts } from '../../lib/hooks/session/useAlerts';
import { formatAlertCount, listAlertGuestNames } from '../../lib/text/alerts';
import { openSync } from '../navigation';
import { Notice } from '../ui/Notice';
import { AlertNotice } from './AlertNotice';

/** The alerts of one tour, or of all tours. Several collapse into one notice, so that the list stays in view. */
export function AlertSummary({ tourId }) {
  const alerts = useAlerts(tourId);
  if (alerts.length === 0) return null;
  if (alerts.length === 1) return <AlertNotice alert={alerts[0]} />;

  return (
    <Notice
      tone="error"
      title={formatAlertCount(alerts.length)}
      message={listAlertGuestNames(alerts)}
      actions={[{ label: 'Review all', onPress: openSync }]}
    />
  );
}

import { hasLateChange } from '../../lib/domain/alerts';
import { useAlertDisplay } from '../../lib/hooks/session/useAlertDisplay';
import { useAlerts } from '../../lib/hooks/session/useAlerts';
import { useTourView } from '../../lib/hooks/tours/useTourView';
import { formatAlertCount, listAlertGuestNames, selectAlertTone } from '../../lib/text/alerts';
import { openSync } from '../navigation';
import { Notice } from '../ui/Notice';
import { AlertNotice } from './AlertNotice';

/** The alerts of one tour. Several collapse into one notice, so that the list stays in view. */
export function AlertSummary({ tourId }) {
  const tourView = useTourView(tourId);
  // LateChangeNotice already reports the changes that are offered for recording.
  const alerts = useAlerts(tourId).filter((alert) => !hasLateChange(alert, tourView));
  useAlertDisplay((alert) => alert.tour_id === tourId);
  if (alerts.length === 0) return null;
  if (alerts.length === 1) return <AlertNotice alert={alerts[0]} />;

  return (
    <Notice
      tone={selectAlertTone(alerts)}
      title={formatAlertCount(alerts.length)}
      message={listAlertGuestNames(alerts)}
      actions={[{ label: 'Review all', onPress: openSync }]}
    />
  );
}

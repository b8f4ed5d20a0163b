import { hasLateChange } from '../../lib/domain/alerts';
import { hideToast, showErrorToast } from '../../lib/feedback/toasts';
import { useClock } from '../../lib/hooks/session/useClock';
import { useSession } from '../../lib/hooks/session/useSession';
import { useTourView } from '../../lib/hooks/tours/useTourView';
import {
  formatAlertContext,
  formatAlertMessage,
  formatAlertTitle,
  selectAlertTone,
} from '../../lib/text/alerts';
import { openGuest, openTour } from '../navigation';
import { Notice } from '../ui/Notice';

/** One alert, with Dismiss and the step that resolves it. */
export function AlertNotice({ alert, hasGuestLink = true }) {
  const { dismissAlerts } = useSession().sync;
  const clock = useClock();
  const tourView = useTourView(alert.tour_id);

  function handleDismiss() {
    // The toast that announced this alert may still offer to review it.
    hideToast();
    dismissAlerts([alert.id]).catch(showErrorToast);
  }

  const actions = [{ label: 'Dismiss', onPress: handleDismiss }];
  if (hasLateChange(alert, tourView)) {
    actions.push({ label: 'Record as override', onPress: () => openTour(alert.tour_id, 'late-changes') });
  } else if (hasGuestLink && alert.reason !== 'guest_not_found') {
    actions.push({
      label: 'View guest',
      onPress: () => openGuest({ id: alert.guest_id, tour_id: alert.tour_id }),
    });
  }

  return (
    <Notice
      tone={selectAlertTone([alert])}
      title={formatAlertTitle(alert)}
      message={formatAlertMessage(alert, clock)}
      detail={formatAlertContext(alert, tourView, clock)}
      actions={actions}
    />
  );
}

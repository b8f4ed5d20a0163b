import { hideToast, showErrorToast } from '../../lib/feedback/toasts';
import { useAlerts } from '../../lib/hooks/session/useAlerts';
import { useTimeFormat } from '../../lib/hooks/session/useClock';
import { useSession } from '../../lib/hooks/session/useSession';
import { useTourRecord } from '../../lib/hooks/tours/useTourView';
import { describeAlert, selectAlertTone } from '../../lib/text/alerts';
import { openGuest, openTour } from '../navigation';
import { Notice } from '../ui/Notice';

/** One alert, with Dismiss and the step that resolves it. */
export function AlertNotice({ alert, hasGuestLink = true }) {
  const { dismissAlerts } = useSession().sync;
  const timeFormat = useTimeFormat();
  const record = useTourRecord(alert.tour_id);
  const { title, message } = describeAlert(alert, {
    timeFormat,
    closedByName: record?.manifest?.closed_by_name,
  });

  // An earlier change of the same guest was undone or replaced, so it is not offered as an override.
  const isLatestChange = useAlerts().findLast(({ guest_id }) => guest_id === alert.guest_id) === alert;

  function handleDismiss() {
    // The toast that announced this alert may still offer to review it.
    hideToast();
    dismissAlerts([alert.id]).catch(showErrorToast);
  }

  const actions = [{ label: 'Dismiss', onPress: handleDismiss }];
  if (alert.reason === 'tour_closed' && record?.tour.status !== 'open' && isLatestChange) {
    actions.push({
      label: 'Record as override',
      onPress: () => openTour(alert.tour_id, 'note', { alertId: alert.id }),
    });
  } else if (hasGuestLink && alert.reason !== 'guest_not_found') {
    actions.push({
      label: 'View guest',
      onPress: () => openGuest({ id: alert.guest_id, tour_id: alert.tour_id }),
    });
  }

  return <Notice tone={selectAlertTone([alert])} title={title} message={message} actions={actions} />;
}

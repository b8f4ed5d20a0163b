import { hasLateChange } from '../../lib/domain/alerts';
import { hideToast, showErrorToast } from '../../lib/feedback/toasts';
import { useClock } from '../../lib/hooks/session/useClock';
import { useSession } from '../../lib/hooks/session/useSession';
import { useRebooking } from '../../lib/hooks/tours/useRebooking';
import { useTourView } from '../../lib/hooks/tours/useTourView';
import {
  formatAlertContext,
  formatAlertMessage,
  formatAlertTitle,
  formatMovedBookingMessage,
  selectAlertTone,
} from '../../lib/text/alerts';
import { openGuest, openTour } from '../navigation';
import { Notice } from '../ui/Notice';

/** One alert, with Dismiss and the step that resolves it. Guest detail has the status and tour in its header. */
export function AlertNotice({ alert, isOnGuestDetail = false }) {
  const { dismissAlerts } = useSession().sync;
  const clock = useClock();
  const tourView = useTourView(alert.tour_id);
  const movedBooking = useRebooking(alert.reason === 'guest_not_found' ? alert.qr_token : null);

  function handleDismiss() {
    // The toast that announced this alert may still offer to review it.
    hideToast();
    dismissAlerts([alert.id]).catch(showErrorToast);
  }

  const actions = [{ label: 'Dismiss', onPress: handleDismiss }];
  if (hasLateChange(alert, tourView)) {
    actions.push({ label: 'Record as override', onPress: () => openTour(alert.tour_id, 'late-changes') });
  } else if (movedBooking) {
    actions.push({ label: 'View guest', onPress: () => openGuest(movedBooking.guest) });
  } else if (!isOnGuestDetail && alert.reason !== 'guest_not_found') {
    actions.push({
      label: 'View guest',
      onPress: () => openGuest({ id: alert.guest_id, tour_id: alert.tour_id }),
    });
  }

  return (
    <Notice
      tone={selectAlertTone([alert])}
      title={formatAlertTitle(alert)}
      message={
        movedBooking
          ? formatMovedBookingMessage(alert, movedBooking.tour, clock)
          : formatAlertMessage(alert, clock)
      }
      detail={isOnGuestDetail ? null : formatAlertContext(alert, tourView, clock)}
      actions={actions}
    />
  );
}

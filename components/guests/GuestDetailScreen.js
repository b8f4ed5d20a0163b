import { hasLateChange } from '../../lib/domain/alerts';
import { useStatusFlow } from '../../lib/hooks/checkIn/useStatusFlow';
import { useAlertDisplay } from '../../lib/hooks/session/useAlertDisplay';
import { useAlerts } from '../../lib/hooks/session/useAlerts';
import { useIsShortScreen } from '../../lib/hooks/ui/useIsShortScreen';
import { StatusButtons } from '../checkIn/StatusButtons';
import { StatusPrompt } from '../checkIn/StatusPrompt';
import { RemarkNotice } from '../guestParts/RemarkNotice';
import { AddNoteButton } from '../manifest/AddNoteButton';
import { LateChangeNotice } from '../manifest/LateChangeNotice';
import { AlertNotice } from '../sync/AlertNotice';
import { Footer } from '../ui/Footer';
import { Screen } from '../ui/Screen';
import { ScreenBody } from '../ui/ScreenBody';
import { SectionTitle } from '../ui/SectionTitle';
import { BookingCard } from './BookingCard';
import { GuestHeader } from './GuestHeader';
import { GuestLoader } from './GuestLoader';
import { GuestTimeline } from './GuestTimeline';

function GuestDetail({ guest, tourView }) {
  const { tour } = tourView;
  const statusFlow = useStatusFlow();
  const alerts = useAlerts().filter(
    (alert) => alert.guest_id === guest.id && !hasLateChange(alert, tourView),
  );
  useAlertDisplay((alert) => alert.guest_id === guest.id);
  const isTourOpen = tour.status === 'open';
  // On a short screen, four disabled buttons above Add override note would leave no room for the timeline.
  const hasStatusButtons = !useIsShortScreen() || isTourOpen;
  const recentChange = statusFlow.findRecentChange(guest.id);
  const canUndo = isTourOpen && recentChange?.canUndo;

  return (
    <Screen hasDarkHeader>
      <GuestHeader guest={guest} tour={tour} />
      <ScreenBody>
        <LateChangeNotice tourView={tourView} guestId={guest.id} />
        {alerts.map((alert) => (
          <AlertNotice key={alert.id} alert={alert} isOnGuestDetail />
        ))}
        <RemarkNotice guest={guest} />
        <BookingCard guest={guest} />
        <SectionTitle>Status history and notes</SectionTitle>
        <GuestTimeline guest={guest} tourView={tourView} />
      </ScreenBody>
      <Footer>
        {hasStatusButtons && (
          <StatusButtons
            guest={guest}
            isTourOpen={isTourOpen}
            onRequestStatus={statusFlow.requestStatus}
            onUndo={canUndo ? () => statusFlow.undoChange(recentChange) : null}
          />
        )}
        {!isTourOpen && <AddNoteButton tourId={tour.id} guestId={guest.id} />}
      </Footer>
      {isTourOpen && <StatusPrompt statusFlow={statusFlow} guests={[guest]} />}
    </Screen>
  );
}

export function GuestDetailScreen({ tourId, guestId }) {
  return (
    <GuestLoader tourId={tourId} guestId={guestId}>
      {(guest, tourView) => <GuestDetail guest={guest} tourView={tourView} />}
    </GuestLoader>
  );
}

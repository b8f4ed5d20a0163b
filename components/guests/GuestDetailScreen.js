import { useStatusFlow } from '../../lib/hooks/checkIn/useStatusFlow';
import { useAlerts } from '../../lib/hooks/session/useAlerts';
import { StatusButtons } from '../checkIn/StatusButtons';
import { StatusPrompt } from '../checkIn/StatusPrompt';
import { AddNoteButton } from '../manifest/AddNoteButton';
import { NoteList } from '../manifest/NoteList';
import { AlertNotice } from '../sync/AlertNotice';
import { Footer } from '../ui/Footer';
import { Screen } from '../ui/Screen';
import { ScreenBody } from '../ui/ScreenBody';
import { SectionTitle } from '../ui/SectionTitle';
import { BookingCard } from './BookingCard';
import { GuestHeader } from './GuestHeader';
import { GuestLoader } from './GuestLoader';
import { StatusHistory } from './StatusHistory';

function GuestDetail({ guest, tourView }) {
  const { tour, notes } = tourView;
  const statusFlow = useStatusFlow();
  const alerts = useAlerts().filter((alert) => alert.guest_id === guest.id);
  const isTourOpen = tour.status === 'open';

  return (
    <Screen hasDarkHeader>
      <GuestHeader guest={guest} tour={tour} />
      <ScreenBody>
        {alerts.map((alert) => (
          <AlertNotice key={alert.id} alert={alert} hasGuestLink={false} />
        ))}
        <BookingCard guest={guest} />
        <SectionTitle>Status history</SectionTitle>
        <StatusHistory guestId={guest.id} tourView={tourView} />
        <SectionTitle>Notes</SectionTitle>
        <NoteList
          notes={notes.filter((note) => note.guest_id === guest.id)}
          emptyMessage="No override notes for this guest."
        />
      </ScreenBody>
      <Footer>
        <StatusButtons guest={guest} isTourOpen={isTourOpen} onRequestStatus={statusFlow.requestStatus} />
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

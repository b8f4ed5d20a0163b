import { useAlerts } from '../../lib/hooks/useAlerts';
import { useStatusFlow } from '../../lib/hooks/useStatusFlow';
import { AddNoteButton } from '../manifest/AddNoteButton';
import { NoteList } from '../manifest/NoteList';
import { AlertNotice } from '../sync/AlertNotice';
import { Footer } from '../ui/Footer';
import { Screen } from '../ui/Screen';
import { ScreenBody } from '../ui/ScreenBody';
import { SectionTitle } from '../ui/SectionTitle';
import { BookingCard } from './BookingCard';
import { GuestHeader } from './GuestHeader';
import { StatusButtons } from './StatusButtons';
import { StatusHistory } from './StatusHistory';
import { StatusPrompt } from './StatusPrompt';

export function GuestDetail({ guest, tourView }) {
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

import { showToast } from '../../lib/feedback/toasts';
import { useSession } from '../../lib/hooks/session/useSession';
import { goBack } from '../navigation';
import { GuestForm } from './GuestForm';
import { GuestLoader } from './GuestLoader';

function handleGuestSaved() {
  goBack();
  showToast({ message: 'Guest saved. Their QR pass still works.' });
}

export function EditGuestScreen({ tourId, guestId }) {
  const { updateGuest } = useSession().tours;

  return (
    <GuestLoader tourId={tourId} guestId={guestId}>
      {(guest, tourView) => (
        <GuestForm
          tourView={tourView}
          guest={guest}
          title="Edit guest"
          submitLabel="Save guest"
          onSubmit={(_, changedValues) => updateGuest(guest, changedValues)}
          onSuccess={handleGuestSaved}
        />
      )}
    </GuestLoader>
  );
}

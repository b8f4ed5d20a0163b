import { GuestForm } from '../../../../../components/guests/GuestForm';
import { GuestLoader } from '../../../../../components/guests/GuestLoader';
import { goBack } from '../../../../../components/navigation';
import { showToast } from '../../../../../lib/feedback/toasts';
import { useSession } from '../../../../../lib/hooks/useSession';

function handleGuestSaved() {
  goBack();
  showToast({ message: 'Guest saved. Their QR pass still works.' });
}

export default function EditGuestScreen() {
  const { updateGuest } = useSession();

  return (
    <GuestLoader>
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

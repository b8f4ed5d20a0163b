import { showToast } from '../../lib/feedback/toasts';
import { useSession } from '../../lib/hooks/session/useSession';
import { formatPeople } from '../../lib/text/counts';
import { goBack } from '../navigation';
import { GuestForm } from './GuestForm';
import { GuestLoader } from './GuestLoader';

function handleGuestSaved() {
  goBack();
  showToast({ message: 'Guest saved. Their QR pass still works.' });
}

export function EditGuestScreen({ tourId, guestId }) {
  const { updateGuest, previewHeadCount } = useSession().tours;

  async function getHeadCountConfirmation(guest, { party_size }) {
    const headCount = party_size && (await previewHeadCount(guest, party_size));
    if (!headCount) return null;
    return {
      title: `Count ${formatPeople(headCount.to)} as aboard?`,
      message: `${guest.full_name} is already checked in, so a party of ${party_size} changes the head count from ${headCount.from} to ${headCount.to}.`,
      confirmLabel: 'Change head count',
    };
  }

  return (
    <GuestLoader tourId={tourId} guestId={guestId}>
      {(guest, tourView) => (
        <GuestForm
          tourView={tourView}
          guest={guest}
          title="Edit guest"
          submitLabel="Save guest"
          getConfirmation={(changedValues) => getHeadCountConfirmation(guest, changedValues)}
          onSubmit={(_, changedValues) => updateGuest(guest, changedValues)}
          onSuccess={handleGuestSaved}
        />
      )}
    </GuestLoader>
  );
}

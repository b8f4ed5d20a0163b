import { showToast } from '../../lib/feedback/toasts';
import { useSession } from '../../lib/hooks/session/useSession';
import { formatPeople } from '../../lib/text/counts';
import { describeErrorCode } from '../../lib/text/errors';
import { goBack } from '../navigation';
import { ConfirmDialog } from '../ui/ConfirmDialog';

/** Confirms the deletion, or explains why a checked-in guest cannot be deleted. */
export function DeleteGuestDialog({ guest, onClose }) {
  const { deleteGuest } = useSession().tours;

  function handleDeleted() {
    goBack();
    showToast({ subject: guest.full_name, message: 'Booking deleted' });
  }

  if (guest.status === 'checked_in') {
    return (
      <ConfirmDialog
        // The key discards the server's refusal, which has the same text.
        key="refusal"
        title={`${guest.full_name} can’t be deleted`}
        message={describeErrorCode('guest_checked_in')}
        cancelLabel="OK"
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      title={`Delete ${guest.full_name}?`}
      message={`Their booking for ${formatPeople(guest.party_size)} is removed, and their QR pass stops working. This can’t be undone.`}
      confirmLabel="Delete guest"
      isDestructive
      onConfirm={() => deleteGuest(guest)}
      onSuccess={handleDeleted}
      onClose={onClose}
    />
  );
}

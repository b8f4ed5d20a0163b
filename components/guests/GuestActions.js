import { useState } from 'react';

import { showToast } from '../../lib/feedback/toasts';
import { useSession } from '../../lib/hooks/session/useSession';
import { formatPeople } from '../../lib/text/counts';
import { goBack, openGuest } from '../navigation';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';

/** The supervisor's buttons in the header of Guest detail. */
export function GuestActions({ guest, isTourOpen }) {
  const { deleteGuest } = useSession().tours;
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleDelete() {
    await deleteGuest(guest);
    goBack();
    showToast({ subject: guest.full_name, message: 'Booking deleted' });
  }

  return (
    <>
      <IconButton
        icon="qr-code-outline"
        label="Show QR pass"
        isOnHero
        onPress={() => openGuest(guest, 'pass')}
      />
      {isTourOpen && (
        <IconButton
          icon="create-outline"
          label="Edit guest"
          isOnHero
          onPress={() => openGuest(guest, 'edit')}
        />
      )}
      {isTourOpen && (
        <IconButton
          icon="trash-outline"
          label="Delete guest"
          isOnHero
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={`Delete ${guest.full_name}?`}
          message={`Their booking for ${formatPeople(guest.party_size)} is removed, and their QR pass stops working. This can’t be undone.`}
          confirmLabel="Delete guest"
          isDestructive
          onConfirm={handleDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

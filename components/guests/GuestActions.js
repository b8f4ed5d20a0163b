import { useState } from 'react';

import { openGuest } from '../navigation';
import { IconButton } from '../ui/IconButton';
import { DeleteGuestDialog } from './DeleteGuestDialog';

/** The supervisor's buttons in the header of Guest detail. */
export function GuestActions({ guest, isTourOpen }) {
  const [isConfirming, setIsConfirming] = useState(false);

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
      {isConfirming && <DeleteGuestDialog guest={guest} onClose={() => setIsConfirming(false)} />}
    </>
  );
}

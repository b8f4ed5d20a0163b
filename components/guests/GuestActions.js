import { useState } from 'react';

import { openGuest } from '../navigation';
import { RowGroup } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { DeleteGuestDialog } from './DeleteGuestDialog';

function GuestMenu({ guest, onDelete, onClose }) {
  return (
    <Sheet title={guest.full_name} onClose={onClose}>
      <RowGroup>
        <Row
          aria-label="Delete guest"
          leading={<IconTile icon="trash-outline" tone="error" />}
          title="Delete guest"
          subtitle="Removes the booking and its QR pass"
          onPress={onDelete}
        />
      </RowGroup>
    </Sheet>
  );
}

/** The supervisor's buttons in the header of Guest detail. */
export function GuestActions({ guest, isTourOpen }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function handleDelete() {
    setIsMenuOpen(false);
    setIsConfirming(true);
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
          icon="ellipsis-horizontal"
          label="More actions"
          isOnHero
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      {isTourOpen && isMenuOpen && (
        <GuestMenu guest={guest} onDelete={handleDelete} onClose={() => setIsMenuOpen(false)} />
      )}
      {isConfirming && <DeleteGuestDialog guest={guest} onClose={() => setIsConfirming(false)} />}
    </>
  );
}

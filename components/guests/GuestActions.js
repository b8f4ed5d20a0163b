import { useState } from 'react';

import { MOVE_ERROR_MESSAGES } from '../../lib/text/rebooking';
import { openGuest } from '../navigation';
import { RowGroup } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { DeleteGuestDialog } from './DeleteGuestDialog';
import { ReplacePassDialog } from './ReplacePassDialog';

const MENU_ITEMS = [
  { action: 'move', icon: 'swap-horizontal', title: 'Move booking', subtitle: 'To another tour or date' },
  { action: 'replace', icon: 'refresh', title: 'Replace pass', subtitle: 'If someone else has the QR code' },
  {
    action: 'delete',
    icon: 'trash-outline',
    tone: 'error',
    title: 'Delete guest',
    subtitle: 'Removes the booking and its QR pass',
  },
];

function GuestMenu({ guest, onSelect, onClose }) {
  return (
    <Sheet title={guest.full_name} onClose={onClose}>
      <RowGroup>
        {MENU_ITEMS.map(({ action, icon, tone, title, subtitle }) => (
          <Row
            key={action}
            aria-label={title}
            leading={<IconTile icon={icon} tone={tone} />}
            title={title}
            subtitle={subtitle}
            onPress={() => onSelect(action)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** The supervisor's buttons in the header of Guest detail. */
export function GuestActions({ guest, isTourOpen }) {
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);

  function handleSelect(action) {
    if (action === 'move' && guest.status !== 'checked_in') {
      closeOverlay();
      openGuest(guest, 'move');
    } else {
      setOverlay(action);
    }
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
          onPress={() => setOverlay('menu')}
        />
      )}
      {isTourOpen && overlay === 'menu' && (
        <GuestMenu guest={guest} onSelect={handleSelect} onClose={closeOverlay} />
      )}
      {overlay === 'move' && (
        <ConfirmDialog
          title={`${guest.full_name} can’t be moved`}
          message={MOVE_ERROR_MESSAGES.guest_checked_in}
          cancelLabel="OK"
          onClose={closeOverlay}
        />
      )}
      {overlay === 'replace' && <ReplacePassDialog guest={guest} onClose={closeOverlay} />}
      {overlay === 'delete' && <DeleteGuestDialog guest={guest} onClose={closeOverlay} />}
    </>
  );
}

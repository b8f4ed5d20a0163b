import { useState } from 'react';

import { showToast } from '../../lib/feedback/toasts';
import { generateQrToken } from '../../lib/hooks/forms/guestIdentity';
import { useSession } from '../../lib/hooks/session/useSession';
import { openGuest } from '../navigation';
import { ConfirmDialog } from '../ui/ConfirmDialog';

function handlePassReplaced(guest) {
  openGuest(guest, 'pass');
  showToast({ message: 'Pass replaced. Send this one to the guest.' });
}

export function ReplacePassDialog({ guest, onClose }) {
  const { replacePass } = useSession().bookings;
  const [qrToken] = useState(generateQrToken);

  return (
    <ConfirmDialog
      title="Replace the pass?"
      message={`${guest.full_name}’s QR code stops working, and you get a new one to send. A phone without a signal accepts the old one until it syncs.`}
      confirmLabel="Replace pass"
      onConfirm={() => replacePass(guest, qrToken)}
      onSuccess={handlePassReplaced}
      onClose={onClose}
    />
  );
}

import { useState } from 'react';

import { formatPeople } from '../../lib/text/counts';
import { joinDetails } from '../../lib/text/details';
import { PhoneRow } from '../guestParts/PhoneRow';
import { RemarkNotice } from '../guestParts/RemarkNotice';
import { RowGroup } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Sheet } from '../ui/Sheet';
import { RejectForm } from './RejectForm';
import { StatusButtons } from './StatusButtons';

/** Renders the current prompt of `statusFlow`, a result of useStatusFlow. */
export function StatusPrompt({ statusFlow, guests }) {
  const { prompt, closePrompt, requestStatus, applyStatus } = statusFlow;
  // A swipe closes the sheet without a question, so the typed reason is kept for the next time.
  const [reasonByGuestId, setReasonByGuestId] = useState({});
  const guest = prompt && guests.find(({ id }) => id === prompt.guestId);
  if (!guest) return null;

  if (prompt.kind === 'rejected_check_in') {
    return (
      <ConfirmDialog
        title={`${guest.full_name} was rejected`}
        message={guest.reject_reason && `Reason: ${guest.reject_reason}`}
        confirmLabel="Check in anyway"
        onConfirm={() => applyStatus(guest, 'checked_in')}
        onClose={closePrompt}
      />
    );
  }
  if (prompt.kind === 'reject') {
    return (
      <Sheet
        title={`Reject ${guest.full_name}?`}
        subtitle="Their QR code will no longer check them in."
        onClose={closePrompt}
      >
        <RejectForm
          initialReason={reasonByGuestId[guest.id] ?? ''}
          onReasonChange={(reason) => setReasonByGuestId({ ...reasonByGuestId, [guest.id]: reason })}
          onReject={(reason) => applyStatus(guest, 'rejected', reason)}
          onCancel={closePrompt}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={guest.full_name}
      subtitle={joinDetails(guest.booking_ref, formatPeople(guest.party_size), guest.reject_reason)}
      onClose={closePrompt}
    >
      <RemarkNotice guest={guest} />
      {guest.phone && (
        <RowGroup>
          <PhoneRow guest={guest} />
        </RowGroup>
      )}
      <StatusButtons guest={guest} onRequestStatus={requestStatus} />
    </Sheet>
  );
}

import { formatPeople } from '../../lib/text/counts';
import { PhoneRow } from '../guestParts/PhoneRow';
import { RowGroup } from '../ui/Card';
import { LabeledValue, ValueRow } from '../ui/ValueRow';

export function BookingCard({ guest }) {
  return (
    <RowGroup>
      <ValueRow>
        <LabeledValue label="Booking reference" value={guest.booking_ref} />
        <LabeledValue label="Party size" value={formatPeople(guest.party_size)} />
      </ValueRow>
      <PhoneRow guest={guest} />
      {guest.previous_qr_token && (
        <ValueRow>
          <LabeledValue label="Pass" value="Reissued. The old one no longer works." />
        </ValueRow>
      )}
    </RowGroup>
  );
}

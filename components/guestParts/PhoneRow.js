import { formatPhone } from '../../lib/domain/phone';
import { LabeledValue, ValueRow } from '../ui/ValueRow';
import { ContactButton } from './ContactButton';

/** The guest's phone number, with Text and Call. */
export function PhoneRow({ guest }) {
  return (
    <ValueRow>
      <LabeledValue label="Phone" value={guest.phone ? formatPhone(guest.phone) : 'Not given'} />
      {guest.phone && <ContactButton guest={guest} method="text" />}
      {guest.phone && <ContactButton guest={guest} method="call" />}
    </ValueRow>
  );
}

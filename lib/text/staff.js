import { convertToTimeZone } from '../domain/timeZone';
import { formatDate } from './dates';

export const ROLE_LABELS = { guide: 'Guide', supervisor: 'Supervisor' };

export function formatInitials(displayName) {
  const words = displayName.split(' ');
  const initialWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return initialWords.map((word) => [...word][0].toUpperCase()).join('');
}

/** Returns the chip and detail line of a staff account, or null for an account in normal use. */
export function describeAccountState({ active, invitation }, timeZone) {
  if (!active) return { label: 'Disabled', tone: 'neutral', detail: null };

  switch (invitation?.status) {
    case 'sending':
      return { label: 'Invited', tone: 'info', detail: 'Sending the email…' };
    case 'sent': {
      const expiryDate = convertToTimeZone(invitation.expires_at, timeZone).date;
      return {
        label: 'Invited',
        tone: 'info',
        detail: `Code valid until ${formatDate(expiryDate, 'd MMM')}`,
      };
    }
    case 'not_sent':
      return { label: 'Not sent', tone: 'error', detail: 'Email could not be sent' };
    case 'expired':
      return { label: 'Expired', tone: 'warning', detail: 'Code has expired' };
    default:
      return null;
  }
}

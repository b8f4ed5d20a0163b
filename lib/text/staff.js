import { convertToTimeZone } from '../domain/timeZone';
import { formatDate } from './dates';

export const ROLE_LABELS = { guide: 'Guide', supervisor: 'Supervisor' };

export function formatInitials(displayName) {
  const words = displayName.split(' ');
  const initialWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return initialWords.map((word) => [...word][0].toUpperCase()).join('');
}

/** Returns the chip and detail line of a staff account, or null for an account in normal use. */
export function describeAccountState({ active, is_activated, invitation }, timeZone) {
  if (!active) return { label: 'Disabled', icon: 'ban', tone: 'neutral', detail: null };
  if (is_activated && !invitation) return null;

  const pendingLabel = is_activated ? 'New code' : 'Invited';
  switch (invitation?.status) {
    case 'sending':
      return { label: pendingLabel, icon: 'mail', tone: 'info', detail: 'Sending the email…' };
    case 'sent': {
      const expiryDate = convertToTimeZone(invitation.expires_at, timeZone).date;
      return {
        label: pendingLabel,
        icon: 'mail',
        tone: 'info',
        detail: `Code valid until ${formatDate(expiryDate, 'd\u00a0MMM')}`,
      };
    }
    case 'not_sent':
      return { label: 'Not sent', icon: 'alert-circle', tone: 'error', detail: 'Email could not be sent' };
    default:
      return { label: 'Expired', icon: 'time', tone: 'warning', detail: 'Code has expired' };
  }
}

/** A delivery can fail while the toast is visible, so the status 'sending' promises no email. */
export function formatInvitationToast({ display_name, email, invitation }) {
  const toast = { subject: display_name, message: `Code requested for ${email}` };
  if (invitation?.status === 'sent') return { ...toast, message: `Code sent to ${email}` };
  if (invitation?.status === 'not_sent') {
    return { ...toast, message: 'The email couldn’t be sent. Send a new code later.', isError: true };
  }
  return toast;
}

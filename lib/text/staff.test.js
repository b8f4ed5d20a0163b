import { buildInvitation } from '../../tests/support/builders';
import { describeAccountState, formatInitials, formatInvitationToast } from './staff';

const TIME_ZONE = 'America/Los_Angeles';

it.each([
  ['Ana de la Cruz', 'AC'],
  ['émile', 'É'],
  ['𠮷田 太郎', '𠮷太'],
])('abbreviates %s to %s', (displayName, expectedInitials) => {
  expect(formatInitials(displayName)).toBe(expectedInitials);
});

it.each([
  [true, 'sending', 'Invited'],
  [true, 'not_sent', 'Not sent'],
  [true, 'expired', 'Expired'],
  [false, 'sending', 'Disabled'],
])('labels an account with active=%s and the invitation %s as %s', (active, status, expectedLabel) => {
  expect(describeAccountState({ active, invitation: { status } }, TIME_ZONE).label).toBe(expectedLabel);
});

it('formats the expiry date of a sent code in the partner’s time zone', () => {
  const invitation = { status: 'sent', expires_at: '2027-01-15T02:00:00Z' };

  expect(describeAccountState({ active: true, invitation }, TIME_ZONE).detail).toBe(
    'Code valid until 14\u00a0Jan',
  );
});

it('has no state for an activated account without an invitation', () => {
  expect(describeAccountState({ active: true, is_activated: true, invitation: null }, TIME_ZONE)).toBeNull();
});

it.each(['sending', 'sent'])(
  'does not label an activated account as invited while its code is %s',
  (status) => {
    const staffUser = { active: true, is_activated: true, invitation: buildInvitation({ status }) };

    expect(describeAccountState(staffUser, TIME_ZONE).label).toBe('New code');
  },
);

it.each([
  ['sending', 'Code requested for lena@example.com'],
  ['sent', 'Code sent to lena@example.com'],
  ['not_sent', 'The email couldn’t be sent. Send a new code later.'],
])('reports an invitation with the status %s as "%s"', (status, expectedMessage) => {
  const staffUser = { email: 'lena@example.com', invitation: buildInvitation({ status }) };

  expect(formatInvitationToast(staffUser).message).toBe(expectedMessage);
});

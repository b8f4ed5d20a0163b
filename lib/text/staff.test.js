import { describeAccountState, formatInitials } from './staff';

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
    'Code valid until 14 Jan',
  );
});

it('has no state for an active account without an invitation', () => {
  expect(describeAccountState({ active: true, invitation: null }, TIME_ZONE)).toBeNull();
});

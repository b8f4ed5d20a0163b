import { buildGuest, buildTour, TODAY } from '../../tests/support/builders';
import { buildAlert } from '../../tests/support/syncBuilders';
import { formatAlertContext, formatAlertMessage, listAlertGuestNames, summarizeAlerts } from './alerts';

const clock = { today: TODAY, timeZone: 'Europe/Madrid' };
const rejection = {
  actor_name: 'Tiago',
  to_status: 'rejected',
  reject_reason: 'Unpaid',
  at: '2027-01-08T08:10:00Z',
};
const checkIn = { ...rejection, to_status: 'checked_in', reject_reason: null };

it.each([
  [
    'duplicate_check_in',
    { other_event: checkIn },
    'Ana was checked in by Tiago at 09:10, before your 09:14 check-in synced. Check that only one party boarded.',
  ],
  [
    'duplicate_rejection',
    { to_status: 'rejected', reject_reason: 'No ID', other_event: rejection },
    'Ana was rejected by Tiago at 09:10 (Unpaid), before your 09:14 rejection (No ID) synced. Your reason wasn’t saved.',
  ],
  [
    'replaced_event',
    { other_event: rejection },
    'Ana was rejected by Tiago at 09:10 (Unpaid). Your 09:14 check-in synced later and replaced that.',
  ],
  [
    'party_size_changed',
    { party_size_change: { from: 2, to: 7 } },
    'You checked in Ana as a party of 2, but the booking had changed to 7 people. Check how many boarded.',
  ],
  ['overwritten', { other_event: rejection }, 'Ana was rejected by Tiago at 09:10 (Unpaid).'],
  [
    'guest_changed',
    { to_status: 'booked', other_event: checkIn },
    'Ana was checked in by Tiago at 09:10, so your 09:14 change to booked didn’t apply.',
  ],
  ['guest_rejected', {}, 'Ana’s status was changed on another phone, so your 09:14 check-in didn’t apply.'],
  [
    'tour_closed',
    { closed_by_name: 'Tiago' },
    'Tiago closed the manifest before Ana’s 09:14 check-in could sync.',
  ],
  ['guest_not_found', {}, 'Ana’s booking was deleted or moved before your 09:14 check-in could sync.'],
  [
    'invalid_qr_token',
    {},
    'Ana’s pass was replaced, and your 09:14 check-in used the old one. Check who boarded, then check them in by hand.',
  ],
  ['invalid_input', {}, 'The server didn’t accept Ana’s 09:14 check-in. Set the status again.'],
])('explains a %s alert', (reason, fields, expectedMessage) => {
  expect(formatAlertMessage(buildAlert({ reason, ...fields }), clock)).toBe(expectedMessage);
});

it('states the guest’s current status and the tour', () => {
  const tourView = {
    tour: buildTour(),
    guests: [buildGuest({ id: 'guest-1', status: 'no_show', version: 9 })],
  };

  expect(formatAlertContext(buildAlert(), tourView, clock)).toBe(
    'Now no-show · Today 10:30 · Sintra Palaces',
  );
});

it('names a tour that is not cached', () => {
  expect(formatAlertContext(buildAlert(), null, clock)).toBe('Sintra Palaces');
});

it.each([
  [1, 'A check-in wasn’t saved: Ana'],
  [2, '2 changes need your attention'],
])('summarizes %i alerts', (alertCount, expectedSummary) => {
  expect(summarizeAlerts(Array(alertCount).fill(buildAlert()))).toBe(expectedSummary);
});

it('lists three distinct guest names and counts the rest', () => {
  const alerts = ['Ana', 'Ana', 'Bo', 'Cy', 'Di', 'Ed'].map((guest_name) => ({ guest_name }));

  expect(listAlertGuestNames(alerts)).toBe('Ana, Bo, Cy and 2 more');
});

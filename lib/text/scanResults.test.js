import { buildGuest, buildTour } from '../../tests/support/builders';
import { describeScanResult, formatScanAnnouncement } from './scanResults';

const CONTEXT = { clock: { today: '2027-01-08', timeZone: 'America/Los_Angeles' }, outage: null };

it('shows the name and party size of a valid scan', () => {
  expect(describeScanResult({ kind: 'valid', guest: buildGuest({ party_size: 2 }) }, CONTEXT)).toEqual({
    severity: 'success',
    title: 'José Díaz',
    detail: 'Checked in · Party of 2',
    remark: null,
  });
});

it('shows the first check-in of a duplicate in the partner’s time zone', () => {
  const guest = buildGuest({ status: 'checked_in', checked_in_at: '2027-01-08T16:42:00Z' });

  expect(describeScanResult({ kind: 'duplicate', guest, actorName: 'Tiago Melo' }, CONTEXT)).toEqual({
    severity: 'warning',
    title: 'Already checked in at 08:42',
    guestName: 'José Díaz',
    detail: 'by Tiago Melo',
    remark: null,
  });
});

it.each([
  ['unrecognized', 'Unrecognized code'],
  ['other_tour', 'Not on this tour'],
  ['unknown_guest', 'Booking not found'],
  ['save_failed', 'Not checked in'],
])('shows %s as an error', (kind, title) => {
  expect(describeScanResult({ kind }, CONTEXT)).toMatchObject({ severity: 'error', title });
});

it('shows the reason of a rejected guest as an error', () => {
  const banner = describeScanResult({ kind: 'rejected', guest: buildGuest({ status: 'rejected' }) }, CONTEXT);

  expect(banner).toMatchObject({ severity: 'error', detail: 'No valid ticket' });
});

it.each(['rejected', 'other_tour', 'tour_closed', 'save_failed'])('names the guest of a %s scan', (kind) => {
  expect(describeScanResult({ kind, guest: buildGuest() }, CONTEXT).guestName).toBe('José Díaz');
});

it.each([
  ['pass_replaced', true, 'booked', 'This pass was replaced', 'Check their ID, then tap to check in'],
  ['pass_replaced', true, 'checked_in', 'This pass was replaced', 'Already checked in at 00:14'],
  ['booking_moved', true, 'rejected', 'Old pass, moved to this tour', 'Rejected: No valid ticket'],
  ['booking_moved', false, 'booked', 'This booking has moved', 'Now for Today 01:30 · Sintra Palaces'],
])('shows %s (isOnTour: %s) of a %s guest as an error', (kind, isOnTour, status, title, detail) => {
  const scanResult = { kind, isOnTour, guest: buildGuest({ status }), tour: buildTour() };

  expect(describeScanResult(scanResult, CONTEXT)).toMatchObject({ severity: 'error', title, detail });
});

it('names the right tour when it is cached', () => {
  const tour = buildTour({ departure_at: '2027-01-08T19:00:00Z' });

  const { detail } = describeScanResult({ kind: 'other_tour', tour }, CONTEXT);

  expect(detail).toBe('This pass is for Today 11:00 · Sintra Palaces');
});

it('says that a new booking may be missing while offline', () => {
  const { detail } = describeScanResult({ kind: 'unknown_guest' }, { ...CONTEXT, outage: 'network' });

  expect(detail).toBe('You’re offline, so a new booking may be missing');
});

it.each(['valid', 'duplicate'])('shows the remark of a %s scan', (kind) => {
  const guest = buildGuest({ status: 'checked_in', remark: 'Wheelchair' });

  expect(describeScanResult({ kind, guest }, CONTEXT).remark).toBe('Wheelchair');
});

it('announces the remark after the title and detail', () => {
  const banner = { title: 'José Díaz', detail: 'Checked in', remark: 'Wheelchair' };

  expect(formatScanAnnouncement(banner)).toBe('José Díaz. Checked in. Wheelchair');
});

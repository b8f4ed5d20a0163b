import { buildLateChange, buildTour } from '../../tests/support/builders';
import { formatManifestText } from './sharedManifest';

const TIME_FORMAT = { timeZone: 'Europe/Madrid' };
const TOUR_VIEW = {
  tour: buildTour(),
  guests: [{ id: 'guest-2', booking_ref: 'BK-2', version: 4 }],
  notes: [],
  lateChanges: [],
  refreshedAt: '2027-01-08T11:05:00Z',
  manifest: {
    version: 10,
    closed_at: '2027-01-08T09:32:00Z',
    closed_by_name: 'Marta Reis',
    totals: { checked_in: 1, no_show: 1, rejected: 0, pax_checked_in: 1, pax_expected: 5 },
    guests: [
      { id: 'guest-1', name: 'Ana de la Cruz', status: 'no_show', party_size: 4 },
      { id: 'guest-2', name: 'José Díaz', status: 'checked_in', party_size: 1 },
    ],
  },
};

it('lists the snapshot by status, with times in the partner’s zone', () => {
  expect(formatManifestText(TOUR_VIEW, TIME_FORMAT).split('\n')).toEqual([
    'Manifest: Sintra Palaces',
    'Departure: Fri, 8 Jan 2027 · 10:30 (Madrid time)',
    'Closed: Fri, 8 Jan 2027 · 10:32 by Marta Reis',
    'As of: Fri, 8 Jan 2027 · 12:05',
    'Checked in at close: 1 of 5 people',
    'Bookings at close: 1 checked-in, 1 no-show, 0 rejected',
    '',
    'Checked-in (1 booking)',
    '- José Díaz · BK-2 · 1 person',
    '',
    'No-show (1 booking)',
    '- Ana de la Cruz · 4 people',
  ]);
});

it('adds the checked-in count that overrides have changed', () => {
  const guests = [{ id: 'guest-1', status: 'checked_in', version: 11 }];

  expect(formatManifestText({ ...TOUR_VIEW, guests }, TIME_FORMAT)).toContain('With overrides: 5 people');
});

it('lists an overridden guest under the current status', () => {
  const guests = [{ id: 'guest-1', status: 'rejected', version: 11 }];

  expect(formatManifestText({ ...TOUR_VIEW, guests }, TIME_FORMAT)).toContain(
    'Rejected (1 booking)\n- Ana de la Cruz · 4 people · Overridden (no-show at close)',
  );
});

it('marks a guest whose late change is still open', () => {
  const lateChanges = [buildLateChange({ id: 'guest-1' })];

  expect(formatManifestText({ ...TOUR_VIEW, lateChanges }, TIME_FORMAT)).toContain(
    '- Ana de la Cruz · 4 people · Not recorded yet: Scanned by Tiago Melo, 09:14',
  );
});

it('appends each note with its change, author and time', () => {
  const note = {
    guest_name: 'Ana',
    from_status: 'no_show',
    new_status: 'checked_in',
    text: 'Boarded late',
    actor_name: 'Tiago',
    at: '2027-01-08T09:50:00Z',
  };

  expect(formatManifestText({ ...TOUR_VIEW, notes: [note] }, TIME_FORMAT)).toContain(
    'Override notes\n- Ana · No-show → Checked-in · Boarded late (Tiago, Fri, 8 Jan 2027 · 10:50)',
  );
});

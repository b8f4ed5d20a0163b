import { buildGuest, buildStatusEvent } from '../../tests/support/builders';
import { buildAction, buildAlert } from '../../tests/support/syncBuilders';
import { buildSyncAlert, getPresentStatus, isAlertResolved, mergeAlerts } from './alerts';

const sender = { userId: 'own-user', deviceId: 'own-device' };
const bookedGuest = buildGuest({ party_size: 2 });
const ownCheckIn = buildStatusEvent({ actor_id: 'own-user', device_id: 'own-device' });
const otherCheckIn = buildStatusEvent({ actor_name: 'Tiago Melo' });
const otherNoShow = buildStatusEvent({ to_status: 'no_show' });
const otherRejection = buildStatusEvent({ to_status: 'rejected', reject_reason: 'Unpaid' });

function buildAlertForResult(toStatus, result, guestFields) {
  const action = buildAction(bookedGuest, toStatus, { rejectReason: 'No ID' });
  return buildSyncAlert({
    action,
    result,
    guest: { ...bookedGuest, status: toStatus, ...guestFields },
    sender,
  });
}

describe('buildSyncAlert', () => {
  it.each([
    ['an applied check-in', 'checked_in', { status: 'applied' }],
    ['a superseded check-in', 'checked_in', { status: 'superseded' }],
    ['a check-in that replaced a no-show', 'checked_in', { status: 'applied', replaced_event: otherNoShow }],
    ['a duplicate of the sender’s check-in', 'checked_in', { status: 'duplicate', event: ownCheckIn }],
    ['a duplicate no-show', 'no_show', { status: 'duplicate', event: otherNoShow }],
    [
      'a duplicate rejection with the same reason',
      'rejected',
      { status: 'duplicate', event: { ...otherRejection, reject_reason: 'No ID' } },
    ],
  ])('builds no alert for %s', (_description, toStatus, result) => {
    expect(buildAlertForResult(toStatus, result)).toBeNull();
  });

  it.each([
    ['another device', otherCheckIn],
    ['another user of this device', { ...otherCheckIn, device_id: 'own-device' }],
    ['an unknown author', null],
  ])('reports a duplicate of a check-in by %s', (_description, event) => {
    expect(buildAlertForResult('checked_in', { status: 'duplicate', event }).reason).toBe(
      'duplicate_check_in',
    );
  });

  it('reports both reasons of a duplicate rejection', () => {
    expect(buildAlertForResult('rejected', { status: 'duplicate', event: otherRejection })).toMatchObject({
      reason: 'duplicate_rejection',
      reject_reason: 'No ID',
      other_event: { reject_reason: 'Unpaid' },
    });
  });

  it.each([
    ['checked_in', otherRejection],
    ['rejected', otherCheckIn],
  ])('reports the unseen event that a change to %s replaced', (toStatus, replaced_event) => {
    expect(buildAlertForResult(toStatus, { status: 'applied', replaced_event })).toMatchObject({
      reason: 'replaced_event',
      other_event: { to_status: replaced_event.to_status },
    });
  });

  it('reports both sizes of a party that changed before its check-in synced', () => {
    expect(buildAlertForResult('checked_in', { status: 'applied' }, { party_size: 7 })).toMatchObject({
      reason: 'party_size_changed',
      party_size_change: { from: 2, to: 7 },
    });
  });
});

describe('mergeAlerts', () => {
  const storedAlert = buildAlert({ version: 5 });

  it.each([6, 5, null])('replaces a guest’s alert of version 5 with one of version %s', (version) => {
    const newAlert = buildAlert({ version });

    expect(mergeAlerts([storedAlert], [newAlert])).toEqual([newAlert]);
  });

  it('drops an older alert that arrives later', () => {
    expect(mergeAlerts([storedAlert], [buildAlert({ version: 4 })])).toEqual([storedAlert]);
  });

  it('keeps the alerts of other guests', () => {
    expect(mergeAlerts([storedAlert], [buildAlert({ guest_id: 'guest-2' })])).toHaveLength(2);
  });
});

describe('isAlertResolved', () => {
  const checkedInGuest = buildGuest({ status: 'checked_in', version: 6 });

  it('resolves when the guest has the chosen status', () => {
    expect(isAlertResolved(buildAlert({ version: 5 }), checkedInGuest)).toBe(true);
  });

  it('waits until the cached guest has reached the alert’s version', () => {
    expect(isAlertResolved(buildAlert({ version: 7 }), checkedInGuest)).toBe(false);
  });

  it.each(['duplicate_check_in', 'replaced_event', 'party_size_changed'])('never resolves %s', (reason) => {
    expect(isAlertResolved(buildAlert({ reason }), checkedInGuest)).toBe(false);
  });

  it('keeps a rejection whose reason the guest does not have', () => {
    const guest = buildGuest({ status: 'rejected', reject_reason: 'Unpaid', version: 6 });

    expect(isAlertResolved(buildAlert({ to_status: 'rejected', reject_reason: 'No ID' }), guest)).toBe(false);
  });

  it('accepts no_show for a change to booked that synced after the close', () => {
    const alert = buildAlert({ reason: 'tour_closed', to_status: 'booked' });

    expect(isAlertResolved(alert, buildGuest({ status: 'no_show', version: 6 }))).toBe(true);
  });
});

it.each([
  [4, 'rejected'],
  [6, 'no_show'],
])(
  'takes the present status from the newer of the alert and a guest of version %i',
  (version, expectedStatus) => {
    const guests = [buildGuest({ id: 'guest-1', status: 'no_show', version })];

    expect(getPresentStatus(buildAlert({ guest_status: 'rejected', version: 5 }), { guests })).toBe(
      expectedStatus,
    );
  },
);

import { buildGuest, buildStatusEvent } from '../../tests/support/builders';
import { buildAction, buildAlert } from '../../tests/support/syncBuilders';
import {
  buildSyncAlert,
  getCurrentStatus,
  hasLateChange,
  isAlertResolved,
  isAlertSuperseded,
  mergeAlerts,
} from './alerts';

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
    [
      'a duplicate of a check-in that the sender had seen',
      'checked_in',
      { status: 'duplicate', event: { ...otherCheckIn, version: bookedGuest.version } },
    ],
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

  it('takes the version of a replayed result from its event, not from the current guest', () => {
    const result = {
      status: 'applied',
      event: { ...ownCheckIn, version: 3 },
      replaced_event: otherRejection,
    };

    expect(buildAlertForResult('checked_in', result, { version: 4 }).version).toBe(3);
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

  it('drops a conflict notice about the event that caused an action’s refusal', () => {
    expect(mergeAlerts([storedAlert], [buildAlert({ reason: 'overwritten', version: 5 })])).toEqual([
      storedAlert,
    ]);
  });

  it('keeps the alerts of other guests', () => {
    expect(mergeAlerts([storedAlert], [buildAlert({ guest_id: 'guest-2' })])).toHaveLength(2);
  });
});

describe('isAlertSuperseded', () => {
  const action = buildAction(buildGuest({ id: 'guest-1' }), 'booked');

  it('supersedes a refusal when a later action for its guest is answered', () => {
    expect(isAlertSuperseded(buildAlert({ reason: 'tour_closed' }), [action])).toBe(true);
  });

  it.each([
    ['the refusal of the last action', { id: action.client_event_id }],
    ['the refusal for another guest', { guest_id: 'guest-2' }],
    ['a second check-in', { reason: 'duplicate_check_in' }],
    ['a conflict notice', { reason: 'overwritten' }],
  ])('keeps %s', (_description, alertFields) => {
    expect(isAlertSuperseded(buildAlert(alertFields), [action])).toBe(false);
  });
});

describe('hasLateChange', () => {
  it.each([
    ['checked_in', 'checked_in', true],
    ['booked', 'no_show', true],
    ['checked_in', 'rejected', false],
  ])('for a late change to %s and an offer of %s returns %s', (chosenStatus, offeredStatus, expected) => {
    const alert = buildAlert({ reason: 'tour_closed', to_status: chosenStatus });
    const lateChanges = [{ guest_id: 'guest-1', to_status: offeredStatus }];

    expect(hasLateChange(alert, { lateChanges })).toBe(expected);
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
  'takes the current status from the newer of the alert and a guest of version %i',
  (version, expectedStatus) => {
    const guests = [buildGuest({ id: 'guest-1', status: 'no_show', version })];

    expect(getCurrentStatus(buildAlert({ guest_status: 'rejected', version: 5 }), { guests })).toBe(
      expectedStatus,
    );
  },
);

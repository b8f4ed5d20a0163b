import { buildGuest, buildStatusEvent, NOW } from '../../tests/support/builders';
import { buildAction } from '../../tests/support/syncBuilders';
import { buildSyncAlert } from './alerts';

const guest = buildGuest();
const ownEvent = buildStatusEvent({ device_id: 'own-device' });
const otherEvent = buildStatusEvent({ device_id: 'other-device', actor_name: 'Tiago Melo' });

it.each([
  ['an applied check-in', 'checked_in', { status: 'applied', event: ownEvent }],
  ['a duplicate of this device’s check-in', 'checked_in', { status: 'duplicate', event: ownEvent }],
  ['a duplicate no-show', 'no_show', { status: 'duplicate', event: otherEvent }],
])('builds no alert for %s', (_description, toStatus, result) => {
  expect(buildSyncAlert(buildAction(guest, toStatus), result, 'own-device')).toBeNull();
});

it('names who was first for a duplicate of another device’s check-in', () => {
  const result = { status: 'duplicate', event: otherEvent };

  expect(buildSyncAlert(buildAction(guest, 'checked_in'), result, 'own-device')).toMatchObject({
    reason: 'duplicate_check_in',
    winning_event: { actor_name: 'Tiago Melo', to_status: 'checked_in', at: NOW },
  });
});

it('builds an alert for a duplicate check-in without an event', () => {
  const alert = buildSyncAlert(
    buildAction(guest, 'checked_in'),
    { status: 'duplicate', event: null },
    'own-device',
  );

  expect(alert).toMatchObject({ reason: 'duplicate_check_in', winning_event: null });
});

it('keeps what an override note needs from a rejected action', () => {
  const action = buildAction(guest, 'rejected', { rejectReason: 'No ID' });

  expect(buildSyncAlert(action, { status: 'rejected', reason: 'tour_closed' }, 'own-device')).toEqual({
    id: action.client_event_id,
    reason: 'tour_closed',
    tour_id: guest.tour_id,
    guest_id: guest.id,
    guest_name: 'José Díaz',
    to_status: 'rejected',
    reject_reason: 'No ID',
    created_at: NOW,
    winning_event: null,
  });
});

import { buildGuest, buildStatusEvent, NOW } from '../../tests/support/builders';
import { buildAction } from '../../tests/support/syncBuilders';
import { applyPendingActions, buildGuestHistory } from './pendingActions';

const guest = buildGuest({ id: 'guest-1', tour_id: 'tour-1', qr_token: 'token-1', version: 7 });

describe('buildPendingAction', () => {
  it('bases a manual change on the cached version', () => {
    expect(buildAction(guest, 'no_show', { rejectReason: 'Unused' }).payload).toEqual({
      tour_id: 'tour-1',
      guest_id: 'guest-1',
      to_status: 'no_show',
      base_version: 7,
    });
  });

  it('takes the base_version of the guest’s oldest pending action', () => {
    const pendingActions = [buildAction(buildGuest(), 'no_show'), buildAction(guest, 'checked_in')];

    const action = buildAction({ ...guest, version: 9 }, 'booked', { pendingActions });

    expect(action.payload.base_version).toBe(7);
  });

  it('adds the qr_token to a scan', () => {
    expect(buildAction(guest, 'checked_in', { kind: 'scan' }).payload.qr_token).toBe('token-1');
  });

  it('adds the reason to a rejection', () => {
    expect(buildAction(guest, 'rejected', { rejectReason: 'No ID' }).payload.reject_reason).toBe('No ID');
  });
});

describe('applyPendingActions', () => {
  it('shows the last pending action of a guest', () => {
    const actions = [buildAction(guest, 'no_show'), buildAction(guest, 'checked_in')];

    expect(applyPendingActions([guest], actions)).toMatchObject([
      { status: 'checked_in', checked_in_at: NOW, isPending: true },
    ]);
  });

  it.each(['checked_in', 'rejected'])('clears the details of the status %s on leaving it', (status) => {
    const changedGuest = buildGuest({ status });

    const guests = applyPendingActions([changedGuest], [buildAction(changedGuest, 'booked')]);

    expect(guests).toMatchObject([{ checked_in_at: null, reject_reason: null }]);
  });

  it('keeps the identity of a guest without pending actions', () => {
    expect(applyPendingActions([guest], [buildAction(buildGuest(), 'no_show')])[0]).toBe(guest);
  });

  it('keeps the identity of a pending guest while its action is unchanged', () => {
    const action = buildAction(guest, 'checked_in');
    const [pendingGuest] = applyPendingActions([guest], [action]);

    expect(applyPendingActions([guest], [action, buildAction(buildGuest(), 'no_show')])[0]).toBe(
      pendingGuest,
    );
  });
});

describe('buildGuestHistory', () => {
  it('lists pending actions, then events by descending version whatever their times', () => {
    const events = [
      buildStatusEvent({ guest_id: guest.id, version: 5, at: '2027-01-08T07:00:00Z' }),
      buildStatusEvent({ guest_id: guest.id, version: 3, at: '2027-01-08T09:00:00Z' }),
    ];

    const history = buildGuestHistory({ events, pendingActions: [buildAction(guest, 'no_show')] }, guest.id);

    expect(history).toMatchObject([{ isPending: true }, { version: 5 }, { version: 3 }]);
  });

  it('lists a pending action once when its event has already arrived', () => {
    const action = buildAction(guest, 'checked_in');
    const event = buildStatusEvent({ guest_id: guest.id, client_event_id: action.client_event_id });

    expect(buildGuestHistory({ events: [event], pendingActions: [action] }, guest.id)).toEqual([event]);
  });

  it('omits the entries of other guests', () => {
    const tourView = { events: [buildStatusEvent()], pendingActions: [buildAction(buildGuest(), 'no_show')] };

    expect(buildGuestHistory(tourView, guest.id)).toEqual([]);
  });
});

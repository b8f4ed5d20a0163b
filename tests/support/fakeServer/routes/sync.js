import { isTransitionAllowed } from '../../../../lib/domain/transitions';
import { deleteRow, findRow, insertRow, insertStatusEvent } from '../database';

function buildRejection(reason, event = null) {
  return { status: 'rejected', reason, event };
}

/** The decision table of tests/cases/sync-decisions.json. The first matching condition decides. */
function applyAction(database, session, { client_event_id, kind, created_at, payload }) {
  const { tour_id, guest_id, qr_token, base_version, ...eventFields } = payload;
  const tour = findRow(database.tours, tour_id);
  const guest = findRow(database.guests, guest_id);
  const latestEvent = database.events.findLast((event) => event.guest_id === guest_id) ?? null;

  if (!tour || guest?.tour_id !== tour_id) return buildRejection('guest_not_found');
  if (kind === 'scan' && qr_token !== guest.qr_token) return buildRejection('invalid_qr_token');
  if (guest.status === payload.to_status) return { status: 'duplicate', reason: null, event: latestEvent };
  if (tour.status === 'closed') {
    return {
      ...buildRejection('tour_closed'),
      closed_by_name: findRow(database.users, tour.closed_by)?.display_name ?? null,
    };
  }
  if (kind === 'scan' && guest.status === 'rejected') return buildRejection('guest_rejected', latestEvent);
  if (!isTransitionAllowed(guest.status, payload.to_status))
    return buildRejection('invalid_transition', latestEvent);

  const change = { ...eventFields, client_event_id, method: kind, at: created_at };
  return { status: 'applied', reason: null, event: insertStatusEvent(database, session, guest, change) };
}

function applyActionOnce(database, session, action) {
  const { client_event_id } = action;
  return (
    database.syncResults.find((result) => result.client_event_id === client_event_id) ??
    insertRow(database.syncResults, {
      client_event_id,
      replaced_event: null,
      closed_by_name: null,
      ...applyAction(database, session, action),
    })
  );
}

export const syncRoutes = {
  'POST /sync'(database, { session, body: { actions } }) {
    const results = actions.map((action) => applyActionOnce(database, session, action));
    const guests = database.guests.filter(({ id }) => actions.some(({ payload }) => payload.guest_id === id));
    return {
      results,
      guests: guests.filter((guest) => !guest.deleted_at),
      deleted_guest_ids: guests.filter((guest) => guest.deleted_at).map((guest) => guest.id),
    };
  },

  'GET /conflict-notices': ({ conflictNotices }) => conflictNotices,
  'DELETE /conflict-notices/{notice_id}': ({ conflictNotices }, { params }) =>
    deleteRow(conflictNotices, params.notice_id),
};

import { isTransitionAllowed } from '../../../../lib/domain/transitions';
import { deleteRow } from '../database';
import { applyStatusChange, findLatestEvent } from '../statusChanges';

function buildRejection(reason, event = null) {
  return { status: 'rejected', reason, event };
}

function applyAction(database, session, { client_event_id, kind, created_at, payload }) {
  const tour = database.tours.find((candidate) => candidate.id === payload.tour_id);
  const guest = database.guests.find((candidate) => candidate.id === payload.guest_id);
  const latestEvent = findLatestEvent(database, payload.guest_id);

  if (!tour || !guest || guest.deleted_at) return buildRejection('guest_not_found');
  if (kind === 'scan' && payload.qr_token !== guest.qr_token) return buildRejection('invalid_qr_token');
  if (guest.status === payload.to_status) return { status: 'duplicate', reason: null, event: latestEvent };
  if (tour.status === 'closed') return buildRejection('tour_closed');
  if (kind === 'scan' && guest.status === 'rejected') return buildRejection('guest_rejected', latestEvent);
  if (!isTransitionAllowed(guest.status, payload.to_status))
    return buildRejection('invalid_transition', latestEvent);

  const change = { ...payload, client_event_id, method: kind, at: created_at };
  return { status: 'applied', reason: null, event: applyStatusChange(database, session, guest, change) };
}

function applyActionOnce(database, session, action) {
  const { client_event_id } = action;
  const storedResult = database.syncResults.find((result) => result.client_event_id === client_event_id);
  if (storedResult) return storedResult;

  const result = { client_event_id, ...applyAction(database, session, action) };
  database.syncResults.push(result);
  return result;
}

export const syncRoutes = {
  'POST /sync': (database, { session, body }) => ({
    results: body.actions.map((action) => applyActionOnce(database, session, action)),
    guests: database.guests.filter((guest) =>
      body.actions.some((action) => action.payload.guest_id === guest.id),
    ),
  }),

  'GET /conflict-notices': (database, { session }) =>
    database.conflictNotices.filter((notice) => notice.recipientId === session.user.id),

  'DELETE /conflict-notices/{notice_id}': (database, { params }) =>
    deleteRow(database.conflictNotices, params.notice_id),
};

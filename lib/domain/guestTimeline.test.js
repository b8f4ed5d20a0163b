import { buildStatusEvent } from '../../tests/support/builders';
import { buildGuestTimeline } from './guestTimeline';

const GUEST_ID = 'guest-1';
const NO_SHOW_EVENT = buildStatusEvent({ guest_id: GUEST_ID, to_status: 'no_show', version: 2 });
const CHECK_IN_EVENT = buildStatusEvent({ guest_id: GUEST_ID, to_status: 'checked_in', version: 6 });

function buildNote(fields) {
  return { id: 'note-1', guest_id: GUEST_ID, new_status: null, ...fields };
}

function buildTimeline({ events = [NO_SHOW_EVENT, CHECK_IN_EVENT], notes, pendingActions = [] }) {
  return buildGuestTimeline({ events, notes, pendingActions }, GUEST_ID, 'Marta Reis');
}

it('orders events and notes together, newest first', () => {
  const note = buildNote({ version: 4 });

  const timeline = buildTimeline({ notes: [note] });

  expect(timeline).toMatchObject([{ event: CHECK_IN_EVENT }, { note }, { event: NO_SHOW_EVENT }]);
});

it('joins a note that changed the status with its event', () => {
  const note = buildNote({ new_status: 'no_show', version: 3 });

  const timeline = buildTimeline({ notes: [note] });

  expect(timeline).toMatchObject([{ event: CHECK_IN_EVENT }, { event: NO_SHOW_EVENT, note }]);
});

it('lists a note alone while its event is not cached', () => {
  const note = buildNote({ new_status: 'checked_in', version: 7 });

  const timeline = buildTimeline({ events: [NO_SHOW_EVENT], notes: [note] });

  expect(timeline).toMatchObject([{ note }, { event: NO_SHOW_EVENT }]);
});

it('omits tour notes and the notes of other guests', () => {
  const notes = [buildNote({ guest_id: null, version: 3 }), buildNote({ guest_id: 'guest-2', version: 4 })];

  expect(buildTimeline({ events: [], notes })).toEqual([]);
});

it('lists a pending action before every note', () => {
  const note = buildNote({ version: 4 });
  const action = { client_event_id: 'action-1', payload: { guest_id: GUEST_ID, to_status: 'checked_in' } };

  const timeline = buildTimeline({ events: [], notes: [note], pendingActions: [action] });

  expect(timeline.map((entry) => entry.id)).toEqual(['action-1', 'note-1']);
});

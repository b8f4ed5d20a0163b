import { buildGuestHistory } from './pendingActions';

/**
 * A guest's status changes and override notes as `{ id, event?, note? }`, newest first.
 * A note that changed the status shares one entry with its event, which is the last one written before it.
 */
export function buildGuestTimeline(tourView, guestId, actorName) {
  const entries = buildGuestHistory(tourView, guestId, actorName).map((event) => ({
    id: event.client_event_id,
    // A pending action has no version yet, and is newer than every synced row.
    version: event.version ?? Number.MAX_SAFE_INTEGER,
    event,
  }));

  for (const note of tourView.notes.filter(({ guest_id }) => guest_id === guestId)) {
    const eventEntry = note.new_status && entries.find(({ event }) => event?.version < note.version);
    if (eventEntry?.event?.to_status === note.new_status) eventEntry.note = note;
    else entries.push({ id: note.id, version: note.version, note });
  }
  return entries.sort((left, right) => right.version - left.version);
}

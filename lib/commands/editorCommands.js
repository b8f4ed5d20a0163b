import { ignoreErrorCode } from '../domain/errors';
import { applyPendingActions } from '../domain/pendingActions';
import { calculateTotals } from '../domain/totals';

// not_found means that an earlier attempt or another supervisor has already deleted the row.
const ignoreNotFound = ignoreErrorCode('not_found');

/** Writes to tours and guests. They need the network, and change nothing locally when they fail. */
export function createEditorCommands({ api, tourStore, queueStore, refreshTour, runTourCommand, insertRow }) {
  async function createTour(id, values) {
    const tour = await insertRow({
      id,
      sendCreate: () => api.tours.createTour({ id, ...values }),
      reconcileRow: () => api.tours.updateTour(id, values),
    });
    await tourStore.storeNewTour(tour);
  }

  function updateTour(tourId, changes) {
    return runTourCommand(tourId, async () => ({ tour: await api.tours.updateTour(tourId, changes) }));
  }

  async function deleteTour(tourId) {
    await api.tours.deleteTour(tourId).catch(ignoreNotFound);
    await tourStore.removeTour(tourId);
  }

  function createGuest({ id, tour_id, qr_token }, values) {
    return runTourCommand(tour_id, async () => {
      const guest = await insertRow({
        id,
        sendCreate: () => api.guests.createGuest({ id, tour_id, qr_token, ...values }),
        reconcileRow: () => api.guests.updateGuest(id, values),
      });
      return { guests: [guest] };
    });
  }

  function updateGuest(guest, changes) {
    return runTourCommand(guest.tour_id, async () => ({
      guests: [await api.guests.updateGuest(guest.id, changes)],
    }));
  }

  /** Resolves to `{ from, to }` if `partySize` would change the head count by current data, otherwise null. */
  async function previewHeadCount(guest, partySize) {
    await refreshTour(guest.tour_id);
    const cachedGuests = tourStore.getRecord(guest.tour_id)?.guests ?? [];
    const guests = applyPendingActions(cachedGuests, queueStore.getState().actions);
    const editedGuests = guests.map((row) => (row.id === guest.id ? { ...row, party_size: partySize } : row));
    const from = calculateTotals(guests).pax_checked_in;
    const to = calculateTotals(editedGuests).pax_checked_in;
    return from === to ? null : { from, to };
  }

  function deleteGuest(guest) {
    return runTourCommand(guest.tour_id, async () => {
      await api.guests.deleteGuest(guest.id).catch(ignoreNotFound);
      return { deleted_guest_ids: [guest.id] };
    });
  }

  return { createTour, updateTour, deleteTour, createGuest, updateGuest, previewHeadCount, deleteGuest };
}

import { ignoreErrorCode } from '../domain/errors';

// not_found means that an earlier attempt or another supervisor has already deleted the row.
const ignoreNotFound = ignoreErrorCode('not_found');

/** Writes to tours and guests. They need the network, and change nothing locally when they fail. */
export function createEditorCommands({ api, tourStore, runTourCommand, insertRow }) {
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

  function deleteGuest(guest) {
    return runTourCommand(guest.tour_id, async () => {
      await api.guests.deleteGuest(guest.id).catch(ignoreNotFound);
      return { deleted_guest_ids: [guest.id] };
    });
  }

  return { createTour, updateTour, deleteTour, createGuest, updateGuest, deleteGuest };
}

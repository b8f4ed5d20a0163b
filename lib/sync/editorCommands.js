import { ignoreErrorCode } from '../domain/errors';

// not_found means that an earlier attempt or another supervisor has already deleted the row.
const ignoreNotFound = ignoreErrorCode('not_found');

/** Writes to tours and guests. They need the network, and change nothing locally when they fail. */
export function createEditorCommands({ api, tourStore, runTourCommand }) {
  const submittedIds = new Set();

  /**
   * A repeated POST returns the row of the first one, whose response may have been lost.
   * The form may have been edited since, so a retry also sends the current values as an update.
   */
  async function createRow(id, sendCreate, sendUpdate) {
    const isRetry = submittedIds.has(id);
    submittedIds.add(id);
    const row = await sendCreate();
    return isRetry ? sendUpdate() : row;
  }

  async function createTour(id, values) {
    const tour = await createRow(
      id,
      () => api.createTour({ id, ...values }),
      () => api.updateTour(id, values),
    );
    await tourStore.storeNewTour(tour);
  }

  function updateTour(tourId, changes) {
    return runTourCommand(tourId, async () => ({ tour: await api.updateTour(tourId, changes) }));
  }

  async function deleteTour(tourId) {
    await api.deleteTour(tourId).catch(ignoreNotFound);
    await tourStore.removeTour(tourId);
  }

  function createGuest({ id, tour_id, qr_token }, values) {
    return runTourCommand(tour_id, async () => {
      const guest = await createRow(
        id,
        () => api.createGuest({ id, tour_id, qr_token, ...values }),
        () => api.updateGuest(id, values),
      );
      return { guests: [guest] };
    });
  }

  function updateGuest(guest, changes) {
    return runTourCommand(guest.tour_id, async () => ({
      guests: [await api.updateGuest(guest.id, changes)],
    }));
  }

  function deleteGuest(guest) {
    return runTourCommand(guest.tour_id, async () => {
      await api.deleteGuest(guest.id).catch(ignoreNotFound);
      return { deleted_guest_ids: [guest.id] };
    });
  }

  return { createTour, updateTour, deleteTour, createGuest, updateGuest, deleteGuest };
}

import { AppError, ignoreErrorCode } from '../domain/errors';
import { hasValues } from '../domain/formValues';
import { applyPendingActions } from '../domain/pendingActions';
import { awaitWithTimeout, REQUEST_TIMEOUT_MS } from '../domain/timeouts';
import { convertToTimeZone } from '../domain/timeZone';
import { calculateTotals } from '../domain/totals';
import { sendWrite } from './sendWrite';

// not_found means that another supervisor has already deleted the row or its tour.
const ignoreNotFound = ignoreErrorCode('not_found');

/** Writes to tours and guests. They need the network, and change nothing locally when they fail. */
export function createEditorCommands({
  api,
  accountStore,
  tourStore,
  queueStore,
  refreshTour,
  runTourCommand,
}) {
  /** A request names the wall-clock time, and a response only the instant. */
  function addDepartureTime(tour) {
    const { time } = convertToTimeZone(tour.departure_at, accountStore.getState().partner.time_zone);
    return { ...tour, departure_time: time };
  }

  function createTour({ id }, values) {
    return sendWrite({
      async sendRequest() {
        const tour = await api.tours.createTour({ id, ...values });
        await tourStore.storeNewTour(tour);
        return addDepartureTime(tour);
      },
      // Not refreshTour, which would take not_found for a deletion and never cache this id.
      async findSavedResult() {
        const delta = await api.tours.getTourDelta(id).catch(ignoreErrorCode('not_found'));
        if (!delta) return null;
        await tourStore.storeDelta(delta);
        return addDepartureTime(delta.tour);
      },
    });
  }

  function updateTour(tourId, changes) {
    return runTourCommand(tourId, {
      sendRequest: () => api.tours.updateTour(tourId, changes),
      getChangedRows: (tour) => ({ tour }),
      findResult(record) {
        const tour = addDepartureTime(record.tour);
        return hasValues(tour, changes) && tour;
      },
    });
  }

  /** Deleting erases the bookings, so it stops at one that is missing from `confirmedView`. */
  async function deleteTour(confirmedView) {
    const tourId = confirmedView.tour.id;
    const confirmedIds = new Set(confirmedView.guests.map(({ id }) => id));
    await awaitWithTimeout(refreshTour(tourId), REQUEST_TIMEOUT_MS);
    if (tourStore.getRecord(tourId)?.guests.some(({ id }) => !confirmedIds.has(id))) {
      throw new AppError('bookings_added', `tour_id=${tourId} has unconfirmed guests`);
    }

    return sendWrite({
      async sendRequest() {
        await api.tours.deleteTour(tourId).catch(ignoreNotFound);
        await tourStore.removeTour(tourId);
      },
      async findSavedResult() {
        await refreshTour(tourId);
        return !tourStore.getRecord(tourId);
      },
    });
  }

  function createGuest({ id, tour_id, qr_token }, values) {
    return runTourCommand(tour_id, {
      sendRequest: () => api.guests.createGuest({ id, tour_id, qr_token, ...values }),
      getChangedRows: (guest) => ({ guests: [guest] }),
      findResult: () => tourStore.findGuest(tour_id, id),
    });
  }

  function updateGuest(guest, changes) {
    /** The server replaces a null booking_ref with one that it generates. */
    function hasChanges(row) {
      const isRefGenerated = changes.booking_ref === null && row.booking_ref !== guest.booking_ref;
      return hasValues(isRefGenerated ? { ...row, booking_ref: null } : row, changes);
    }

    return runTourCommand(guest.tour_id, {
      sendRequest: () => api.guests.updateGuest(guest.id, changes),
      getChangedRows: (updatedGuest) => ({ guests: [updatedGuest] }),
      findResult: ({ guests }) => guests.find((row) => row.id === guest.id && hasChanges(row)),
    });
  }

  /** Resolves to `{ from, to }` if `partySize` would change the head count by current data, otherwise null. */
  async function previewHeadCount(guest, partySize) {
    await awaitWithTimeout(refreshTour(guest.tour_id), REQUEST_TIMEOUT_MS);
    const cachedGuests = tourStore.getRecord(guest.tour_id)?.guests ?? [];
    const guests = applyPendingActions(cachedGuests, queueStore.getState().actions);
    const editedGuests = guests.map((row) => (row.id === guest.id ? { ...row, party_size: partySize } : row));
    const from = calculateTotals(guests).pax_checked_in;
    const to = calculateTotals(editedGuests).pax_checked_in;
    return from === to ? null : { from, to };
  }

  function deleteGuest({ id, tour_id }) {
    return runTourCommand(tour_id, {
      sendRequest: () => api.guests.deleteGuest(id).catch(ignoreNotFound),
      getChangedRows: () => ({ deleted_guest_ids: [id] }),
      findResult: () => !tourStore.findGuest(tour_id, id),
    });
  }

  return { createTour, updateTour, deleteTour, createGuest, updateGuest, previewHeadCount, deleteGuest };
}

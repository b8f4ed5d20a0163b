/** Adds several guests, moves a booking and replaces a pass. A repeated call changes nothing. */
export function createBookingCommands({ api, tourStore, refreshTour, runTourCommand, recordTaskFailure }) {
  function createGuests(tourId, rows) {
    return runTourCommand(tourId, {
      sendRequest: () => api.guests.createGuests({ tour_id: tourId, guests: rows }),
      getChangedRows: (guests) => ({ guests }),
      findResult({ guests }) {
        const guestsById = new Map(guests.map((guest) => [guest.id, guest]));
        const addedGuests = rows.map(({ id }) => guestsById.get(id)).filter(Boolean);
        return addedGuests.length > 0 && addedGuests;
      },
    });
  }

  /** Resolves to the guest that replaces `guest`, with the given id and token, on the tour `tour_id`. */
  function moveGuest(guest, { id, tour_id, qr_token }) {
    return runTourCommand(guest.tour_id, {
      async sendRequest() {
        try {
          const movedGuest = await api.guests.moveGuest(guest.id, { id, tour_id, qr_token });
          await tourStore.storeRows(tour_id, { guests: [movedGuest] });
          return movedGuest;
        } finally {
          refreshTour(tour_id).catch(recordTaskFailure);
        }
      },
      getChangedRows: () => ({ deleted_guest_ids: [guest.id] }),
      async findResult() {
        await refreshTour(tour_id);
        return tourStore.findGuest(tour_id, id);
      },
    });
  }

  function replacePass(guest, qrToken) {
    return runTourCommand(guest.tour_id, {
      sendRequest: () => api.guests.replacePass(guest.id, { qr_token: qrToken }),
      getChangedRows: (updatedGuest) => ({ guests: [updatedGuest] }),
      findResult: ({ guests }) =>
        guests.find((row) => [row.qr_token, row.previous_qr_token].includes(qrToken)),
    });
  }

  return { createGuests, moveGuest, replacePass };
}

// Each function takes the result of runSimulation.

function sortByVersion(rows) {
  return [...rows].sort((left, right) => left.version - right.version);
}

function selectSharedState({ tour, guests, events, manifest, notes }) {
  return {
    tour,
    manifest,
    guests: sortByVersion(guests),
    events: sortByVersion(events),
    notes: sortByVersion(notes),
  };
}

function listGuestEvents(server, guestId) {
  return sortByVersion(server.events.filter((event) => event.guest_id === guestId));
}

export function expectEveryQueueToBeEmpty({ phones }) {
  expect(phones.flatMap((phone) => phone.tourView.pendingActions)).toEqual([]);
}

export function expectEveryPhoneToEqualServer({ server, phones }) {
  for (const phone of phones) expect(selectSharedState(phone.tourView)).toEqual(selectSharedState(server));
}

/** The guest already had the status. That needs no alert, unless another phone made the check-in. */
function isRedundant(action, phone) {
  const result = phone.syncResults.findLast(
    ({ client_event_id }) => client_event_id === action.client_event_id,
  );
  if (result?.status !== 'duplicate') return false;
  return action.payload.to_status !== 'checked_in' || result.event.actor_id === phone.userId;
}

export function expectEveryActionAppliedOnceOrReported({ server, phones }) {
  for (const phone of phones) {
    for (const action of phone.storedActions) {
      const id = action.client_event_id;
      const outcomes = [
        ...server.events.filter((event) => event.client_event_id === id).map(() => 'applied'),
        ...phone.alerts.filter((alert) => alert.id === id).map((alert) => `reported as ${alert.reason}`),
        ...(isRedundant(action, phone) ? ['redundant'] : []),
      ];
      expect({ action, outcomes }).toEqual({ action, outcomes: [expect.any(String)] });
    }
  }
}

export function expectActionsAppliedInQueueOrder({ server, phones }) {
  for (const phone of phones) {
    const appliedIds = sortByVersion(server.events)
      .filter((event) => event.actor_id === phone.userId && ['scan', 'manual'].includes(event.method))
      .map((event) => event.client_event_id);
    const queuedIds = phone.storedActions.map((action) => action.client_event_id);
    expect(appliedIds).toEqual(queuedIds.filter((id) => appliedIds.includes(id)));
  }
}

export function expectUnbrokenEventChains({ server }) {
  for (const guest of server.guests) {
    const events = listGuestEvents(server, guest.id);
    expect([...events.map((event) => event.from_status), guest.status]).toEqual([
      'booked',
      ...events.map((event) => event.to_status),
    ]);
  }
}

/** Returns the pairs of consecutive events in which a phone replaced a change that it had not received. */
function listOverwrites({ server, phones }) {
  const actions = phones.flatMap((phone) => phone.storedActions);
  return actions.flatMap(({ client_event_id, payload, seenVersion }) => {
    const events = listGuestEvents(server, payload.guest_id);
    const eventIndex = events.findIndex((event) => event.client_event_id === client_event_id);
    const [losingEvent, winningEvent] = [events[eventIndex - 1], events[eventIndex]];
    const isOverwrite =
      losingEvent?.version > seenVersion && losingEvent.device_id !== winningEvent.device_id;
    return isOverwrite ? [{ losingEvent, winningEvent }] : [];
  });
}

export function expectEveryOverwriteReportedToLoser(outcome) {
  for (const { losingEvent, winningEvent } of listOverwrites(outcome)) {
    const { actor_name, to_status, at } = winningEvent;
    expect(outcome.phones.find((phone) => phone.userId === losingEvent.actor_id).alerts).toContainEqual(
      expect.objectContaining({
        reason: 'overwritten',
        guest_id: losingEvent.guest_id,
        to_status: losingEvent.to_status,
        winning_event: { actor_name, to_status, at },
      }),
    );
  }
}

export function expectNoServerError({ phones }) {
  expect(phones.flatMap((phone) => phone.responseStatuses).filter((status) => status >= 500)).toEqual([]);
}

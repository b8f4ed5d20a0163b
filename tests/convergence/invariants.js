// Each check takes the server's delta and one phone's outcome, and returns its violations.
// None imports the app's rules, because a fault in them would then change the expectation too.
import { isDeepStrictEqual } from 'node:util';

const WARNING_REASONS = ['duplicate_check_in', 'duplicate_rejection', 'replaced_event'];

function sortByVersion(rows) {
  return [...rows].sort((left, right) => left.version - right.version);
}

function findGuest(server, guestId) {
  return server.guests.find((guest) => guest.id === guestId);
}

/** The server omits the events of a deleted guest. */
function listGuestEvents(server, guestId) {
  return sortByVersion(server.events.filter((event) => event.guest_id === guestId));
}

function hasSameEventId(action) {
  return (row) => row.client_event_id === action.client_event_id;
}

/** Returns the first batch with `action` that the server has answered. Later ones are replays. */
function findDecidingBatch(phone, action) {
  return phone.batches.find(({ request }) => request.actions.some(hasSameEventId(action)));
}

/** Includes a change that the app has left out of `batch`. */
function listChangesStoredBefore(phone, batch) {
  return phone.changes.filter(
    ({ action, nextExchangeIndex }) =>
      nextExchangeIndex <= batch.exchangeIndex || batch.request.actions.some(hasSameEventId(action)),
  );
}

function listLastChanges(phone) {
  return [...new Map(phone.changes.map((change) => [change.startGuest.id, change])).values()];
}

/** Whether a guest with `status` and `rejectReason` satisfies `choice`, which is a payload or an alert. */
function isChoiceSatisfied(choice, refusalReason, status, rejectReason) {
  if (refusalReason === 'tour_closed' && choice.to_status === 'booked' && status === 'no_show') return true;
  return choice.to_status === status && (!choice.reject_reason || choice.reject_reason === rejectReason);
}

/** Returns the event that set the guest's status at `version`, and every later one. */
function listEventsSince(server, guestId, version) {
  const events = [{ to_status: 'booked', version: 0 }, ...listGuestEvents(server, guestId)];
  return events.slice(events.findLastIndex((event) => event.version <= version));
}

/** Returns the phone's changes whose event replaced a colleague's event that the user had not seen. */
function listOverwrites(server, phone) {
  return phone.changes.flatMap((change) => {
    const events = listGuestEvents(server, change.startGuest.id);
    const eventIndex = events.findIndex(hasSameEventId(change.action));
    const [losingEvent, winningEvent] = [events[eventIndex - 1], events[eventIndex]];
    const isOverwrite =
      losingEvent?.version > change.startGuest.version && losingEvent.actor_id !== phone.userId;
    return isOverwrite ? [{ change, losingEvent, winningEvent }] : [];
  });
}

/** A phone keeps only a guest's newest alert, so one that is at least as new as `event` also counts. */
function hasShownAlertSince(phone, event) {
  return phone.shownAlerts.some(
    (alert) => alert.guest_id === event.guest_id && alert.version >= event.version,
  );
}

function selectSharedState({ tour, guests, events, manifest, notes }, lateChanges) {
  return {
    tour,
    manifest,
    lateChanges,
    guests: sortByVersion(guests),
    events: sortByVersion(events.filter((event) => guests.some(({ id }) => id === event.guest_id))),
    notes: sortByVersion(notes),
  };
}

function findServerErrors(server, phone) {
  return phone.responseStatuses.filter((status) => status >= 500);
}

function findUnsentActions(server, phone) {
  const droppedActions = phone.changes
    .map(({ action }) => action)
    .filter((action) => !findDecidingBatch(phone, action));
  return [...phone.tourView.pendingActions, ...droppedActions];
}

function findDifferencesFromServer(server, { tourView }) {
  const actual = selectSharedState(tourView, tourView.lateChanges);
  return Object.entries(selectSharedState(server, server.late_changes))
    .filter(([key, expected]) => !isDeepStrictEqual(actual[key], expected))
    .map(([key, expected]) => ({ key, expected, actual: actual[key] }));
}

function findRepeatedOrReorderedEvents(server, phone) {
  const appliedIds = sortByVersion(server.events)
    .filter((event) => event.actor_id === phone.userId && ['scan', 'manual'].includes(event.method))
    .map((event) => event.client_event_id);
  const expectedIds = phone.changes
    .map(({ action }) => action.client_event_id)
    .filter((id) => appliedIds.includes(id));
  return appliedIds.filter((id, index) => id !== expectedIds[index]);
}

/** A sequence that ends at the status where it began must alter no colleague's change. */
function findOverwritesByRevertedSequences(server, phone) {
  return listOverwrites(server, phone).filter(({ change: { action, startGuest } }) => {
    const storedChanges = listChangesStoredBefore(phone, findDecidingBatch(phone, action));
    const lastChange = storedChanges.findLast((change) => change.startGuest.id === startGuest.id);
    return lastChange.action.payload.to_status === startGuest.status;
  });
}

/** Whether the guest has had the chosen status, by this change or another one, since the server decided it. */
function hasTakenEffect(server, phone, { action, startGuest }) {
  const { results, guests } = findDecidingBatch(phone, action).response;
  const { status, reason, event } = results.find(hasSameEventId(action));
  const isSatisfiedBy = (row) => isChoiceSatisfied(action.payload, reason, row.to_status, row.reject_reason);
  if (status === 'applied') return true;
  if (reason === 'guest_not_found') return false;
  // The guest was deleted after the decision, and its events are unknown.
  if (!findGuest(server, startGuest.id)) return true;
  if (status === 'duplicate') {
    const isSecondCheckIn =
      event?.to_status === 'checked_in' &&
      event.actor_id !== phone.userId &&
      event.version > startGuest.version;
    return !isSecondCheckIn && isSatisfiedBy(event ?? { to_status: 'booked' });
  }

  const { version } = guests.find(({ id }) => id === startGuest.id);
  return listEventsSince(server, startGuest.id, version).some(isSatisfiedBy);
}

/** Whether the change's alert is still shown, or was replaced by a notice about a later event. */
function isReported(phone, { action, startGuest }) {
  const { guests } = findDecidingBatch(phone, action).response;
  const decidedVersion = guests.find(({ id }) => id === startGuest.id)?.version;
  const isLaterNotice = (alert) =>
    alert.reason === 'overwritten' && alert.guest_id === startGuest.id && alert.version > decidedVersion;
  return (
    phone.alerts.some(({ id }) => id === action.client_event_id) || phone.shownAlerts.some(isLaterNotice)
  );
}

/** A user's last change to a guest must take effect or be reported. An offered late change has an alert too. */
function findSilentlyLostChanges(server, phone) {
  return listLastChanges(phone)
    .filter(({ action }) => findDecidingBatch(phone, action))
    .filter((change) => !hasTakenEffect(server, phone, change) && !isReported(phone, change));
}

function findOverwritesUnknownToAuthor(server, phone, phones) {
  return listOverwrites(server, phone).filter(({ losingEvent, winningEvent }) => {
    const authorPhone = phones.find(({ userId }) => userId === losingEvent.actor_id);
    const isRestored = listEventsSince(server, winningEvent.guest_id, winningEvent.version).some(
      (event) => event.to_status === losingEvent.to_status,
    );
    return !isRestored && !hasShownAlertSince(authorPhone, winningEvent);
  });
}

function findOverwritesUnknownToSender(server, phone) {
  return listOverwrites(server, phone).filter(
    ({ losingEvent, winningEvent }) =>
      ['checked_in', 'rejected'].includes(losingEvent.to_status) && !hasShownAlertSince(phone, winningEvent),
  );
}

function findSecondAlertsOfGuest(server, { alerts }) {
  return alerts.filter((alert) => alert !== alerts.find(({ guest_id }) => guest_id === alert.guest_id));
}

function findAlertsOfSatisfiedChanges(server, { alerts }) {
  return alerts.filter((alert) => {
    const guest = findGuest(server, alert.guest_id);
    return (
      guest &&
      !WARNING_REASONS.includes(alert.reason) &&
      isChoiceSatisfied(alert, alert.reason, guest.status, guest.reject_reason)
    );
  });
}

/** Such an alert would ask the user to restore a status that they have since changed themselves. */
function findAlertsOfSupersededChanges(server, phone) {
  const lastActionIds = listLastChanges(phone).map(({ action }) => action.client_event_id);
  return phone.alerts.filter(
    ({ id, reason }) => ![...WARNING_REASONS, 'overwritten'].includes(reason) && !lastActionIds.includes(id),
  );
}

function findBrokenEventChains(server) {
  return server.guests.filter((guest) => {
    const events = listGuestEvents(server, guest.id);
    return !isDeepStrictEqual(
      [...events.map((event) => event.from_status), guest.status],
      ['booked', ...events.map((event) => event.to_status)],
    );
  });
}

/** The logger uses this level for every caught error that is not an AppError. */
function findUnexpectedErrors() {
  return console.error.mock.calls;
}

const GLOBAL_CHECKS = [findBrokenEventChains, findUnexpectedErrors];
const PHONE_CHECKS = [
  findServerErrors,
  findUnsentActions,
  findDifferencesFromServer,
  findRepeatedOrReorderedEvents,
  findOverwritesByRevertedSequences,
  findSilentlyLostChanges,
  findOverwritesUnknownToAuthor,
  findOverwritesUnknownToSender,
  findSecondAlertsOfGuest,
  findAlertsOfSatisfiedChanges,
  findAlertsOfSupersededChanges,
];

/** Takes the result of settleSimulation. Each violation carries the name of the check that found it. */
export function listViolations({ server, phones }) {
  function runChecks(checks, phone) {
    return checks.flatMap((findViolations) =>
      findViolations(server, phone, phones).map((violation) => ({ check: findViolations.name, violation })),
    );
  }
  return [...runChecks(GLOBAL_CHECKS), ...phones.flatMap((phone) => runChecks(PHONE_CHECKS, phone))];
}

// What a user, or the environment, does to one phone. A step is `{ type, ...parameters }`.
import { randomUUID } from 'node:crypto';
import timers from 'node:timers/promises';

import { createApiClient } from '../../lib/api/client';
import { rethrowUnexpectedError } from '../../lib/domain/errors';
import { GUEST_STATUSES, isTransitionAllowed } from '../../lib/domain/transitions';
import { failStorageCalls } from '../support/memoryStorage';
import { runInEnvironment, setNetwork } from './deviceEnvironment';

export async function createPhoneApiClient({ device }) {
  const { apiUrl, tokenStore } = device.adapters;
  return createApiClient({ apiUrl, token: await tokenStore.readToken() });
}

/** Like the tour's screen, it shows every alert, subscribes to the tour, and fetches it at each full sync. */
export function mountTourScreen({ device, tour, shownAlerts }) {
  const { stores, sync } = device.session;
  sync.subscribeToTours([tour.id]);
  stores.queueStore.subscribe(({ alerts }) => alerts.forEach((alert) => shownAlerts.add(alert)));
  stores.syncStatusStore.subscribe((state, previousState) => {
    if (state.syncRevision === previousState.syncRevision) return;
    sync.refreshOpenedTour(tour.id).catch(rethrowUnexpectedError);
  });
}

function enterForeground(phone) {
  if (phone.device.sessionState.status !== 'signed_in') return;
  mountTourScreen(phone);
  phone.device.session.sync.resumeSync();
}

async function restartApp(phone) {
  await phone.device.restartApp();
  enterForeground(phone);
}

/** The app exits after the server has answered, before the records under `keyPrefix` are written. */
async function crashDuringSync(phone, { keyPrefix }) {
  const { device } = phone;
  const restoreStorage = failStorageCalls(device.asyncStorage, 'setItem', keyPrefix);
  await device.session.sync.flushAllActions();
  await device.stopApp();
  restoreStorage();
  await restartApp(phone);
}

async function expireSession(phone) {
  const api = await createPhoneApiClient(phone);
  await api.auth.signOut();
}

/**
 * Calls `storeAction` and records its action, with the guest as the user saw it before the action
 * (`previousGuest`) and before its sequence (`startGuest`). An Undo continues the sequence of `revertedChange`.
 */
async function recordChange({ device, environment, changes }, guest, storeAction, revertedChange) {
  const previousGuest = device.getGuest(guest);
  const precedingChange = previousGuest?.isPending
    ? changes.findLast((change) => change.startGuest.id === guest.id)
    : revertedChange;
  const startGuest = precedingChange?.startGuest ?? previousGuest;
  const action = await storeAction();
  if (!action) return;

  // A batch that was selected before the action was stored leaves within this turn of the event loop.
  await timers.setImmediate();
  const nextExchangeIndex = environment.exchanges.length;
  changes.push({ action, previousGuest, startGuest, revertedChange, nextExchangeIndex });
}

function changeStatus(phone, { guestIndex, toStatus, kind = 'manual', rejectReason }) {
  const guest = phone.guests[guestIndex];
  return recordChange(phone, guest, () => phone.device.changeStatus(guest, toStatus, { kind, rejectReason }));
}

async function applyAllowedTransition(phone, { guestIndex, choiceIndex, isScanPreferred, rejectReason }) {
  const guest = phone.device.getGuest(phone.guests[guestIndex]);
  if (!guest) return;
  const choices = GUEST_STATUSES.filter((toStatus) => isTransitionAllowed(guest.status, toStatus));
  const toStatus = choices[choiceIndex % choices.length];
  const isScan = isScanPreferred && toStatus === 'checked_in' && guest.status !== 'rejected';
  await changeStatus(phone, { guestIndex, toStatus, kind: isScan ? 'scan' : 'manual', rejectReason });
}

/** After an Undo, this is a second tap on the same button. */
async function undoLastChange(phone) {
  const change = phone.changes.findLast(({ revertedChange }) => !revertedChange);
  if (!change) return;
  const { action, previousGuest } = change;
  const { undoStatusChange } = phone.device.session.checkIn;
  await recordChange(phone, previousGuest, () => undoStatusChange(action, previousGuest), change);
}

function deleteGuest({ device, guests }, { guestIndex }) {
  return device.session.tours.deleteGuest(guests[guestIndex]);
}

function closeTour({ device, tour }) {
  return device.session.manifests.closeTour(device.getTourView(tour.id));
}

function reopenTour({ device, tour }) {
  return device.session.manifests.reopenTour(device.getTourView(tour.id));
}

async function resolveLateChanges({ device, tour }, { resolution }) {
  const { lateChanges } = device.getTourView(tour.id);
  if (lateChanges.length === 0) return;
  await device.session.manifests.resolveLateChanges(tour.id, lateChanges, resolution);
}

async function overrideStatus({ device, tour, guests }, { guestIndex, toStatus }) {
  const { manifest } = device.getTourView(tour.id);
  const guest = device.getGuest(guests[guestIndex]);
  if (!manifest || !guest) return;
  await device.session.manifests.createOverrideNote(manifest, {
    id: randomUUID(),
    text: 'Corrected after departure',
    guest_id: guest.id,
    new_status: toStatus,
    base_version: guest.version,
  });
}

/** A signed-out user signs in first. */
function requireSession(runStep) {
  return async (phone, step) => {
    const { device, partner, user } = phone;
    if (device.sessionState.status !== 'signed_in') {
      await device.signIn(partner, user);
      enterForeground(phone);
    }
    await runStep(phone, step);
  };
}

/** A user can do nothing on a tour until it is cached. */
function requireTour(runStep) {
  return requireSession(async (phone, step) => {
    const { stores, sync } = phone.device.session;
    if (!stores.tourStore.getRecord(phone.tour.id)) await sync.refreshTour(phone.tour.id);
    await runStep(phone, step);
  });
}

const HANDLER_BY_STEP_TYPE = {
  setNetwork: ({ environment }, { network }) => setNetwork(environment, network),
  expireSession,
  restartApp,
  crashDuringSync: requireSession(crashDuringSync),
  resumeSync: requireSession(({ device }) => device.session.sync.resumeSync()),
  refreshAccount: requireSession(({ device }) => device.session.account.refreshAccount()),
  refreshTour: requireSession(({ device, tour }) => device.session.sync.refreshTour(tour.id)),
  flushQueue: requireTour(({ device }) => device.session.sync.flushAllActions()),
  changeStatus: requireTour(changeStatus),
  applyAllowedTransition: requireTour(applyAllowedTransition),
  undoLastChange: requireTour(undoLastChange),
  deleteGuest: requireTour(deleteGuest),
  closeTour: requireTour(closeTour),
  reopenTour: requireTour(reopenTour),
  resolveLateChanges: requireTour(resolveLateChanges),
  overrideStatus: requireTour(overrideStatus),
};

/** Runs the steps in order. An AppError is a refusal that the user sees, so the next step follows it. */
export function runSteps(phone, steps) {
  return runInEnvironment(phone.environment, async () => {
    for (const step of steps) {
      try {
        await HANDLER_BY_STEP_TYPE[step.type](phone, step);
      } catch (error) {
        rethrowUnexpectedError(error);
      }
      // Lets work that needs no network complete, such as the sign-out that follows a 401.
      await timers.setImmediate();
    }
  });
}

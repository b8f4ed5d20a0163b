// What a user, or the world, does to one phone. A step is `{ type, ...parameters }`.
import { randomUUID } from 'node:crypto';

import { createApiClient } from '../../lib/api/client';
import { rethrowUnexpectedError } from '../../lib/domain/errors';
import { GUEST_STATUSES, isTransitionAllowed } from '../../lib/domain/transitions';
import { failStorageCalls } from '../support/memoryStorage';
import { runInEnvironment } from './deviceEnvironment';

/** What the app does on foreground with the tour's screen open. */
async function syncTour({ device, tour }) {
  await Promise.all([
    device.session.sync.syncAll(),
    device.session.sync.refreshTour(tour.id).catch(rethrowUnexpectedError),
  ]);
}

/** Records each stored action, with the newest version of its guest that the phone had received. */
async function changeStatus({ device, guests, storedActions }, { guestIndex, toStatus, kind = 'manual' }) {
  const guest = guests[guestIndex];
  const action = await device.changeStatus(guest, toStatus, { kind, rejectReason: 'No valid ticket' });
  if (action) storedActions.push({ ...action, seenVersion: device.getGuest(guest).version });
}

function makeAllowedChange(phone, { guestIndex, choiceIndex, isScanPreferred }) {
  const { status } = phone.device.getGuest(phone.guests[guestIndex]);
  const choices = GUEST_STATUSES.filter((toStatus) => isTransitionAllowed(status, toStatus));
  const toStatus = choices[choiceIndex % choices.length];
  const isScan = isScanPreferred && toStatus === 'checked_in' && status !== 'rejected';
  return changeStatus(phone, { guestIndex, toStatus, kind: isScan ? 'scan' : 'manual' });
}

function closeTour({ device, tour }) {
  return device.session.manifests.closeTour(device.getTourView(tour.id));
}

async function overrideStatus({ device, tour, guests }, { guestIndex, toStatus }) {
  const { manifest } = device.getTourView(tour.id);
  if (!manifest) return;
  const guest = device.getGuest(guests[guestIndex]);
  await device.session.manifests.createOverrideNote(manifest, {
    id: randomUUID(),
    text: 'Corrected after departure',
    guest_id: guest.id,
    new_status: toStatus,
    base_version: guest.version,
  });
}

/** The app exits after the server has answered, before the records under `keyPrefix` are written. */
async function crashDuringSync({ device }, { keyPrefix }) {
  const restoreStorage = failStorageCalls(device.asyncStorage, 'setItem', keyPrefix);
  await device.session.sync.flushAllActions();
  await device.stopApp();
  restoreStorage();
  await device.startApp();
}

async function expireSession({ device }) {
  const { apiUrl, tokenStore } = device.adapters;
  await createApiClient({ apiUrl, token: await tokenStore.readToken() }).auth.signOut();
}

function setNetwork({ environment }, { network }) {
  environment.network = network;
}

/** A signed-out user signs in first. */
function requireSession(runStep) {
  return async (phone, step) => {
    const { device, partner, user } = phone;
    if (device.sessionState.status !== 'signed_in') await device.signIn(partner, user);
    await runStep(phone, step);
  };
}

/** A user opens the tour first, and can do nothing on it until it is cached. */
function requireTour(runStep) {
  return requireSession(async (phone, step) => {
    const { stores, sync } = phone.device.session;
    if (!stores.tourStore.getRecord(phone.tour.id)) await sync.refreshTour(phone.tour.id);
    await runStep(phone, step);
  });
}

const HANDLER_BY_STEP_TYPE = {
  setNetwork,
  expireSession,
  restartApp: ({ device }) => device.restartApp(),
  crashDuringSync: requireSession(crashDuringSync),
  flushQueue: requireSession(({ device }) => device.session.sync.flushAllActions()),
  syncTour: requireSession(syncTour),
  changeStatus: requireTour(changeStatus),
  makeAllowedChange: requireTour(makeAllowedChange),
  closeTour: requireTour(closeTour),
  reopenTour: requireTour(({ device, tour }) =>
    device.session.manifests.reopenTour(device.getTourView(tour.id)),
  ),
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
    }
  });
}

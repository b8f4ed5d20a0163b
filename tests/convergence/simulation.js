import timers from 'node:timers/promises';

import { getApiUrl } from '../../e2e/support/server';
import { createDevice } from '../support/device';
import { createDeviceEnvironment, runInEnvironment } from './deviceEnvironment';
import { FLUSH, GO_ONLINE, REFRESH_ACCOUNT, RESUME_SYNC } from './stepBuilders';
import { createPhoneApiClient, mountTourScreen, runSteps } from './steps';

const MS_PER_HOUR = 3_600_000;
const POLL_INTERVAL_MS = 10;
// Below the app's 30 s poll interval, so that polling cannot compensate for a broken socket.
const WAIT_TIMEOUT_MS = 25_000;

async function waitUntil(description, isSatisfied) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (Date.now() > deadlineMs) throw new Error(`timed out after ${WAIT_TIMEOUT_MS} ms: ${description}`);
    await timers.setTimeout(POLL_INTERVAL_MS);
  }
}

export function waitUntilIdle({ user, environment }) {
  return waitUntil(`${user.username} has no request in flight`, async () => {
    // A response starts its follow-up requests before the next turn of the event loop.
    await timers.setImmediate();
    return environment.exchanges.every(({ response }) => response);
  });
}

async function startPhone(fields, clockOffsetHours = 0) {
  const phone = {
    ...fields,
    device: createDevice({ apiUrl: getApiUrl(0) }),
    environment: createDeviceEnvironment(clockOffsetHours * MS_PER_HOUR),
    changes: [],
    shownAlerts: new Set(),
  };
  const { device, environment, partner, user, tour } = phone;
  await runInEnvironment(environment, async () => {
    await device.startApp();
    await device.signIn(partner, user);
    mountTourScreen(phone);
    await device.session.sync.refreshOpenedTour(tour.id);
  });
  return phone;
}

/**
 * Creates a tour with `guestCount` guests, and for each of `users` a signed-in phone that shows it.
 * A phone opens its socket at its first resumeSync step, or in settleSimulation.
 */
export async function startSimulation(partner, { users, guestCount, clockOffsetsInHours = [] }) {
  const { api } = partner.supervisor;
  const tour = await api.createTour();
  const guests = [];
  while (guests.length < guestCount) guests.push(await api.createGuest(tour));
  const phones = await Promise.all(
    users.map((user, index) => startPhone({ partner, user, tour, guests }, clockOffsetsInHours[index])),
  );
  return { api, tour, guests, phones };
}

export async function stopSimulation({ api, tour, phones }) {
  await Promise.all(phones.map(({ device }) => device.stopApp()));
  await Promise.all(phones.map(waitUntilIdle));

  // A past date keeps the phones of later simulations from prefetching the tour.
  const delta = await api.getTourDelta(tour.id);
  if (delta.tour.status === 'closed') await api.reopenTour(tour.id);
  await api.updateTour(tour.id, { tour_date: '2020-01-01' });
}

async function reconnectPhone(phone) {
  // FLUSH signs in again if REFRESH_ACCOUNT finds the session expired.
  await runSteps(phone, [GO_ONLINE, REFRESH_ACCOUNT, FLUSH]);
  // The app does this on a network change, instead of waiting for the socket's retry delay.
  const { socket } = phone.environment;
  if (!socket || socket.readyState > WebSocket.OPEN) await runSteps(phone, [RESUME_SYNC]);
  await waitUntilIdle(phone);
}

/** Triggers no request on the phone, so only its socket can report what changed after its last sync. */
async function waitUntilCurrent(phone, tourVersion) {
  const { device, tour, user } = phone;
  const api = await createPhoneApiClient(phone);
  await waitUntil(
    `${user.username} has cursor=${tourVersion}`,
    () => device.getTourView(tour.id).cursor === tourVersion,
  );
  await waitUntil(`${user.username} has every conflict notice`, async () => {
    const notices = await api.sync.listConflictNotices();
    const knownIds = [...device.queue.alerts.map(({ id }) => id), ...device.queue.dismissedNoticeIds];
    return notices.every(({ id }) => knownIds.includes(id));
  });
  await waitUntilIdle(phone);
}

function readPhoneOutcome({ device, tour, user, changes, shownAlerts, environment }) {
  // A socket that connects late can have started another full sync.
  const exchanges = environment.exchanges.filter(({ response }) => response);
  return {
    userId: user.id,
    tourView: device.getTourView(tour.id),
    alerts: device.queue.alerts.filter((alert) => alert.tour_id === tour.id),
    shownAlerts: [...shownAlerts],
    changes,
    batches: exchanges
      .filter(({ config, response }) => config.url === '/sync' && response.status === 200)
      .map(({ config, response }) => ({
        exchangeIndex: environment.exchanges.findIndex((exchange) => exchange.config === config),
        request: JSON.parse(config.data),
        response: JSON.parse(response.data),
      })),
    responseStatuses: exchanges.map(({ response }) => response.status),
  };
}

/** Reconnects the phones one after another, and returns the state of the server and of each phone. */
export async function settleSimulation({ api, tour, guests, phones }) {
  for (const phone of phones) await reconnectPhone(phone);
  const server = await api.getTourDelta(tour.id);
  await Promise.all(phones.map((phone) => waitUntilCurrent(phone, server.tour.version)));
  return {
    server,
    statuses: guests.map((guest) => server.guests.find(({ id }) => id === guest.id)?.status ?? 'deleted'),
    phones: phones.map(readPhoneOutcome),
  };
}

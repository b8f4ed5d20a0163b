import timers from 'node:timers/promises';

import { getApiUrl } from '../../e2e/support/server';
import { createDevice } from '../support/device';
import { createDeviceEnvironment } from './deviceEnvironment';
import { runSteps } from './steps';

export const GUEST_COUNT = 3;

const MS_PER_HOUR = 3_600_000;
const RECONNECT_STEPS = [{ type: 'setNetwork', network: 'online' }, { type: 'syncTour' }];

// One pass detects an expired session, one signs in and sends the queue, one fetches the others' changes.
const RECOVERY_PASS_COUNT = 3;

async function startPhone(fields, clockOffsetHours) {
  const phone = {
    ...fields,
    device: createDevice({ apiUrl: getApiUrl(0) }),
    environment: createDeviceEnvironment(clockOffsetHours * MS_PER_HOUR),
    storedActions: [],
  };
  await phone.device.startApp();
  await runSteps(phone, [{ type: 'syncTour' }]);
  return phone;
}

async function reconnectPhone(phone) {
  await runSteps(phone, RECONNECT_STEPS);
  await Promise.allSettled(phone.environment.requests);
  // Lets the sign-out that follows a 401 complete.
  await timers.setImmediate();
}

async function readPhoneOutcome({ device, tour, user, storedActions, environment }) {
  const responses = await Promise.all(environment.requests);
  return {
    userId: user.id,
    tourView: device.getTourView(tour.id),
    alerts: device.queue.alerts.filter((alert) => alert.tour_id === tour.id),
    storedActions,
    syncResults: environment.syncResults,
    responseStatuses: responses.map((response) => response.status),
  };
}

/**
 * Creates a tour and a phone each for the partner's supervisor and two guides, and calls `runScenario(phones)`.
 * It then restores the network, and returns the final state of the server and of each phone.
 */
export async function runSimulation(partner, runScenario, clockOffsetsInHours = [0, 0, 0]) {
  const { api } = partner.supervisor;
  const tour = await api.createTour();
  const guests = await Promise.all(Array.from({ length: GUEST_COUNT }, () => api.createGuest(tour)));
  const phones = await Promise.all(
    [partner.supervisor, partner.guide, partner.secondGuide].map((user, index) =>
      startPhone({ partner, user, tour, guests }, clockOffsetsInHours[index]),
    ),
  );

  try {
    await runScenario(phones);
    for (let passIndex = 0; passIndex < RECOVERY_PASS_COUNT; passIndex += 1) {
      await Promise.all(phones.map(reconnectPhone));
    }
    return {
      server: await api.getTourDelta(tour.id),
      phones: await Promise.all(phones.map(readPhoneOutcome)),
    };
  } finally {
    await Promise.all(phones.map(({ device }) => device.stopApp()));
    await moveTourToPast(api, tour.id);
  }
}

/** Keeps the phones of later simulations from prefetching the tour. */
async function moveTourToPast(api, tourId) {
  const { tour } = await api.getTourDelta(tourId);
  if (tour.status === 'closed') await api.reopenTour(tourId);
  await api.updateTour(tourId, { tour_date: '2020-01-01' });
}

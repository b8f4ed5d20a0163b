import * as fc from 'fast-check';

import { createPartner } from '../../e2e/support/partner';
import { listViolations } from './invariants';
import { faultScenarioArbitrary, offlineScenarioArbitrary } from './scenarios';
import { settleSimulation, startSimulation, stopSimulation, waitUntilIdle } from './simulation';
import {
  DROP_REQUESTS,
  FLUSH,
  FLUSH_WITH_LOST_RESPONSE,
  GO_ONLINE,
  RECORD_LATE_CHANGES,
  REFRESH_TOUR,
  RESUME_SYNC,
} from './stepBuilders';
import { runSteps } from './steps';

const SEED = Number(process.env.CONVERGENCE_SEED ?? 1);
const RUN_COUNT = Number(process.env.CONVERGENCE_RUN_COUNT ?? 3);
// Each of these runs simulates two tours with many independent guests.
const LATE_CHANGE_RUN_COUNT = Math.ceil(RUN_COUNT / 3);
const TIMEOUT_MS = RUN_COUNT * 60_000;

let partner;

beforeAll(async () => {
  partner = await createPartner('Europe/Lisbon');
});

function assertProperty(property, numRuns) {
  // endOnFailure skips shrinking, which cannot reproduce the order of concurrent requests.
  return fc.assert(property, { seed: SEED, numRuns, unbiased: true, endOnFailure: true });
}

/** Calls `runScenario(simulation, scenario)` with three phones, and returns the settled outcome. */
async function simulateScenario(scenario, runScenario) {
  const { guestCount, clockOffsetsInHours } = scenario;
  const users = [partner.supervisor, partner.guide, partner.secondGuide];
  const simulation = await startSimulation(partner, { users, guestCount, clockOffsetsInHours });
  try {
    await runScenario(simulation, scenario);
    return await settleSimulation(simulation);
  } finally {
    await stopSimulation(simulation);
  }
}

async function runRoundsConcurrently({ phones }, { rounds }) {
  await Promise.all(phones.map((phone) => runSteps(phone, [RESUME_SYNC])));
  for (const stepsByPhone of rounds) {
    await Promise.all(phones.map((phone, index) => runSteps(phone, stepsByPhone[index])));
    // Without this, most steps would run before the response to the previous one.
    await Promise.all(phones.map(waitUntilIdle));
  }
}

async function arrangeOfflinePhones({ phones }, { initialSteps }) {
  await runSteps(phones[0], [DROP_REQUESTS, ...initialSteps, GO_ONLINE, FLUSH]);
  await Promise.all(phones.map((phone) => runSteps(phone, [REFRESH_TOUR, DROP_REQUESTS])));
}

/** No phone receives a response, so the batches and their order do not depend on the tour's status. */
async function runRoundsWithLostResponses({ phones }, { rounds }) {
  for (const stepsByPhone of rounds) {
    for (const [index, phone] of phones.entries()) {
      await runSteps(phone, [...stepsByPhone[index], ...FLUSH_WITH_LOST_RESPONSE]);
    }
  }
}

async function syncBeforeClose(simulation, scenario) {
  await arrangeOfflinePhones(simulation, scenario);
  await runRoundsWithLostResponses(simulation, scenario);
  await simulation.api.closeTour(simulation.tour.id);
}

async function recordAfterClose(simulation, scenario) {
  await arrangeOfflinePhones(simulation, scenario);
  await simulation.api.closeTour(simulation.tour.id);
  await runRoundsWithLostResponses(simulation, scenario);
  await Promise.all(simulation.phones.map((phone) => runSteps(phone, [GO_ONLINE, FLUSH])));
  await runSteps(simulation.phones[0], [REFRESH_TOUR, RECORD_LATE_CHANGES]);
}

it(
  'keeps every invariant among three phones under random faults',
  async () => {
    const property = fc.asyncProperty(faultScenarioArbitrary, async (scenario) => {
      const outcome = await simulateScenario(scenario, runRoundsConcurrently);

      expect(listViolations(outcome)).toEqual([]);
    });

    await assertProperty(property, RUN_COUNT);
  },
  TIMEOUT_MS,
);

it(
  'gives the same statuses by recording all late changes as by syncing before the close',
  async () => {
    const property = fc.asyncProperty(offlineScenarioArbitrary, async (scenario) => {
      const expectedOutcome = await simulateScenario(scenario, syncBeforeClose);

      const outcome = await simulateScenario(scenario, recordAfterClose);

      expect(outcome.statuses).toEqual(expectedOutcome.statuses);
      expect([expectedOutcome, outcome].flatMap(listViolations)).toEqual([]);
    });

    await assertProperty(property, LATE_CHANGE_RUN_COUNT);
  },
  TIMEOUT_MS,
);

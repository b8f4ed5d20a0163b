import * as fc from 'fast-check';

import { createPartner } from '../../e2e/support/partner';
import {
  expectActionsAppliedInQueueOrder,
  expectEveryActionAppliedOnceOrReported,
  expectEveryOverwriteReportedToLoser,
  expectEveryPhoneToEqualServer,
  expectEveryQueueToBeEmpty,
  expectNoServerError,
  expectUnbrokenEventChains,
} from './invariants';
import { scenarioArbitrary } from './scenarios';
import { runSimulation } from './simulation';
import { runSteps } from './steps';

const SEED = Number(process.env.CONVERGENCE_SEED ?? 1);
const RUN_COUNT = Number(process.env.CONVERGENCE_RUN_COUNT ?? 8);
const TIMEOUT_MS = RUN_COUNT * 60_000;

async function runRounds(phones, rounds) {
  for (const stepsByPhone of rounds) {
    await Promise.all(phones.map((phone, index) => runSteps(phone, stepsByPhone[index])));
  }
}

it(
  'loses no change among three phones under random faults',
  async () => {
    const partner = await createPartner('Europe/Lisbon');

    const property = fc.asyncProperty(scenarioArbitrary, async ({ rounds, clockOffsetsInHours }) => {
      const outcome = await runSimulation(
        partner,
        (phones) => runRounds(phones, rounds),
        clockOffsetsInHours,
      );

      expectNoServerError(outcome);
      expectEveryQueueToBeEmpty(outcome);
      expectEveryPhoneToEqualServer(outcome);
      expectEveryActionAppliedOnceOrReported(outcome);
      expectActionsAppliedInQueueOrder(outcome);
      expectUnbrokenEventChains(outcome);
      expectEveryOverwriteReportedToLoser(outcome);
    });

    // endOnFailure skips shrinking, which cannot reproduce the order of concurrent requests.
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true });
  },
  TIMEOUT_MS,
);

import * as fc from 'fast-check';

import { GUEST_STATUSES } from '../../lib/domain/transitions';
import { GUEST_COUNT } from './simulation';

const PHONE_COUNT = 3;
const ROUND_COUNT = 16;

const guestIndex = fc.nat(GUEST_COUNT - 1);

function defineStep(type, weight, parameters) {
  return {
    weight,
    arbitrary: fc.record({ type: fc.constant(type), ...parameters }, { noNullPrototype: true }),
  };
}

const step = fc.oneof(
  defineStep('makeAllowedChange', 16, { guestIndex, choiceIndex: fc.nat(5), isScanPreferred: fc.boolean() }),
  defineStep('setNetwork', 3, { network: fc.constant('online') }),
  defineStep('setNetwork', 4, { network: fc.constantFrom('drops_requests', 'drops_responses') }),
  defineStep('flushQueue', 4),
  defineStep('syncTour', 3),
  defineStep('restartApp', 2),
  defineStep('crashDuringSync', 2, { keyPrefix: fc.constantFrom('queue/', '') }),
  defineStep('expireSession', 1),
  defineStep('closeTour', 2),
  defineStep('reopenTour', 5),
  defineStep('overrideStatus', 2, { guestIndex, toStatus: fc.constantFrom(...GUEST_STATUSES) }),
);

function generateArray(length, arbitrary) {
  return fc.array(arbitrary, { minLength: length, maxLength: length });
}

/** In each round, the phones run their steps at the same time. A clock 240 h fast also evicts the tour. */
export const scenarioArbitrary = fc.record({
  clockOffsetsInHours: generateArray(PHONE_COUNT, fc.constantFrom(0, 2, -2, -30, 240)),
  rounds: generateArray(ROUND_COUNT, generateArray(PHONE_COUNT, fc.array(step, { maxLength: 5 }))),
});

import * as fc from 'fast-check';

import { GUEST_STATUSES } from '../../lib/domain/transitions';

const PHONE_COUNT = 3;
const FAULT_GUEST_COUNT = 4;
const FAULT_ROUND_COUNT = 16;
const OFFLINE_GUEST_COUNT = 16;
const OFFLINE_ROUND_COUNT = 2;

function generateArray(length, arbitrary) {
  return fc.array(arbitrary, { minLength: length, maxLength: length });
}

function defineStep(type, weight, parameters) {
  return {
    weight,
    arbitrary: fc.record({ type: fc.constant(type), ...parameters }, { noNullPrototype: true }),
  };
}

function defineChangeSteps(guestCount) {
  return [
    defineStep('applyAllowedTransition', 20, {
      guestIndex: fc.nat(guestCount - 1),
      choiceIndex: fc.nat(5),
      isScanPreferred: fc.boolean(),
      rejectReason: fc.constantFrom('No valid ticket', 'Unpaid'),
    }),
    defineStep('undoLastChange', 8),
  ];
}

const changeStep = fc.oneof(...defineChangeSteps(OFFLINE_GUEST_COUNT));

const anyStep = fc.oneof(
  ...defineChangeSteps(FAULT_GUEST_COUNT),
  defineStep('setNetwork', 5, { network: fc.constant('online') }),
  defineStep('setNetwork', 4, { network: fc.constant('drops_requests') }),
  defineStep('setNetwork', 2, { network: fc.constant('drops_responses') }),
  defineStep('flushQueue', 4),
  defineStep('resumeSync', 1),
  defineStep('restartApp', 1),
  defineStep('crashDuringSync', 2, { keyPrefix: fc.constantFrom('queue/', '') }),
  defineStep('expireSession', 1),
  // Only one guest is deletable, so that the others remain for the later rounds.
  defineStep('deleteGuest', 2, { guestIndex: fc.constant(0) }),
  defineStep('closeTour', 2),
  defineStep('reopenTour', 5),
  defineStep('resolveLateChanges', 5, { resolution: fc.constantFrom('record', 'discard') }),
  defineStep('overrideStatus', 2, {
    guestIndex: fc.nat(FAULT_GUEST_COUNT - 1),
    toStatus: fc.constantFrom(...GUEST_STATUSES),
  }),
);

/** A round has a list of steps per phone. A clock 240 h fast also evicts the tour. */
export const faultScenarioArbitrary = fc.record({
  guestCount: fc.constant(FAULT_GUEST_COUNT),
  clockOffsetsInHours: generateArray(PHONE_COUNT, fc.constantFrom(0, 2, -2, -30, 240)),
  rounds: generateArray(FAULT_ROUND_COUNT, generateArray(PHONE_COUNT, fc.array(anyStep, { maxLength: 6 }))),
});

/** Status changes only. `initialSteps` set the statuses that every phone has seen before `rounds`. */
export const offlineScenarioArbitrary = fc.record({
  guestCount: fc.constant(OFFLINE_GUEST_COUNT),
  initialSteps: generateArray(OFFLINE_GUEST_COUNT, changeStep),
  rounds: generateArray(
    OFFLINE_ROUND_COUNT,
    generateArray(PHONE_COUNT, generateArray(OFFLINE_GUEST_COUNT, changeStep)),
  ),
});

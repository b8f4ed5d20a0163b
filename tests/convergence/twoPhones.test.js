import { createPartner } from '../../e2e/support/partner';
import { runSimulation } from './simulation';
import { runSteps } from './steps';

const CHECK_IN = { type: 'changeStatus', guestIndex: 0, toStatus: 'checked_in', kind: 'scan' };
const UNDO = { type: 'changeStatus', guestIndex: 0, toStatus: 'booked' };
const NO_SHOW = { type: 'changeStatus', guestIndex: 0, toStatus: 'no_show' };
const REJECT = { type: 'changeStatus', guestIndex: 0, toStatus: 'rejected' };
const FLUSH = { type: 'flushQueue' };
const DROP_REQUESTS = { type: 'setNetwork', network: 'drops_requests' };
const DROP_RESPONSES = { type: 'setNetwork', network: 'drops_responses' };

let partner;

beforeAll(async () => {
  partner = await createPartner('Europe/Lisbon');
});

function runPhonesSequentially(firstSteps, secondSteps, clockOffsetsInHours) {
  async function runScenario([firstPhone, secondPhone]) {
    await runSteps(firstPhone, firstSteps);
    await runSteps(secondPhone, secondSteps);
  }
  return runSimulation(partner, runScenario, clockOffsetsInHours);
}

function listAlertReasons({ phones }) {
  return phones.map((phone) => phone.alerts.map((alert) => alert.reason));
}

it('applies an action once when its response is lost and the session then expires', async () => {
  const outcome = await runPhonesSequentially(
    [DROP_RESPONSES, CHECK_IN, UNDO, FLUSH, { type: 'expireSession' }],
    [],
  );

  expect(outcome.server.events).toMatchObject([{ to_status: 'checked_in' }, { to_status: 'booked' }]);
  expect(listAlertReasons(outcome)).toEqual([[], [], []]);
});

it('does not repeat a check-in with a lost response after another phone has undone it', async () => {
  const outcome = await runPhonesSequentially(
    [DROP_RESPONSES, CHECK_IN, FLUSH],
    [{ type: 'syncTour' }, UNDO, FLUSH],
  );

  expect(outcome.server.events).toMatchObject([{ to_status: 'checked_in' }, { to_status: 'booked' }]);
  expect(listAlertReasons(outcome)).toEqual([[], [], []]);
});

it('writes one event and alerts the later phone when two phones sync one code at once', async () => {
  const outcome = await runPhonesSequentially([DROP_REQUESTS, CHECK_IN], [DROP_REQUESTS, CHECK_IN]);

  expect(outcome.server.events).toHaveLength(1);
  expect(outcome.phones.flatMap((phone) => phone.alerts)).toMatchObject([
    { reason: 'duplicate_check_in', winning_event: { actor_name: outcome.server.events[0].actor_name } },
  ]);
});

it('keeps a check-in and alerts the sender of a late no-show', async () => {
  const outcome = await runPhonesSequentially([DROP_REQUESTS, NO_SHOW], [CHECK_IN, FLUSH]);

  expect(outcome.server.events).toMatchObject([{ to_status: 'checked_in' }]);
  expect(listAlertReasons(outcome)).toEqual([['invalid_transition'], [], []]);
});

it('alerts the phone whose check-in a late rejection overwrites', async () => {
  const outcome = await runPhonesSequentially([DROP_REQUESTS, REJECT], [CHECK_IN, FLUSH]);

  expect(listAlertReasons(outcome)).toEqual([[], ['overwritten'], []]);
});

it.each([2, -2])('records true event times for a phone whose clock is off by %i h', async (offsetHours) => {
  const timesMs = {};
  async function runScenario([firstPhone, secondPhone]) {
    timesMs.beforeCheckIn = Date.now();
    await runSteps(firstPhone, [CHECK_IN, FLUSH]);
    await runSteps(secondPhone, [{ type: 'syncTour' }]);
    timesMs.beforeUndo = Date.now();
    await runSteps(secondPhone, [UNDO, FLUSH]);
  }

  const { server } = await runSimulation(partner, runScenario, [offsetHours, 0, 0]);

  const [checkInMs, undoMs] = server.events.map((event) => Date.parse(event.at));
  expect(checkInMs).toBeGreaterThanOrEqual(timesMs.beforeCheckIn);
  expect(checkInMs).toBeLessThanOrEqual(timesMs.beforeUndo);
  expect(undoMs).toBeGreaterThanOrEqual(timesMs.beforeUndo);
});

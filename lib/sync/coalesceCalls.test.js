import { coalesceCalls, coalesceCallsByKey } from './coalesceCalls';

const TASK_DURATION_MS = 100;

let runs;

function runTask(key) {
  runs.push(`${key} at ${Date.now()}`);
  return new Promise((resolve) => setTimeout(resolve, TASK_DURATION_MS));
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  runs = [];
});

it('coalesces the calls made during a run into one later run', async () => {
  const scheduleRun = coalesceCallsByKey(runTask);
  scheduleRun('A');
  await jest.advanceTimersByTimeAsync(50);

  scheduleRun('A');
  scheduleRun('A');
  await jest.runAllTimersAsync();

  expect(runs).toEqual(['A at 0', 'A at 100']);
});

it('runs different keys at the same time', async () => {
  const scheduleRun = coalesceCallsByKey(runTask);

  scheduleRun('A');
  scheduleRun('B');
  await jest.runAllTimersAsync();

  expect(runs).toEqual(['A at 0', 'B at 0']);
});

it('runs again after a failure', async () => {
  const scheduleRun = coalesceCalls(jest.fn().mockRejectedValueOnce(new Error()).mockResolvedValue('done'));
  await Promise.allSettled([scheduleRun()]);

  expect(await scheduleRun()).toBe('done');
});

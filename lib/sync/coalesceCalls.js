import { Mutex } from 'async-mutex';

/**
 * Wraps `runTask()` so that at most one run is in progress and one is scheduled.
 * A caller gets the result of a run that started after its call, and runs finish in call order.
 */
export function coalesceCalls(runTask) {
  const mutex = new Mutex();
  let scheduledRun = null;

  return function scheduleRun() {
    scheduledRun ??= mutex.runExclusive(() => {
      scheduledRun = null;
      return runTask();
    });
    return scheduledRun;
  };
}

/** Like coalesceCalls, for `runTask(key)`. Runs with different keys are independent. */
export function coalesceCallsByKey(runTask) {
  const schedulerByKey = new Map();

  return function scheduleRunForKey(key) {
    if (!schedulerByKey.has(key))
      schedulerByKey.set(
        key,
        coalesceCalls(() => runTask(key)),
      );
    return schedulerByKey.get(key)();
  };
}

import { Mutex } from 'async-mutex';

/**
 * Wraps `runTask(key)` so that each key has at most one run in progress and one scheduled.
 * A caller gets the result of a run that started after its call, and runs finish in call order.
 */
export function coalesceCalls(runTask) {
  const mutexByKey = new Map();
  const scheduledRunByKey = new Map();

  return function scheduleRun(key) {
    if (!mutexByKey.has(key)) mutexByKey.set(key, new Mutex());
    if (!scheduledRunByKey.has(key)) {
      const scheduledRun = mutexByKey.get(key).runExclusive(() => {
        scheduledRunByKey.delete(key);
        return runTask(key);
      });
      scheduledRunByKey.set(key, scheduledRun);
    }
    return scheduledRunByKey.get(key);
  };
}

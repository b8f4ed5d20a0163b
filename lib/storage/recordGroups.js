import { shallow } from 'zustand/vanilla/shallow';

/** Rows are immutable, so comparing each field's items by identity detects every change. */
function isSameData(storedData, data) {
  if (!storedData) return false;
  return Object.keys({ ...storedData, ...data }).every((field) => shallow(storedData[field], data[field]));
}

/**
 * A group is a head record at `groupKey` and its parts at `<groupKey>/<name>`. This remembers what each key
 * holds, so that writing a group writes only the records that changed. Errors go to `storage.reportError`.
 */
export function createRecordGroups(storage) {
  const storedGroupsByKey = new Map();
  const failedEntriesByGroupKey = new Map();

  /** `keys` are the group's stored keys. Resolves to `{ head, partsByKey }`, without unreadable records. */
  async function readGroup(groupKey, keys, { headSchema, partSchema }) {
    const readEntry = async (key) => [
      key,
      await storage.readOptionalRecord(key, key === groupKey ? headSchema : partSchema),
    ];
    const entries = await Promise.all(keys.map(readEntry));
    const storedDataByKey = new Map(entries);
    storedGroupsByKey.set(groupKey, storedDataByKey);
    return {
      head: storedDataByKey.get(groupKey),
      partsByKey: new Map(entries.filter(([key, data]) => data && key !== groupKey)),
    };
  }

  /**
   * Writes the `[key, data]` entries in order, then removes the group's other keys, the head first.
   * It stops at the first failure, which leaves the same state as a crash.
   */
  async function writeGroup(groupKey, entries) {
    if (!storedGroupsByKey.has(groupKey)) storedGroupsByKey.set(groupKey, new Map());
    const storedDataByKey = storedGroupsByKey.get(groupKey);
    const dataByKey = new Map(entries);
    try {
      for (const [key, data] of dataByKey) {
        if (isSameData(storedDataByKey.get(key), data)) continue;
        await storage.writeRecord(key, data);
        storedDataByKey.set(key, data);
      }
      for (const key of [...storedDataByKey.keys()].filter((storedKey) => !dataByKey.has(storedKey)).sort()) {
        await storage.removeRecord(key);
        storedDataByKey.delete(key);
      }
      failedEntriesByGroupKey.delete(groupKey);
    } catch (error) {
      failedEntriesByGroupKey.set(groupKey, entries);
      storage.reportError(error);
    }
  }

  /** Repeats the latest write of each group, if it failed. */
  async function retryFailedWrites() {
    for (const [groupKey, entries] of [...failedEntriesByGroupKey]) await writeGroup(groupKey, entries);
  }

  return { readGroup, writeGroup, retryFailedWrites };
}

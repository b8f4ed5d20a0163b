import * as v from 'valibot';

import { AppError } from '../domain/errors';
import { FORMAT_VERSION, migrateRecord } from './recordMigrations';

// Android writes a value above 2 MB without an error and then cannot read it.
const MAX_RECORD_BYTE_COUNT = 2_000_000;

// iOS keeps a value above 1,024 characters in a file of its own, which it replaces atomically. When the
// value shrinks below that, it deletes the file before it stores the new value, and a crash loses both.
const MIN_RECORD_LENGTH = 1025;

function serializeRecord(data) {
  const text = JSON.stringify({ format_version: FORMAT_VERSION, data });
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > MAX_RECORD_BYTE_COUNT) {
    throw new RangeError(`record size ${byteCount} exceeds ${MAX_RECORD_BYTE_COUNT} bytes`);
  }
  return text.padEnd(MIN_RECORD_LENGTH);
}

function parseRecord(key, text, schema) {
  const data = migrateRecord(key, JSON.parse(text));
  v.assert(schema, data);
  return data;
}

async function runOperation(errorCode, key, operation) {
  try {
    return await operation();
  } catch (cause) {
    throw new AppError(errorCode, `${errorCode} for key=${key}: ${cause.message}`, { cause });
  }
}

/**
 * Versioned JSON records on AsyncStorage.
 * The app can continue without an optional record, so its errors go to `onError` instead of the caller.
 */
export function createRecordStorage(asyncStorage, onError) {
  async function readRecord(key, schema) {
    const text = await runOperation('storage_read_failed', key, () => asyncStorage.getItem(key));
    return text === null ? null : runOperation('record_corrupt', key, () => parseRecord(key, text, schema));
  }

  function writeRecord(key, data) {
    return runOperation('storage_write_failed', key, () => asyncStorage.setItem(key, serializeRecord(data)));
  }

  function removeRecord(key) {
    return runOperation('storage_write_failed', key, () => asyncStorage.removeItem(key));
  }

  /** Moves a corrupt record to a key of its own, where no later write replaces it. */
  function archiveRecord(key) {
    return runOperation('storage_write_failed', key, async () => {
      await asyncStorage.setItem(`corrupt/${Date.now()}/${key}`, await asyncStorage.getItem(key));
      await asyncStorage.removeItem(key);
    });
  }

  async function listKeys(prefix) {
    const keys = await runOperation('storage_read_failed', prefix, () => asyncStorage.getAllKeys());
    return keys.filter((key) => key.startsWith(prefix));
  }

  async function readOptionalRecord(key, schema) {
    try {
      return await readRecord(key, schema);
    } catch (error) {
      onError(error);
      if (error.code === 'record_corrupt') await removeRecord(key).catch(onError);
      return null;
    }
  }

  function writeOptionalRecord(key, data) {
    return writeRecord(key, data).catch(onError);
  }

  return {
    readRecord,
    writeRecord,
    removeRecord,
    archiveRecord,
    listKeys,
    readOptionalRecord,
    writeOptionalRecord,
    reportError: onError,
  };
}

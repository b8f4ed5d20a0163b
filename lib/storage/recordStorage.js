import { AppError } from '../domain/errors';

const FORMAT_VERSION = 1;

// Android writes a value above 2 MB without an error and then cannot read it. The margin covers UTF-8.
const MAX_RECORD_LENGTH = 1_800_000;

function serializeRecord(data) {
  const text = JSON.stringify({ format_version: FORMAT_VERSION, data });
  if (text.length > MAX_RECORD_LENGTH) {
    throw new RangeError(`record length ${text.length} exceeds ${MAX_RECORD_LENGTH}`);
  }
  return text;
}

function parseRecord(text) {
  const { format_version, data } = JSON.parse(text);
  if (format_version !== FORMAT_VERSION || !data) {
    throw new TypeError(`format_version is ${format_version}, expected ${FORMAT_VERSION} with data`);
  }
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
  async function readRecord(key) {
    const text = await runOperation('storage_read_failed', key, () => asyncStorage.getItem(key));
    return text === null ? null : runOperation('record_corrupt', key, () => parseRecord(text));
  }

  function writeRecord(key, data) {
    return runOperation('storage_write_failed', key, () => asyncStorage.setItem(key, serializeRecord(data)));
  }

  /** Moves a corrupt record to a key of its own, where no later write replaces it. */
  function archiveRecord(key) {
    return runOperation('storage_write_failed', key, async () => {
      await asyncStorage.setItem(`corrupt/${Date.now()}/${key}`, await asyncStorage.getItem(key));
      await asyncStorage.removeItem(key);
    });
  }

  async function listKeys(prefix) {
    const keys = await runOperation('storage_read_failed', prefix, () => asyncStorage.getAllKeys()).catch(
      onError,
    );
    return (keys ?? []).filter((key) => key.startsWith(prefix));
  }

  function removeOptionalRecord(key) {
    return runOperation('storage_write_failed', key, () => asyncStorage.removeItem(key)).catch(onError);
  }

  async function readOptionalRecord(key) {
    try {
      return await readRecord(key);
    } catch (error) {
      onError(error);
      if (error.code === 'record_corrupt') await removeOptionalRecord(key);
      return null;
    }
  }

  function writeOptionalRecord(key, data) {
    return writeRecord(key, data).catch(onError);
  }

  return {
    readRecord,
    writeRecord,
    archiveRecord,
    listKeys,
    readOptionalRecord,
    writeOptionalRecord,
    removeOptionalRecord,
    reportError: onError,
  };
}

import { isSaveUnconfirmed, rethrowUnexpectedError, UnconfirmedSaveError } from '../domain/errors';
import { awaitWithTimeout, FOLLOW_UP_TIMEOUT_MS } from '../domain/timeouts';
import { logError } from '../logging/logger';

function ignoreLookupFailure(error) {
  logError('findSavedResult', error);
  rethrowUnexpectedError(error);
  return null;
}

/**
 * Resolves to the result of `sendRequest()`. After a lost response or a server failure, `findSavedResult()`
 * reads the server's state, and resolves to that result if the write is there, otherwise to a falsy value.
 * It rejects when it cannot determine either.
 */
export async function sendWrite({ sendRequest, findSavedResult }) {
  function confirmSave() {
    return findSavedResult().then(
      (result) => (result ? { result } : { isMissing: true }),
      ignoreLookupFailure,
    );
  }

  try {
    return await sendRequest();
  } catch (error) {
    if (!isSaveUnconfirmed(error)) throw error;
    const save = await awaitWithTimeout(confirmSave(), FOLLOW_UP_TIMEOUT_MS).catch(ignoreLookupFailure);
    if (!save?.result) throw new UnconfirmedSaveError(error.code, error, confirmSave);
    return save.result;
  }
}

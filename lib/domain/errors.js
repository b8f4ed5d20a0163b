const SERVER_FAILURE_CODES = ['service_unavailable', 'internal_error'];

/**
 * An expected failure. `code` is a server error code or a device one, and selects the text for the user.
 * `isSave` is true for the error response to a write.
 */
export class AppError extends Error {
  constructor(code, message, { field = null, endpoint, isSave = false, retryAtMs = null, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.field = field;
    this.endpoint = endpoint;
    this.isSave = isSave;
    this.retryAtMs = retryAtMs;
  }
}

/**
 * A write with an unknown outcome. `confirmSave()` resolves to `{ result }` when the server has the write,
 * to `{ isMissing: true }` when it does not, and to null when the lookup fails.
 */
export class UnconfirmedSaveError extends AppError {
  constructor(code, cause, confirmSave) {
    super(code, cause.message, { endpoint: cause.endpoint, isSave: true, cause });
    this.confirmSave = confirmSave;
  }
}

/** The server can also fail, or reach its deadline, during or after the commit of a write. */
export function isSaveUnconfirmed(error) {
  return error.code === 'save_unconfirmed' || (error.isSave && SERVER_FAILURE_CODES.includes(error.code));
}

/** A password change also tries each unconfirmed new password, so this refusal shows that none was set. */
export function isEarlierSaveDisproved(error) {
  return error.code === 'wrong_password';
}

/** Rethrows programming errors, so that a handler for expected failures cannot hide them. */
export function rethrowUnexpectedError(error) {
  if (!(error instanceof AppError)) throw error;
}

/** Returns a rejection handler that rethrows every error but the one with `code`. */
export function ignoreErrorCode(code) {
  return (error) => {
    if (error.code !== code) throw error;
  };
}

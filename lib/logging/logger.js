import { AppError } from '../domain/errors';

const STACK_FRAME_PATTERN = /^\s+at /;

function listStackFrames({ stack = '', message }) {
  return stack
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line))
    .map((line) => line.trim());
}

/** Omits `message`: servers, parsers and native modules quote names, phone numbers and stored text in it. */
function summarizeError(error) {
  if (typeof error !== 'object' || error === null) return { name: typeof error };
  return {
    name: error.name,
    code: error.code,
    endpoint: error.endpoint,
    stackFrames: listStackFrames(error),
    cause: error.cause && summarizeError(error.cause),
  };
}

/**
 * Writes a caught error to the device's log, without personal data. `operation` is a constant that names the
 * failed work. An AppError is an expected failure, such as a missing signal, and has the level info.
 */
export function logError(operation, error) {
  const entry = JSON.stringify({ operation, error: summarizeError(error) });
  if (error instanceof AppError) console.info(entry);
  else console.error(entry);
}

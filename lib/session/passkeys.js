import { create as createCredential, get as getCredential } from 'react-native-passkeys';

import { AppError } from '../domain/errors';

// The library has no error codes: each platform names the cause in the error's name, code or message.
const CANCELLATION_PATTERN = /cancel|NotAllowed/i;
const FAILURE_PATTERNS = [
  { pattern: /InvalidState/, code: 'passkey_exists' },
  { pattern: /NoCredential/, code: 'passkey_missing' },
  // On iOS the library requires Face ID or Touch ID. A passcode is not enough.
  { pattern: /ERR_BIOMETRIC/, code: 'passkey_biometrics_required' },
  { pattern: /NotSupported/, code: 'passkey_unsupported' },
];

function selectFailureCode(description, options) {
  // The library reports iOS's matchedExcludedCredential as ERR_UNKNOWN, without the system's message.
  if (description.includes('ERR_UNKNOWN') && options.excludeCredentials?.length > 0) return 'passkey_exists';
  return FAILURE_PATTERNS.find(({ pattern }) => pattern.test(description))?.code ?? 'passkey_failed';
}

/** Resolves to null when the user cancels the system's prompt. */
async function promptForCredential(showPrompt, options) {
  try {
    return await showPrompt(options);
  } catch (cause) {
    const description = `${cause.name} ${cause.code} ${cause.message}`;
    if (CANCELLATION_PATTERN.test(description)) return null;
    throw new AppError(selectFailureCode(description, options), description, { cause });
  }
}

export function promptForExistingPasskey(options) {
  return promptForCredential(getCredential, options);
}

export function promptForNewPasskey(options) {
  return promptForCredential(createCredential, options);
}

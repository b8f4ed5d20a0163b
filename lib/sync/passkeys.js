import { create as createCredential, get as getCredential } from 'react-native-passkeys';

import { AppError } from '../domain/errors';

// The library has no error codes: each platform names the cause in the error's name, code or message.
const CANCELLATION_PATTERN = /cancel|NotAllowed/i;
const EXISTING_CREDENTIAL_PATTERN = /InvalidState|ExcludedCredential/i;
const MISSING_CREDENTIAL_PATTERN = /NoCredential/i;

/** Resolves to null when the user cancels the system's prompt. */
async function promptForCredential(showPrompt, options) {
  try {
    return await showPrompt(options);
  } catch (cause) {
    const description = `${cause.name} ${cause.code} ${cause.message}`;
    if (CANCELLATION_PATTERN.test(description)) return null;
    if (EXISTING_CREDENTIAL_PATTERN.test(description))
      throw new AppError('passkey_exists', description, { cause });
    if (MISSING_CREDENTIAL_PATTERN.test(description))
      throw new AppError('passkey_missing', description, { cause });
    throw new AppError('passkey_failed', description, { cause });
  }
}

export async function signInWithPasskey({ publicApi, signIn }) {
  const { challenge_id, options } = await publicApi.createSignInChallenge();
  const credential = await promptForCredential(getCredential, options);
  if (credential) await signIn(publicApi.signInWithPasskey, { challenge_id, credential });
}

/** Resolves to the stored passkey, or to null when the user cancels. */
export async function enrollPasskey(api, name) {
  const { challenge_id, options } = await api.createEnrollmentChallenge();
  const credential = await promptForCredential(createCredential, options);
  return credential && api.createPasskey({ challenge_id, credential, name });
}

import { randomUUID } from 'node:crypto';

import { ApiError } from '../apiError';
import { deleteRow, getRow } from '../database';
import { createSession } from '../sessions';

function createChallenge() {
  return { challenge_id: randomUUID(), options: { challenge: randomUUID() } };
}

/** A credential is matched by its id. No signature is verified. */
export const passkeyRoutes = {
  'POST /auth/passkey/challenge': createChallenge,

  'POST /auth/passkey/verify': (database, { body }) => {
    const passkey = database.passkeys.find((candidate) => candidate.credentialId === body.credential.id);
    if (!passkey) throw new ApiError('invalid_credentials');
    passkey.last_used_at = new Date().toISOString();
    return createSession(database, getRow(database.users, passkey.userId), body.device_id);
  },

  'POST /auth/passkeys/options': createChallenge,

  'GET /auth/passkeys': (database, { session }) =>
    database.passkeys.filter((passkey) => passkey.userId === session.user.id),

  'POST /auth/passkeys': (database, { session, body }) => {
    const passkey = {
      id: randomUUID(),
      userId: session.user.id,
      credentialId: body.credential.id,
      name: body.name,
      created_at: new Date().toISOString(),
      last_used_at: null,
    };
    database.passkeys.push(passkey);
    return passkey;
  },

  'DELETE /auth/passkeys/{passkey_id}': (database, { params }) =>
    deleteRow(database.passkeys, params.passkey_id),
};

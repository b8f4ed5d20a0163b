import { randomUUID } from 'node:crypto';

import { buildInvitation, buildPasskey } from '../../builders';
import { deleteRow, getRow, insertRow, insertSession, insertUser } from '../database';

/** Accepts any password or invitation code. */
function signInByUsername(database, { body }) {
  const user = database.users.find(({ username }) => username === body.username);
  return insertSession(database, user, body.device_id);
}

function createChallenge() {
  return { challenge_id: randomUUID(), options: {} };
}

function updateUser(database, userId, changes) {
  database.publishMessage({ type: 'user_changed', user_id: userId });
  return Object.assign(getRow(database.users, userId), changes);
}

export const accountRoutes = {
  'POST /auth/login': signInByUsername,
  'POST /auth/activate': signInByUsername,
  'GET /auth/me': ({ partner }, { session }) => ({ user: session.user, partner }),
  'POST /auth/logout': ({ sessions }, { session }) => deleteRow(sessions, session.id),
  'POST /auth/password': () => {},

  'POST /auth/passkey/challenge': createChallenge,
  'POST /auth/passkeys/options': createChallenge,
  'GET /auth/passkeys': ({ passkeys }) => passkeys,
  'POST /auth/passkeys': ({ passkeys }, { body }) => insertRow(passkeys, buildPasskey({ name: body.name })),
  'DELETE /auth/passkeys/{passkey_id}': ({ passkeys }, { params }) => deleteRow(passkeys, params.passkey_id),

  'GET /staff': ({ users }) => users,
  'POST /staff': (database, { body }) => insertUser(database, { ...body, invitation: buildInvitation() }),
  'PATCH /staff/{user_id}': (database, { params, body }) => updateUser(database, params.user_id, body),
  'POST /staff/{user_id}/invitation': (database, { params }) =>
    updateUser(database, params.user_id, { invitation: buildInvitation() }),
};

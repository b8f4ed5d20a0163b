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

function deleteAllPasskeys(database) {
  database.passkeys = [];
}

function inviteUser(database, { body }) {
  return (
    database.users.find(({ id }) => id === body.id) ??
    insertUser(database, { ...body, is_activated: false, invitation: buildInvitation() })
  );
}

function deleteUser(database, { params }) {
  database.publishMessage({ type: 'user_changed', user_id: params.user_id });
  deleteRow(database.users, params.user_id);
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
  'POST /auth/password': deleteAllPasskeys,
  'POST /auth/revoke-devices': deleteAllPasskeys,

  'POST /auth/passkey/challenge': createChallenge,
  'POST /auth/passkeys/options': createChallenge,
  'GET /auth/passkeys': ({ passkeys }) => passkeys,
  'POST /auth/passkeys': ({ passkeys }, { body }) => insertRow(passkeys, buildPasskey({ name: body.name })),
  'DELETE /auth/passkeys/{passkey_id}': ({ passkeys }, { params }) => deleteRow(passkeys, params.passkey_id),

  'GET /staff': ({ users }) => users,
  'POST /staff': inviteUser,
  'DELETE /staff/{user_id}': deleteUser,
  'POST /staff/{user_id}/revoke-devices': () => {},
  'PATCH /staff/{user_id}': (database, { params, body }) => updateUser(database, params.user_id, body),
  'POST /staff/{user_id}/invitation': (database, { params }) =>
    updateUser(database, params.user_id, { invitation: buildInvitation() }),
};

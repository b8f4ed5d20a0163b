import { randomBytes } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import { ApiError } from '../apiError';
import { getRow, insertUser } from '../database';
import { requireSupervisor } from '../sessions';

const INVITATION_LIFETIME_DAYS = 7;

function omitSecrets({ password, invitationCode, ...staffAccount }) {
  return staffAccount;
}

function updateUser(database, user, changes) {
  Object.assign(user, changes);
  database.publishMessage({ type: 'user_changed', user_id: user.id });
  return omitSecrets(user);
}

function inviteUser(database, user) {
  if (!user.email) throw new ApiError('email_missing', 'email');
  return updateUser(database, user, {
    invitationCode: randomBytes(5).toString('hex').toUpperCase(),
    invitation: { status: 'sent', expires_at: addDays(Date.now(), INVITATION_LIFETIME_DAYS).toISOString() },
  });
}

export const staffRoutes = {
  'GET /staff': requireSupervisor((database) =>
    database.users
      .map(omitSecrets)
      .sort((left, right) => left.display_name.localeCompare(right.display_name)),
  ),

  'POST /staff': requireSupervisor((database, { body }) => {
    const username = body.username.toLowerCase();
    if (database.users.some((user) => user.username === username))
      throw new ApiError('duplicate_username', 'username');
    return inviteUser(database, insertUser(database, { ...body, username, password: null }));
  }),

  'PATCH /staff/{user_id}': requireSupervisor((database, { params, body }) => {
    const user = getRow(database.users, params.user_id);
    const changedUsers = database.users.map((other) => (other === user ? { ...user, ...body } : other));
    if (!changedUsers.some(({ role, active }) => role === 'supervisor' && active))
      throw new ApiError('last_supervisor');
    return updateUser(database, user, body);
  }),

  'POST /staff/{user_id}/invitation': requireSupervisor((database, { params }) =>
    inviteUser(database, getRow(database.users, params.user_id)),
  ),
};

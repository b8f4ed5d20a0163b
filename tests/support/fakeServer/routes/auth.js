import { ApiError } from '../apiError';
import { deleteRow } from '../database';
import { createSession, describeAccount } from '../sessions';

function findUser(database, { partner_code, username }) {
  if (partner_code.trim().toUpperCase() !== database.partner.code) return undefined;
  return database.users.find((user) => user.username === username.trim().toLowerCase());
}

export const authRoutes = {
  'POST /auth/login': (database, { body }) => {
    const user = findUser(database, body);
    if (user?.password !== body.password) throw new ApiError('invalid_credentials');
    return createSession(database, user, body.device_id);
  },

  'POST /auth/activate': (database, { body }) => {
    const user = findUser(database, body);
    if (user?.invitationCode !== body.invitation_code.trim().toUpperCase())
      throw new ApiError('invalid_credentials');
    Object.assign(user, { password: body.password, invitation: null, invitationCode: null });
    return createSession(database, user, body.device_id);
  },

  'GET /auth/me': (database, { session }) => describeAccount(database, session.user),

  'POST /auth/logout': (database, { session }) => deleteRow(database.sessions, session.id),

  'POST /auth/password': (database, { session, body }) => {
    if (session.user.password !== body.current_password)
      throw new ApiError('wrong_password', 'current_password');
    session.user.password = body.new_password;
  },
};

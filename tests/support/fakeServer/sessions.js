import { randomUUID } from 'node:crypto';

import { ApiError } from './apiError';

export function describeAccount(database, { password, invitationCode, invitation, ...user }) {
  return { user, partner: database.partner };
}

export function createSession(database, user, deviceId) {
  if (!user.active) throw new ApiError('account_disabled');
  const session = { id: randomUUID(), user, deviceId };
  database.sessions.push(session);
  return { token: session.id, ...describeAccount(database, user) };
}

export function findSession(database, token) {
  return database.sessions.find((session) => session.id === token);
}

export function authenticateToken(database, token) {
  const session = findSession(database, token);
  if (!session) throw new ApiError('session_expired');
  if (!session.user.active) throw new ApiError('account_disabled');
  return session;
}

export function requireSupervisor(handleRequest) {
  return (database, request) => {
    if (request.session.user.role !== 'supervisor') throw new ApiError('permission_denied');
    return handleRequest(database, request);
  };
}

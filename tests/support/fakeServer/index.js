import axios from 'axios';

import { buildPartner } from '../builders';
import { assertRouteExists } from './contract';
import { createDatabase, insertUser } from './database';
import { createFaults } from './faults';
import { createHttpAdapter } from './httpAdapter';
import { createRemoteChanges } from './remoteChanges';
import { findSession } from './sessions';
import { createSocketHub } from './socketHub';

/**
 * Creates an in-memory server with one partner and three users, and routes axios and WebSocket to it.
 * The rows that it returns are its own, so a test reads the server's current state from them.
 */
export function createFakeServer(partnerFields) {
  const requests = [];
  let isReachable = true;

  const socketHub = createSocketHub({
    isReachable: () => isReachable,
    isTokenValid: (token) => findSession(database, token)?.user.active,
  });
  const database = createDatabase(buildPartner(partnerFields), socketHub.publishMessage);
  const users = {
    supervisor: insertUser(database, {
      username: 'ines',
      display_name: 'Inês Carvalho',
      email: 'ines@example.com',
      role: 'supervisor',
    }),
    guide: insertUser(database, {
      username: 'marta',
      display_name: 'Marta Reis',
      email: 'marta@example.com',
    }),
    secondGuide: insertUser(database, {
      username: 'tiago',
      display_name: 'Tiago Melo',
      email: 'tiago@example.com',
    }),
  };
  const { takeFaultEffect, faultControls } = createFaults();

  globalThis.WebSocket = socketHub.FakeWebSocket;
  axios.defaults.adapter = createHttpAdapter({
    database,
    isReachable: () => isReachable,
    takeFaultEffect,
    onRequest: (request) => requests.push(request),
  });

  return {
    database,
    partner: database.partner,
    ...users,
    ...faultControls,
    ...createRemoteChanges(database, users),

    listRequests(route) {
      assertRouteExists(route);
      return requests
        .filter((request) => request.operation.route === route)
        .map(({ params, query, body, token }) => ({ params, query, body, token }));
    },

    setReachable(value) {
      isReachable = value;
      socketHub.closeInvalidSockets();
    },

    /** Later changes send no WebSocket message, so the app's cache becomes stale. */
    dropSocketMessages() {
      database.publishMessage = () => {};
    },

    expireSessions() {
      database.sessions = [];
      socketHub.closeInvalidSockets();
    },
  };
}

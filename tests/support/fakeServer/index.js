import { randomUUID } from 'node:crypto';

import axios from 'axios';

import { buildLateChange, buildPartner } from '../builders';
import { assertRouteExists, matchOperation } from './contract';
import {
  commitChange,
  createDatabase,
  findRow,
  getRow,
  insertRow,
  insertSession,
  insertStatusEvent,
  insertUser,
} from './database';
import { createFaults } from './faults';
import { createHttpAdapter } from './httpAdapter';
import { createPusher } from './pusher';
import { callRouteHandler } from './router';
import { insertGuest, insertTour } from './routes/tours';
import { createSocketHub } from './socketHub';

const REMOTE_DEVICE_ID = randomUUID();

/**
 * Creates an in-memory server with one partner and three users, and routes axios and WebSocket to it.
 * It stores rows and applies the sync decision table. It has no other rule, so a test states any other
 * refusal or response with the controls of faults.js.
 * The rows that it returns are its own, so a test reads the server's current state from them.
 */
export function createFakeServer(partnerFields) {
  const requests = [];
  let isReachable = true;

  const socketHub = createSocketHub({
    isReachable: () => isReachable,
    isTokenValid: (token) => Boolean(findRow(database.sessions, token)),
    onSubscribe: (tour_id) => database.publishMessage({ type: 'tour_subscribed', tour_id }),
  });
  const database = createDatabase(buildPartner(partnerFields), (message) => publishMessage(message));
  const publishMessage = createPusher(database, socketHub);
  const [supervisor, guide, secondGuide] = [
    { username: 'ines', display_name: 'Inês Carvalho', email: 'ines@example.com', role: 'supervisor' },
    { username: 'marta', display_name: 'Marta Reis', email: 'marta@example.com' },
    { username: 'tiago', display_name: 'Tiago Melo', email: 'tiago@example.com' },
  ].map((fields) => insertUser(database, fields));
  const { takeFaultEffect, faultControls } = createFaults();

  globalThis.WebSocket = socketHub.FakeWebSocket;
  axios.defaults.adapter = createHttpAdapter({
    database,
    isReachable: () => isReachable,
    takeFaultEffect,
    onRequest: (request) => requests.push(request),
  });

  /** Calls a route synchronously from another device, unaffected by faults. Returns the response body. */
  function sendRequestAs(user, method, path, body) {
    const session = { user, deviceId: REMOTE_DEVICE_ID };
    return callRouteHandler(database, { ...matchOperation(method, path), body, session });
  }

  return {
    database,
    partner: database.partner,
    supervisor,
    guide,
    secondGuide,
    ...faultControls,

    sendRequestAs,
    addSession: (user, deviceId) => insertSession(database, user, deviceId),
    addTour: (fields) => insertTour(database, fields),
    addGuest: (tour, fields) => insertGuest(database, { tour_id: tour.id, ...fields }),
    closeTour: (tour) => sendRequestAs(secondGuide, 'POST', `/tours/${tour.id}/close`),

    changeGuestStatus(guest, toStatus, { user = secondGuide, rejectReason = 'No valid ticket' } = {}) {
      const session = { user, deviceId: REMOTE_DEVICE_ID };
      return insertStatusEvent(database, session, getRow(database.guests, guest.id), {
        to_status: toStatus,
        method: 'manual',
        reject_reason: toStatus === 'rejected' ? rejectReason : null,
      });
    },

    addLateChange(guest, fields) {
      const lateChange = insertRow(database.lateChanges, buildLateChange(guest, fields));
      commitChange(database, guest.tour_id, {});
      return lateChange;
    },

    addConflictNotice(notice) {
      database.conflictNotices.push(notice);
      database.publishMessage({ type: 'conflict_notice_created' });
    },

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

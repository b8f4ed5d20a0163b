import { randomBytes, randomUUID } from 'node:crypto';
import { Agent } from 'node:http';

import axios from 'axios';

import { createApiClient } from '../../lib/api/client';
import { buildPendingAction } from '../../lib/domain/pendingActions';
import { encodeQrToken, QR_TOKEN_LENGTH } from '../../lib/domain/qrPayload';

// Node's default agent reuses an idle connection that the server may be closing at that moment.
axios.defaults.httpAgent = new Agent({ keepAlive: false });

function generateQrToken() {
  return encodeQrToken(randomBytes(QR_TOKEN_LENGTH));
}

/** Signs in through the API with a new device id. */
export async function createDeviceSession({ partner_code, username, password }, apiUrl) {
  const deviceId = randomUUID();
  const { token, user, partner } = await createApiClient({ apiUrl }).auth.signInWithPassword({
    partner_code,
    username,
    password,
    device_id: deviceId,
  });
  return { deviceId, token, user, partner };
}

/** `api` is the app's API client in a session of its own, with defaults for arranging test data. */
export async function createUserClient(credentials, { apiUrl, today }) {
  const { token, user } = await createDeviceSession(credentials, apiUrl);
  const client = createApiClient({ apiUrl, token });

  function createTour(fields) {
    return client.tours.createTour({
      id: randomUUID(),
      name: 'Sintra Palaces',
      tour_date: today,
      departure_time: '09:30',
      meeting_point: 'Rossio Square',
      capacity: 50,
      ...fields,
    });
  }

  function createGuest(tour, fields) {
    return client.guests.createGuest({
      id: randomUUID(),
      tour_id: tour.id,
      full_name: 'José Díaz',
      party_size: 1,
      qr_token: generateQrToken(),
      ...fields,
    });
  }

  /** Sends one action to POST /sync, and returns its result. */
  async function changeGuestStatus(guest, toStatus, { kind = 'manual', rejectReason } = {}) {
    const action = buildPendingAction({
      clientEventId: randomUUID(),
      createdAt: new Date().toISOString(),
      guest,
      change: { kind, toStatus, rejectReason },
      pendingActions: [],
    });
    const { results } = await client.sync.syncActions([action]);
    return results[0];
  }

  /** Closes the tour, with every booked guest as a no-show. */
  async function closeTour(tourId) {
    const { tour } = await client.tours.getTourDelta(tourId);
    return client.manifests.closeTour(tourId, { base_version: tour.version });
  }

  async function reopenTour(tourId) {
    const { tour } = await client.tours.getTourDelta(tourId);
    return client.manifests.reopenTour(tourId, { base_version: tour.version });
  }

  function disableUser(userId) {
    return client.staff.updateStaffUser(userId, { active: false });
  }

  return {
    user,
    api: {
      changePassword: client.auth.changePassword,
      getAccount: client.auth.getAccount,
      listTours: client.tours.listTours,
      getTourDelta: client.tours.getTourDelta,
      updateTour: client.tours.updateTour,
      deleteTour: client.tours.deleteTour,
      updateGuest: client.guests.updateGuest,
      deleteGuest: client.guests.deleteGuest,
      moveGuest: (guest, tour) =>
        client.guests.moveGuest(guest.id, {
          id: randomUUID(),
          tour_id: tour.id,
          qr_token: generateQrToken(),
        }),
      replacePass: (guest) => client.guests.replacePass(guest.id, { qr_token: generateQrToken() }),
      reopenTour,
      createOverrideNote: client.manifests.createOverrideNote,
      listStaffUsers: client.staff.listStaffUsers,
      inviteStaffUser: (fields) => client.staff.inviteStaffUser({ id: randomUUID(), ...fields }),
      deleteInvitedUser: client.staff.deleteInvitedUser,
      updateStaffUser: client.staff.updateStaffUser,
      createInvitation: (userId) => client.staff.createInvitation(userId, { id: randomUUID() }),
      createTour,
      createGuest,
      changeGuestStatus,
      closeTour,
      disableUser,
    },
  };
}

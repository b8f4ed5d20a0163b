import { randomUUID } from 'node:crypto';

import { buildTourView } from '../../lib/domain/tourRecord';
import { createServices } from '../../lib/session/services';
import { createFakeAdapters } from './fakeAdapters';
import { createMemoryStorage } from './memoryStorage';

/** Runs the app's services without screens, on a separate storage and token store. */
export function createDevice(adapterFields) {
  const device = {
    adapters: { ...createFakeAdapters(), ...adapterFields },
    asyncStorage: createMemoryStorage(),
    services: null,

    get sessionState() {
      return device.services.sessionManager.sessionStore.getState();
    },
    get session() {
      return device.sessionState.session;
    },
    get queue() {
      return device.session.stores.queueStore.getState();
    },
    get storageErrorCode() {
      return device.services.storageErrorStore.getState().error?.code ?? null;
    },

    async startApp() {
      device.services = createServices(device.adapters, device.asyncStorage);
      await device.services.sessionManager.restoreSession();
    },

    async stopApp() {
      await device.services.sessionManager.suspendSession();
    },

    async restartApp() {
      await device.stopApp();
      await device.startApp();
    },

    signIn(partner, { username, password = randomUUID() }) {
      return device.services.sessionManager.signInWithPassword({
        partner_code: partner.code,
        username,
        password,
      });
    },

    getTourView(tourId) {
      return buildTourView(device.session.stores.tourStore.getRecord(tourId), device.queue.actions);
    },

    /** Returns the cached `guest` with its pending actions applied. */
    getGuest(guest) {
      return device.getTourView(guest.tour_id).guests.find(({ id }) => id === guest.id);
    },

    changeStatus(guest, toStatus, changeFields) {
      const change = { tourId: guest.tour_id, guestId: guest.id, kind: 'manual', toStatus };
      return device.session.checkIn.changeGuestStatus({ ...change, ...changeFields });
    },
  };
  return device;
}

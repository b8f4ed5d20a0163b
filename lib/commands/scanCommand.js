import { rethrowUnexpectedError } from '../domain/errors';
import { findRebooking } from '../domain/rebooking';
import { resolveScan } from '../domain/scanResult';
import { buildTourView } from '../domain/tourRecord';
import { logError } from '../logging/logger';

/** Returns the function that decides a scan from the tour cache and queues its check-in. */
export function createScanCommand({ tourStore, queueStore, accountStore, changeGuestStatus }) {
  function findTourView(tourId) {
    const record = tourStore.getRecord(tourId);
    return record && buildTourView(record, queueStore.getState().actions);
  }

  /** Resolves to the scan result once a valid one is stored, so green always means saved. */
  return async function scanPayload(tourId, payload) {
    const scanResult = resolveScan(payload, {
      tourId,
      findTour: tourStore.findTour,
      findTourView,
      findRebooking: (qrToken) => findRebooking(tourStore.getState(), qrToken),
      actorName: accountStore.getState().user.display_name,
    });
    if (scanResult.kind !== 'valid') return scanResult;

    try {
      const change = { tourId, guestId: scanResult.guest.id, kind: 'scan', toStatus: 'checked_in' };
      const action = await changeGuestStatus(change);
      // Without an action, the guest was checked in while this scan waited for the queue's lock.
      return action ? scanResult : scanPayload(tourId, payload);
    } catch (error) {
      logError('scanPayload', error);
      rethrowUnexpectedError(error);
      return { kind: 'save_failed', guest: scanResult.guest, errorCode: error.code };
    }
  };
}

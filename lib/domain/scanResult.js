import { buildGuestHistory } from './pendingActions';
import { parseQrPayload } from './qrPayload';

/**
 * Decides a scan from cached data alone. Only the kind `valid` checks the guest in.
 * `findTour(tourId)` returns a cached tour or null; `actorName` is the signed-in user's display name.
 */
export function resolveScan(payload, { tourView, findTour, actorName }) {
  const code = parseQrPayload(payload);
  if (!code) return { kind: 'unrecognized' };
  if (code.tourId !== tourView.tour.id) return { kind: 'other_tour', tour: findTour(code.tourId) };

  const guest = tourView.guests.find((candidate) => candidate.qr_token === code.qrToken);
  if (!guest) return { kind: 'unknown_guest' };
  if (guest.status === 'rejected') return { kind: 'rejected', guest };
  if (guest.status !== 'checked_in') return { kind: 'valid', guest };

  const [latestEvent] = buildGuestHistory(tourView, guest.id, actorName);
  return { kind: 'duplicate', guest, actorName: latestEvent?.actor_name ?? null };
}

/** False once the guest's status differs from the reported one, as after the server has refused the scan. */
export function isScanResultCurrent({ kind, guest }, guests) {
  if (!guest) return true;
  const reportedStatus = kind === 'valid' ? 'checked_in' : guest.status;
  return guests.some(({ id, status }) => id === guest.id && status === reportedStatus);
}

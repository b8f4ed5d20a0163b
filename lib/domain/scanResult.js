import { buildGuestHistory } from './pendingActions';
import { parseQrPayload } from './qrPayload';

const CACHE_DEPENDENT_REFUSALS = [
  'duplicate',
  'rejected',
  'other_tour',
  'tour_closed',
  'unknown_guest',
  'pass_replaced',
  'booking_moved',
];

/**
 * Decides a scan for the tour `tourId` from cached data alone. Only the kind `valid` checks the guest in.
 * `findTourView` returns a tour only when its guests are cached. `actorName` is the signed-in user's name.
 */
export function resolveScan(payload, { tourId, findTour, findTourView, findRebooking, actorName }) {
  const code = parseQrPayload(payload);
  if (!code) return { kind: 'unrecognized' };

  // Checked first, because the cache of a moved booking's former tour may still list it.
  const rebooking = findRebooking(code.qrToken);
  if (rebooking) {
    const { tour, guests } = findTourView(rebooking.tour.id);
    const kind = tour.id === code.tourId ? 'pass_replaced' : 'booking_moved';
    return {
      kind,
      tour,
      guest: guests.find(({ id }) => id === rebooking.guest.id),
      isOnTour: tour.id === tourId,
    };
  }

  const tourView = findTourView(code.tourId);
  const guest = tourView?.guests.find((candidate) => candidate.qr_token === code.qrToken);
  if (code.tourId !== tourId) return { kind: 'other_tour', tour: findTour(code.tourId), guest };
  if (!guest) return { kind: 'unknown_guest' };
  if (guest.status === 'rejected') return { kind: 'rejected', guest };

  const { tour } = tourView;
  if (guest.status !== 'checked_in')
    return { kind: tour.status === 'open' ? 'valid' : 'tour_closed', tour, guest };

  const [latestEvent] = buildGuestHistory(tourView, guest.id, actorName);
  return { kind: 'duplicate', guest, actorName: latestEvent?.actor_name ?? null };
}

/** True for a refusal that newer data can change. */
export function isRecheckNeeded({ kind }) {
  return CACHE_DEPENDENT_REFUSALS.includes(kind);
}

/** False once the guest's status differs from the reported one, as after the server has refused the scan. */
export function isScanResultCurrent({ kind, guest }, guests) {
  if (!guest) return true;
  const reportedStatus = kind === 'valid' ? 'checked_in' : guest.status;
  return guests.some(({ id, status }) => id === guest.id && status === reportedStatus);
}

import { buildGuest, buildStatusEvent, buildTour } from '../../tests/support/builders';
import { buildAction } from '../../tests/support/syncBuilders';
import { formatQrPayload } from './qrPayload';
import { findRebooking } from './rebooking';
import { resolveScan } from './scanResult';
import { buildTourView } from './tourRecord';

const tour = buildTour();
const otherTour = buildTour({ name: 'Belém Walk' });

function resolvePayload(payload, { tourId = tour.id, guests = [], events = [], pendingActions = [] } = {}) {
  return resolveScan(payload, {
    tourId,
    findTourView: (id) =>
      id === tour.id ? buildTourView({ tour, guests, events }, pendingActions) : undefined,
    findTour: (id) => [tour, otherTour].find((candidate) => candidate.id === id) ?? null,
    findRebooking: (qrToken) =>
      findRebooking({ recordsByTourId: new Map([[tour.id, { tour, guests }]]) }, qrToken),
    actorName: 'Marta Reis',
  });
}

it.each([
  ['booked', 'valid'],
  ['no_show', 'valid'],
  ['checked_in', 'duplicate'],
  ['rejected', 'rejected'],
])('resolves the code of a %s guest as %s', (status, kind) => {
  const guest = buildGuest({ tour_id: tour.id, status });

  expect(resolvePayload(formatQrPayload(guest), { guests: [guest] })).toMatchObject({ kind, guest });
});

describe('an old pass', () => {
  const { qr_token } = buildGuest();
  const guest = buildGuest({ tour_id: tour.id, previous_qr_token: qr_token });

  it.each([
    ['pass_replaced', tour],
    ['booking_moved', otherTour],
  ])('resolves as %s', (kind, passTour) => {
    const payload = formatQrPayload({ tour_id: passTour.id, qr_token });

    expect(resolvePayload(payload, { guests: [guest] })).toEqual({ kind, guest, tour, isOnTour: true });
  });

  it('returns its guest with the pending actions applied', () => {
    const payload = formatQrPayload({ tour_id: tour.id, qr_token });
    const pendingActions = [buildAction(guest, 'checked_in')];

    expect(resolvePayload(payload, { guests: [guest], pendingActions }).guest.status).toBe('checked_in');
  });
});

it('does not recognize other text', () => {
  expect(resolvePayload('hello')).toEqual({ kind: 'unrecognized' });
});

it('returns the cached tour of another tour’s code', () => {
  const payload = formatQrPayload(buildGuest({ tour_id: otherTour.id }));

  expect(resolvePayload(payload)).toEqual({ kind: 'other_tour', tour: otherTour });
});

it('returns the guest of another tour’s code when its guests are cached', () => {
  const guest = buildGuest({ tour_id: tour.id });

  const scanResult = resolvePayload(formatQrPayload(guest), { tourId: otherTour.id, guests: [guest] });

  expect(scanResult).toMatchObject({ kind: 'other_tour', tour, guest });
});

it('reports a token that no guest of the tour has', () => {
  const payload = formatQrPayload(buildGuest({ tour_id: tour.id }));

  const scanResult = resolvePayload(payload, { guests: [buildGuest({ tour_id: tour.id })] });

  expect(scanResult).toEqual({ kind: 'unknown_guest' });
});

it('names the actor of a synced check-in for a duplicate', () => {
  const guest = buildGuest({ tour_id: tour.id, status: 'checked_in' });
  const events = [buildStatusEvent({ guest_id: guest.id, actor_name: 'Tiago Melo' })];

  const scanResult = resolvePayload(formatQrPayload(guest), { guests: [guest], events });

  expect(scanResult.actorName).toBe('Tiago Melo');
});

it('names the signed-in user for a duplicate of a pending check-in', () => {
  const guest = buildGuest({ tour_id: tour.id });
  const pendingActions = [buildAction(guest, 'checked_in')];

  const scanResult = resolvePayload(formatQrPayload(guest), { guests: [guest], pendingActions });

  expect(scanResult).toMatchObject({ kind: 'duplicate', actorName: 'Marta Reis' });
});

import { randomBytes, randomUUID } from 'node:crypto';

import { encodeQrToken, QR_TOKEN_LENGTH } from '../../lib/domain/qrPayload';
import { calculateTotals } from '../../lib/domain/totals';

/** The time at the start of every screen test: 08:14 on a Friday in the default partner's time zone. */
export const NOW = '2027-01-08T08:14:00.000Z';
export const TODAY = '2027-01-08';
/** The ZIP signature, and a byte that is invalid in UTF-8. */
export const WORKBOOK_BYTES = Uint8Array.of(0x50, 0x4b, 0x03, 0x04, 0xff);

let guestCount = 0;

export function buildPartner(fields) {
  return { id: randomUUID(), name: 'Harbour Walks', code: 'HARBOUR', time_zone: 'Europe/Lisbon', ...fields };
}

export function buildStaffUser(fields) {
  return {
    id: randomUUID(),
    partner_id: randomUUID(),
    username: 'marta',
    display_name: 'Marta Reis',
    email: null,
    role: 'guide',
    active: true,
    created_at: NOW,
    ...fields,
  };
}

export function buildInvitation(fields) {
  return { status: 'sent', expires_at: '2027-01-15T08:14:00.000Z', ...fields };
}

export function buildPasskey(fields) {
  return { id: randomUUID(), name: 'iPhone passkey', created_at: NOW, last_used_at: null, ...fields };
}

export function buildTour(fields) {
  const tourDate = fields?.tour_date ?? TODAY;
  return {
    id: randomUUID(),
    series_id: null,
    name: 'Sintra Palaces',
    tour_date: tourDate,
    departure_at: `${tourDate}T09:30:00.000Z`,
    meeting_point: 'Rossio Square',
    capacity: 50,
    status: 'open',
    closed_at: null,
    closed_by: null,
    version: 1,
    totals: calculateTotals([]),
    bookings_version: 1,
    late_change_count: 0,
    ...fields,
  };
}

export function buildGuest(fields) {
  guestCount += 1;
  return {
    id: randomUUID(),
    tour_id: randomUUID(),
    booking_ref: `BK-${guestCount}`,
    full_name: 'José Díaz',
    phone: null,
    party_size: 1,
    remark: null,
    status: 'booked',
    reject_reason: fields?.status === 'rejected' ? 'No valid ticket' : null,
    qr_token: encodeQrToken(randomBytes(QR_TOKEN_LENGTH)),
    previous_qr_token: null,
    checked_in_at: fields?.status === 'checked_in' ? NOW : null,
    created_at: '2027-01-05T14:02:00.000Z',
    updated_at: NOW,
    version: 1,
    ...fields,
  };
}

export function buildStatusEvent(fields) {
  return {
    id: randomUUID(),
    guest_id: randomUUID(),
    from_status: 'booked',
    to_status: 'checked_in',
    method: 'manual',
    actor_id: randomUUID(),
    actor_name: 'Marta Reis',
    device_id: randomUUID(),
    at: NOW,
    received_at: NOW,
    reject_reason: null,
    lat: null,
    lng: null,
    client_event_id: randomUUID(),
    version: 2,
    ...fields,
  };
}

export function buildConflictNotice(guest, fields) {
  return {
    id: randomUUID(),
    tour_id: guest.tour_id,
    guest_id: guest.id,
    tour_name: 'Sintra Palaces',
    guest_name: guest.full_name,
    version: guest.version,
    reject_reason: guest.reject_reason,
    overwritten_status: 'checked_in',
    to_status: 'rejected',
    actor_name: 'Tiago Melo',
    at: NOW,
    ...fields,
  };
}

export function buildLateChange(guest, fields) {
  return {
    id: randomUUID(),
    guest_id: guest.id,
    to_status: 'checked_in',
    reject_reason: null,
    method: 'scan',
    actor_name: 'Tiago Melo',
    at: NOW,
    ...fields,
  };
}

import { randomUUID } from 'node:crypto';

import { buildPendingAction } from '../../lib/domain/pendingActions';
import { NOW } from './builders';

/** A pending action for `guest`, created at NOW. */
export function buildAction(guest, toStatus, { pendingActions = [], ...changeFields } = {}) {
  const change = { kind: 'manual', toStatus, ...changeFields };
  return buildPendingAction({ clientEventId: randomUUID(), createdAt: NOW, guest, change, pendingActions });
}

export function buildDelta(tour, rows) {
  return {
    tour,
    guests: [],
    deleted_guest_ids: [],
    events: [],
    manifest: null,
    notes: [],
    late_changes: [],
    ...rows,
  };
}

export function buildAlert(fields) {
  return {
    id: randomUUID(),
    reason: 'guest_rejected',
    tour_id: 'tour-1',
    tour_name: 'Sintra Palaces',
    guest_id: 'guest-1',
    guest_name: 'Ana',
    qr_token: null,
    guest_status: 'rejected',
    version: 5,
    to_status: 'checked_in',
    reject_reason: null,
    created_at: NOW,
    other_event: null,
    closed_by_name: null,
    party_size_change: null,
    ...fields,
  };
}

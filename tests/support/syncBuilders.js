import { randomUUID } from 'node:crypto';

import { buildPendingAction } from '../../lib/domain/pendingActions';
import { NOW } from './builders';

/** A pending action for `guest`, created at NOW. */
export function buildAction(guest, toStatus, { pendingActions = [], ...changeFields } = {}) {
  const change = { kind: 'manual', toStatus, ...changeFields };
  return buildPendingAction({ clientEventId: randomUUID(), createdAt: NOW, guest, change, pendingActions });
}

export function buildDelta(tour, rows) {
  return { tour, guests: [], deleted_guest_ids: [], events: [], manifest: null, notes: [], ...rows };
}

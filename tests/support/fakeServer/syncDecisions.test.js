import { randomUUID } from 'node:crypto';

import syncDecisions from '../../cases/sync-decisions.json';
import { buildGuest, NOW } from '../builders';
import { buildAction } from '../syncBuilders';
import { createFakeServer } from '.';

/** Stores the tour and the guest of `decisionCase` on `server`, and returns its action. */
function arrangeAction(server, decisionCase) {
  const { tour_status, guest_status, guest_state, kind, has_valid_token, to_status } = decisionCase;
  const guest = server.addGuest(server.addTour({ status: tour_status }));
  if (guest_status !== 'booked') server.changeGuestStatus(guest, guest_status);
  if (guest_state === 'deleted') guest.deleted_at = NOW;

  const actionGuest = {
    ...guest,
    id: guest_state === 'unknown' ? randomUUID() : guest.id,
    qr_token: has_valid_token ? guest.qr_token : buildGuest().qr_token,
  };
  return buildAction(actionGuest, to_status, { kind, rejectReason: 'No valid ticket' });
}

it.each(syncDecisions)('$name', (decisionCase) => {
  const server = createFakeServer();
  const actions = [arrangeAction(server, decisionCase)];

  const { results } = server.sendRequestAs(server.secondGuide, 'POST', '/sync', { sent_at: NOW, actions });

  const [{ status, reason, event }] = results;
  expect({ status, reason, has_event: event !== null }).toEqual(decisionCase.expected);
});

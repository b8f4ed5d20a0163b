import { randomUUID } from 'node:crypto';

import { createFakeServer } from './fakeServer';
import { fillField, pressButton } from './userActions';

/** A server with one open tour: `bookedGuest`, a party of 2, and `checkedInGuest`, a party of 4. */
export function arrangePartlyCheckedInTour() {
  const server = createFakeServer();
  const tour = server.addTour({ name: 'Sintra Palaces' });
  const checkedInGuest = server.addGuest(tour, {
    full_name: 'Chloé Dubois',
    booking_ref: 'W9PA3T',
    party_size: 4,
    status: 'checked_in',
  });
  const bookedGuest = server.addGuest(tour, {
    full_name: 'Amara Okafor',
    booking_ref: 'R2HD8N',
    party_size: 2,
    phone: '+447700900412',
  });
  return { server, tour, tourPath: `/tours/${tour.id}`, bookedGuest, checkedInGuest };
}

/** The same tour after the second guide has closed it. `addNote` and `reopenTour` send from another device. */
export function arrangeClosedTour() {
  const { server, tour, tourPath, bookedGuest } = arrangePartlyCheckedInTour();
  const manifest = server.closeTour(tour);

  function addNote(fields) {
    const note = { id: randomUUID(), text: 'Joined at the Queluz stop.', ...fields };
    server.sendRequestAs(server.secondGuide, 'POST', `/manifests/${manifest.id}/notes`, note);
  }

  function reopenTour() {
    server.sendRequestAs(server.supervisor, 'POST', `${tourPath}/reopen`);
  }

  return { server, tour, tourPath, noShowGuest: bookedGuest, addNote, reopenTour };
}

export async function submitCloseForm(confirmation = 'CLOSE') {
  await fillField('Type CLOSE to confirm', confirmation);
  await pressButton(/no-show & close/i);
}

import { useState } from 'react';

function isBooked(guest) {
  return guest.status === 'booked';
}

function listNewlyBookedIds(previousGuests, guests) {
  const previousIds = new Set(previousGuests.filter(isBooked).map((guest) => guest.id));
  return guests.filter((guest) => isBooked(guest) && !previousIds.has(guest.id)).map((guest) => guest.id);
}

/**
 * The booked guests among `guests`. Those who became booked after the first render are `newGuests`, and are
 * listed first. `listRevision` increases whenever a guest becomes booked.
 */
export function useBookedGuests(guests) {
  const [previousGuests, setPreviousGuests] = useState(guests);
  const [newGuestIds, setNewGuestIds] = useState([]);
  if (guests !== previousGuests) {
    setPreviousGuests(guests);
    setNewGuestIds([...newGuestIds, ...listNewlyBookedIds(previousGuests, guests)]);
  }

  const newGuests = guests.filter((guest) => isBooked(guest) && newGuestIds.includes(guest.id));
  const earlierGuests = guests.filter((guest) => isBooked(guest) && !newGuestIds.includes(guest.id));
  return { bookedGuests: [...newGuests, ...earlierGuests], newGuests, listRevision: newGuestIds.length };
}

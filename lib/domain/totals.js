/** The four status totals count bookings; the `pax_` totals count people. */
export function calculateTotals(guests) {
  const totals = { booked: 0, checked_in: 0, no_show: 0, rejected: 0, pax_checked_in: 0, pax_expected: 0 };
  for (const guest of guests) {
    totals[guest.status] += 1;
    totals.pax_expected += guest.party_size;
    if (guest.status === 'checked_in') totals.pax_checked_in += guest.party_size;
  }
  return totals;
}

export function calculateProgressPercent(totals) {
  if (totals.pax_expected === 0) return 0;
  return Math.floor((totals.pax_checked_in * 100) / totals.pax_expected);
}

export function countFreeSeats(tour, totals = tour.totals) {
  return tour.capacity - totals.pax_expected;
}

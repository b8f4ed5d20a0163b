/** Creates a tour whose booked guests are named "Guest 01", "Guest 02" and so on. */
export async function createNumberedTour(api, guestCount) {
  const tour = await api.createTour();
  const guests = [];
  for (let number = 1; number <= guestCount; number += 1) {
    guests.push(await api.createGuest(tour, { full_name: `Guest ${String(number).padStart(2, '0')}` }));
  }
  return { tour, guests };
}

import { shiftDate } from '../../lib/domain/calendar';

// [full_name, booking_ref, party_size, status, optionalFields]
const BOOKINGS = [
  ['Amara Okafor', 'R2HD8N', 2, 'booked'],
  ['Anna Müller', 'H5RT9D', 2, 'booked'],
  ['Chloé Dubois', 'W9PA3T', 4, 'checked_in'],
  ['Daniel O’Brien', 'B6YC2E', 1, 'no_show', { remark: 'Wheelchair' }],
  ['Haruto Sato', 'F4NJ7U', 2, 'booked'],
  ['Ivan Petrov', 'M3XE5K', 1, 'rejected'],
  ['José Díaz', 'T8CV4G', 3, 'checked_in'],
  ['Niamh Mulligan', 'C7KW2P', 3, 'booked', { phone: '+447700900318', remark: 'Nut allergy' }],
  ['Pieter Mulder', 'D3ZB6Y', 2, 'checked_in'],
  ['Søren Lindqvist', 'K7M4QX', 3, 'no_show', { phone: '+447700900412', remark: 'Pick up at Hotel Avenida' }],
];

/** Creates a partly checked-in tour for today. Returns it with its guests by name. */
export async function createSampleTour({ supervisor, secondGuide }) {
  const tour = await supervisor.api.createTour({
    name: 'Sintra & Cabo da Roca',
    departure_time: '09:15',
    meeting_point: 'Praça dos Restauradores',
  });
  const guestsByName = {};
  for (const [full_name, booking_ref, party_size, status, optionalFields] of BOOKINGS) {
    const guest = await supervisor.api.createGuest(tour, {
      full_name,
      booking_ref,
      party_size,
      ...optionalFields,
    });
    if (status !== 'booked') {
      await secondGuide.api.changeGuestStatus(guest, status, { rejectReason: 'No valid ID' });
    }
    guestsByName[full_name] = guest;
  }
  return { tour, guestsByName };
}

/** Creates a closed, a partly checked-in and a later tour for today, and tours on some nearby dates. */
export async function createSampleSchedule(partner) {
  const { api } = partner.supervisor;
  const cruise = await api.createTour({
    name: 'Tagus Sunrise Cruise',
    departure_time: '06:30',
    meeting_point: 'Doca de Belém, pier 2',
  });
  const checkedInGuest = await api.createGuest(cruise, { full_name: 'Ana de la Cruz', party_size: 6 });
  await api.changeGuestStatus(checkedInGuest, 'checked_in');
  await api.createGuest(cruise, { full_name: 'Mei Chen' });
  await api.closeTour(cruise.id);

  const walk = await api.createTour({
    name: 'Alfama Food Walk',
    departure_time: '14:15',
    meeting_point: 'Largo das Portas do Sol',
  });
  await api.createGuest(walk, { full_name: 'Alfonso Rossi', party_size: 2 });

  for (const dayOffset of [-3, 1, 4, 5]) {
    await api.createTour({ tour_date: shiftDate(partner.today, dayOffset) });
  }
  return createSampleTour(partner);
}

// The text that an editor's fields show for a stored row. The form's schema parses it back.
import { formatPhone } from '../domain/phone';
import { formatTime } from './dates';

export const EMPTY_TOUR_FIELDS = { name: '', departure_time: '', meeting_point: '', capacity: '' };
export const EMPTY_GUEST_FIELDS = { full_name: '', phone: '', party_size: '1', booking_ref: '', remark: '' };

export function formatTourFields(tour, timeFormat) {
  return {
    name: tour.name,
    tour_date: tour.tour_date,
    departure_time: formatTime(tour.departure_at, timeFormat),
    meeting_point: tour.meeting_point ?? '',
    capacity: String(tour.capacity),
  };
}

export function formatGuestFields(guest) {
  return {
    full_name: guest.full_name,
    phone: guest.phone ? formatPhone(guest.phone) : '',
    party_size: String(guest.party_size),
    booking_ref: guest.booking_ref,
    remark: guest.remark ?? '',
  };
}

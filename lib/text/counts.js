import { formatNumber } from '../domain/digits';
import { calculateProgressPercent } from '../domain/totals';

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatPeople(count) {
  return formatCount(count, 'person', 'people');
}

export function formatCheckedInPeople({ pax_checked_in, pax_expected }) {
  return `${formatNumber(pax_checked_in)} of ${formatPeople(pax_expected)}`;
}

export function formatProgress(totals) {
  return `${formatCheckedInPeople(totals)} · ${calculateProgressPercent(totals)}%`;
}

export function formatCapacityError(freeSeatCount) {
  if (freeSeatCount <= 0) return 'This tour is full. Raise its capacity to add more people.';
  return `Only ${formatCount(freeSeatCount, 'seat is', 'seats are')} left on this tour.`;
}

export function describeCapacityMinimum(bookedPeopleCount) {
  const subject = formatCount(bookedPeopleCount, 'person is', 'people are');
  return `${subject} already booked. Enter ${bookedPeopleCount} or more.`;
}

export function formatSeatsLeft(freeSeatCount) {
  return freeSeatCount > 0 ? `${formatCount(freeSeatCount, 'seat')} left` : 'No seats left';
}

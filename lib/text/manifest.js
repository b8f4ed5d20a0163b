import { formatNumber } from '../domain/digits';
import { formatCount } from './counts';
import { formatDate, formatTimestampPhrase } from './dates';
import { STATUS_TEXT } from './statuses';

const MAX_LISTED_CHANGE_COUNT = 2;

export function describeClose(manifest, clock) {
  return `Closed ${formatTimestampPhrase(manifest.closed_at, clock)} by ${manifest.closed_by_name}`;
}

export function formatStatusCounts(totals) {
  return `${formatNumber(totals.checked_in)} checked-in, ${formatNumber(totals.no_show)} no-show, ${formatNumber(totals.rejected)} rejected`;
}

export function describeNewGuests(newGuests) {
  const subject =
    newGuests.length === 1
      ? `${newGuests[0].full_name} is`
      : `${formatNumber(newGuests.length)} bookings are`;
  return `${subject} new on this list. Check it, then type CLOSE.`;
}

export function formatNewGuestCount(newGuests) {
  return `${formatCount(newGuests.length, 'new booking')} on this list`;
}

function describeGuestChange({ kind, guest }) {
  const predicateByKind = {
    added: 'was added',
    deleted: 'was deleted',
    status: `is now ${STATUS_TEXT[guest.status].label.toLowerCase()}`,
    party_size: `is now a party of ${guest.party_size}`,
  };
  return `${guest.full_name} ${predicateByKind[kind]}.`;
}

/** `guestChanges` is a result of listGuestChanges. */
export function describeGuestChanges(guestChanges) {
  const remainingCount = guestChanges.length - MAX_LISTED_CHANGE_COUNT;
  return [
    ...guestChanges.slice(0, MAX_LISTED_CHANGE_COUNT).map(describeGuestChange),
    ...(remainingCount > 0 ? [`${formatCount(remainingCount, 'more booking')} changed.`] : []),
    'Check, then confirm again.',
  ].join(' ');
}

export function describeFutureTour(tour) {
  return {
    title: 'This tour isn’t today',
    message: `It departs on ${formatDate(tour.tour_date, 'EEEE, d MMMM')}.`,
  };
}

export function describeSilentDevice({ actor_name, last_seen_at }, clock) {
  return {
    title: `${actor_name}’s phone last synced ${formatTimestampPhrase(last_seen_at, clock)}`,
    message: 'It may hold check-ins. Ask them to open the app with a signal.',
  };
}

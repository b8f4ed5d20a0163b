import { formatCheckedInPeople, formatCount, formatPeople } from './counts';
import { joinDetails } from './details';

export function describePeopleTotals(totals) {
  if (totals.pax_expected === 0) return 'No bookings yet';
  if (totals.pax_checked_in === 0) return `${formatPeople(totals.pax_expected)} booked`;
  return `${formatCheckedInPeople(totals)} checked in`;
}

/** The line under a tour's name in its compact row. */
export function describeTourRow(tour, totals) {
  if (tour.status === 'closed') return formatCheckedInPeople(totals);
  const people =
    totals.pax_checked_in > 0 ? formatCheckedInPeople(totals) : formatPeople(totals.pax_expected);
  return joinDetails(people, tour.meeting_point);
}

export function formatLateChangeWarning(lateChangeCount) {
  return `${formatCount(lateChangeCount, 'change')} synced after the close`;
}

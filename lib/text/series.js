import { describeSeriesError } from '../domain/formSchemas/tourForm';
import { formatCount } from './counts';
import { formatShortDate } from './dates';

export function describeSeriesDates(dates, today) {
  const range = `from ${formatShortDate(dates[0], today)} to ${formatShortDate(dates.at(-1), today)}`;
  return `${formatCount(dates.length, 'tour')}, ${range}.`;
}

export function formatSeriesSubmitLabel(dates) {
  return describeSeriesError(dates) ? 'Save tours' : `Save ${formatCount(dates.length, 'tour')}`;
}

export function describeSkippedTime(date, today) {
  return `The clocks skip this time on ${formatShortDate(date, today)}. Choose another, or leave that day out.`;
}

/** `keptTourCount` counts the tours of an unconfirmed save that its retry could not replace. */
export function describeTourCreation({ series_id, tourCount, keptTourCount }) {
  const outcome = series_id ? `${formatCount(tourCount, 'tour')} created` : 'Tour created';
  return keptTourCount > 0
    ? `${outcome}. Kept ${keptTourCount} with bookings from your earlier save.`
    : outcome;
}

export function describeSeriesDeletion({ deleted_count, kept_count }) {
  const outcome =
    deleted_count > 0 ? `${formatCount(deleted_count, 'tour')} deleted` : 'No more tours to delete';
  return kept_count > 0 ? `${outcome}. Kept ${kept_count} with bookings or a closed manifest.` : outcome;
}

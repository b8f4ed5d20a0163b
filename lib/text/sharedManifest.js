import { listManifestGuests } from '../domain/manifestGuests';
import { calculateOverriddenHeadCount, sortNotesNewestFirst } from '../domain/overrides';
import { GUEST_STATUSES } from '../domain/transitions';
import { formatCheckedInPeople, formatCount, formatPeople } from './counts';
import { formatFullTimestamp, formatTimeZone } from './dates';
import { joinDetails } from './details';
import { describeLateChangeWithActor, formatLateChangeCount } from './lateChanges';
import { formatStatusCounts } from './manifest';
import { STATUS_TEXT } from './statuses';

function formatGuestLine(guest, clock) {
  const { full_name, booking_ref, party_size, status, overrideStatus, lateChange } = guest;
  const overrideMark = overrideStatus && `Overridden (${STATUS_TEXT[status].label.toLowerCase()} at close)`;
  const lateChangeMark = lateChange && `Not recorded yet: ${describeLateChangeWithActor(lateChange, clock)}`;
  return `- ${joinDetails(full_name, booking_ref, formatPeople(party_size), overrideMark, lateChangeMark)}`;
}

function formatStatusSection(manifestGuests, status, clock) {
  const guests = manifestGuests.filter((guest) => (guest.overrideStatus ?? guest.status) === status);
  if (guests.length === 0) return [];
  return [
    `${STATUS_TEXT[status].label} (${formatCount(guests.length, 'booking')})`,
    ...guests.map((guest) => formatGuestLine(guest, clock)),
  ];
}

function formatNoteLine(note, timeFormat) {
  const change =
    note.new_status && `${STATUS_TEXT[note.from_status].label} → ${STATUS_TEXT[note.new_status].label}`;
  const source = `${note.actor_name}, ${formatFullTimestamp(note.at, timeFormat)}`;
  return `- ${joinDetails(note.guest_name, change, note.text)} (${source})`;
}

function formatNoteSection(notes, timeFormat) {
  if (notes.length === 0) return [];
  const sortedNotes = sortNotesNewestFirst(notes).reverse();
  return ['Override notes', ...sortedNotes.map((note) => formatNoteLine(note, timeFormat))];
}

/** The manifest as plain text, for the share sheet: the figures at close, then guests by current status. */
export function formatManifestText(tourView, timeFormat) {
  const { tour, manifest, notes, lateChanges, refreshedAt } = tourView;
  const { totals } = manifest;
  // A time on the tour's date needs no date, whenever the text is read.
  const clock = { ...timeFormat, today: tour.tour_date };
  const manifestGuests = listManifestGuests(tourView);
  const overriddenHeadCount = calculateOverriddenHeadCount(tourView);
  const sections = [
    [
      `Manifest: ${tour.name}`,
      `Departure: ${formatFullTimestamp(tour.departure_at, timeFormat)} (${formatTimeZone(timeFormat.timeZone)})`,
      `Closed: ${formatFullTimestamp(manifest.closed_at, timeFormat)} by ${manifest.closed_by_name}`,
      // The reader cannot see that the sender's cache may lack later overrides or a reopening.
      `As of: ${formatFullTimestamp(refreshedAt, timeFormat)}`,
      `Checked in at close: ${formatCheckedInPeople(totals)}`,
      `Bookings at close: ${formatStatusCounts(totals)}`,
      ...(overriddenHeadCount !== null ? [`With overrides: ${formatPeople(overriddenHeadCount)}`] : []),
      ...(lateChanges.length > 0 ? [`Not recorded yet: ${formatLateChangeCount(lateChanges)}`] : []),
    ],
    ...GUEST_STATUSES.map((status) => formatStatusSection(manifestGuests, status, clock)),
    formatNoteSection(notes, timeFormat),
  ];
  return sections
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

import { listManifestGuests } from '../domain/manifestGuests';
import { calculateOverriddenHeadCount } from '../domain/overrides';
import { GUEST_STATUSES } from '../domain/transitions';
import { formatCount, formatPeople } from './counts';
import { formatFullTimestamp, formatTimestampPhrase, formatTimeZone } from './dates';
import { joinDetails } from './details';
import { STATUS_TEXT } from './statuses';

export function describeClose(manifest, clock) {
  return `Closed ${formatTimestampPhrase(manifest.closed_at, clock)} by ${manifest.closed_by_name}`;
}

export function describeNewGuests(newGuests) {
  const subject =
    newGuests.length === 1 ? `${newGuests[0].full_name} is` : `${newGuests.length} bookings are`;
  return `${subject} new on this list. Check it, then type CLOSE.`;
}

/** "Now checked-in", or null for a guest of the snapshot whose status no override note has changed. */
export function describeOverride({ overrideStatus }) {
  return overrideStatus && `Now ${STATUS_TEXT[overrideStatus].label.toLowerCase()}`;
}

function formatGuestLine(guest) {
  const { full_name, booking_ref, party_size } = guest;
  return `- ${joinDetails(full_name, booking_ref, formatPeople(party_size), describeOverride(guest))}`;
}

function formatStatusSection(manifestGuests, status) {
  const guests = manifestGuests.filter((guest) => guest.status === status);
  if (guests.length === 0) return [];
  return [
    `${STATUS_TEXT[status].label} (${formatCount(guests.length, 'booking')})`,
    ...guests.map(formatGuestLine),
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
  const sortedNotes = [...notes].sort((left, right) => left.version - right.version);
  return ['Override notes', ...sortedNotes.map((note) => formatNoteLine(note, timeFormat))];
}

/** The manifest as plain text, for the share sheet. */
export function formatManifestText(tourView, timeFormat) {
  const { tour, manifest, notes } = tourView;
  const manifestGuests = listManifestGuests(tourView);
  const overriddenHeadCount = calculateOverriddenHeadCount(tourView);
  const sections = [
    [
      `Manifest: ${tour.name}`,
      `Departure: ${formatFullTimestamp(tour.departure_at, timeFormat)} (${formatTimeZone(timeFormat.timeZone)})`,
      `Closed: ${formatFullTimestamp(manifest.closed_at, timeFormat)} by ${manifest.closed_by_name}`,
      `Checked in at close: ${manifest.totals.pax_checked_in} of ${formatPeople(manifest.totals.pax_expected)}`,
      ...(overriddenHeadCount !== null ? [`With overrides: ${formatPeople(overriddenHeadCount)}`] : []),
    ],
    ...GUEST_STATUSES.map((status) => formatStatusSection(manifestGuests, status)),
    formatNoteSection(notes, timeFormat),
  ];
  return sections
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
